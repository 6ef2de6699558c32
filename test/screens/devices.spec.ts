import { deviceEndpoints } from '@sqo/domain/devices';
import { goOffline, goOnline } from '../browser/support/fixtures';
import { linkedCalculator } from '../support/calculator';
import { LONG, newStudent } from './support/content';
import { tour } from './support/tour';

tour('calculators', async ({ server, open }) => {
  const account = await newStudent(server);
  const { page, see, press, type } = await open({ account });
  await press('Devices');
  await see('Devices', 'empty', 'No calculator linked');
  await press('Link calculator');
  await type('Claim code', 'WWWW WWWW');
  await press('Link');
  await see('LinkCalculator', 'failed', page.getByRole('alert'));

  const calculator = await linkedCalculator(server, account, '1234');
  await press('Back', /PIN is on/);
  await see('Device', 'with a PIN', 'The PIN is active');
  await press('Rename');
  await type('Name', LONG.device);
  await see('Device', 'rename dialog', 'Save');
  await press('Save', 'Change PIN');
  await type('Current PIN', '1234');
  await type('New PIN', '567890');
  await see('Device', 'PIN dialog', 'Forgot the PIN?');
  await press('Change PIN');
  await see('Device', 'pending', '1234 works until');
  await press('Unlink');
  await see('Device', 'unlink dialog', 'Your questions stay');
  await press('Cancel', 'Back');

  const spare = await linkedCalculator(server, account);
  await spare.sync({ batteryPct: 8, wifiRssi: -88, temperatureC: -10.5 });
  await see('Devices', 'filled', 'Battery low');
  await press('Graphing');
  await calculator.sync();
  await goOffline(page);
  await see('Device', 'offline', page.getByRole('button', { name: 'Unlink Offline' }));
  await account.call(deviceEndpoints.unlink, { params: { id: calculator.id } });
  await goOnline(page);
  await see('Device', 'unlinked', 'No longer linked');
});
