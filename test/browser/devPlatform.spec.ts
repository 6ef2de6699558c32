import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import { banner, expect, goOffline, goOnline, notifications, test } from './support/fixtures';

test('what a phone stores survives a restart, apart from other phones, until destroyed', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ account: null });
  const contents = (accountId = 'one') =>
    page.evaluate(async (accountId) => {
      const { records, photos, close } = await window.phone.platform.storage.open(accountId);
      const address = await photos.locate('kept.jpg');
      const found = {
        notes: await records.read('notes'),
        photos: await photos.list(),
        photo: address && (await (await fetch(address)).text()),
      };
      await close();
      return found;
    }, accountId);
  const nothing = { notes: [], photos: [], photo: null };

  const loginPage = await page.evaluate(async () => {
    const { records, photos } = await window.phone.platform.storage.open('one');
    await records.commit([
      { collection: 'notes', id: 'a', json: '1' },
      { collection: 'notes', id: 'b', json: '2' },
      { collection: 'notes2', id: 'a', json: '3' },
      { collection: 'notes', id: 'a', json: null },
    ]);
    await photos.keep('kept.jpg', URL.createObjectURL(new Blob(['pixels'])));
    return photos.download('page.jpg', '/', {}).catch(() => 'refused');
  });
  expect(loginPage).toBe('refused');

  await page.goto('/dev/phone/?name=b');
  expect(await contents()).toEqual(nothing);
  await page.goto('/dev/phone/?name=a');
  expect(await contents('two')).toEqual(nothing);
  expect(await contents()).toEqual({ notes: ['2'], photos: ['kept.jpg'], photo: 'pixels' });

  await page.evaluate(async () => (await window.phone.platform.storage.open('one')).destroy());
  expect(await contents()).toEqual(nothing);
});

test('going offline cuts requests and sockets under way, and lasts through a restart', async ({
  openPhone,
}) => {
  const silent = createServer().listen(0, '127.0.0.1').unref();
  const sockets = new WebSocketServer({ server: silent });
  await once(silent, 'listening');
  const host = `127.0.0.1:${(silent.address() as AddressInfo).port}`;
  const { page } = await openPhone({ account: null, otherServers: [`http://${host}`] });
  const state = () =>
    page.evaluate(async () => {
      const { network } = window.phone.platform;
      const online = await new Promise((report) => network.watch('', report));
      return [
        online,
        await network.fetch('/health').then(
          ({ status }) => status,
          ({ name }) => name,
        ),
      ];
    });

  const arrived = Promise.all([once(silent, 'request'), once(sockets, 'connection')]);
  const underWay = page.evaluate((host) => {
    const { network } = window.phone.platform;
    return Promise.all([
      network.fetch(`http://${host}`).catch(({ name }) => name),
      new Promise((end) =>
        network.openSocket(`ws://${host}`, [], {
          onOpen() {},
          onMessage() {},
          onClose: () => end('closed'),
        }),
      ),
    ]);
  }, host);
  await arrived;
  await goOffline(page);
  expect(await underWay).toEqual(['TypeError', 'closed']);
  silent.close();

  await page.reload();
  expect(await state()).toEqual([false, 'TypeError']);
  await goOnline(page);
  expect(await state()).toEqual([true, 200]);
  await page.context().setOffline(true);
  await expect.poll(state).toEqual([false, 'TypeError']);
});

test('a notification replaces one with the same target, stays text and can be pressed', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ account: null });
  await page.clock.pauseAt(Date.now() + 60_000);
  const target = { kind: 'room', id: 'r' } as const;
  const pressed = page.evaluate(async (target) => {
    const { show, onPress } = window.phone.platform.notifications;
    await show({ title: 'Algebra', body: 'First', target });
    await show({ title: 'Algebra', body: '<b>Second</b>', target });
    return new Promise(onPress);
  }, target);

  await expect(banner(page, 'Algebra')).toHaveText(['Algebra <b>Second</b>']);
  await banner(page, 'Algebra').click();
  expect(await pressed).toEqual(target);
  await expect(banner(page, 'Algebra')).toBeHidden();
  expect(await notifications(page)).toHaveLength(2);
});

test('sharing copies text, and downloads a file only if it is of the expected type', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ account: null });
  await page.evaluate(() => window.phone.platform.sharing.shareText('K7Q2ZD'));
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('K7Q2ZD');

  const share = (url: string) =>
    page.evaluate((file) => window.phone.platform.sharing.shareDownload(file), {
      name: 'health.json',
      type: 'application/json',
      url,
      headers: {},
    });
  await expect(share('/')).rejects.toThrow('text/html');
  const [saved] = await Promise.all([page.waitForEvent('download'), share('/health')]);
  expect(saved.suggestedFilename()).toBe('health.json');
  expect(await readFile(await saved.path(), 'utf8')).toBe('{"status":"ok"}');
});

test('math is typeset offline, and invalid TeX gives null', async ({ openPhone }) => {
  const { page } = await openPhone({ account: null });
  await goOffline(page);
  const [fraction, invalid] = await page.evaluate(() =>
    window.phone.platform.typesetter.typeset([
      { tex: '\\frac{3}{4}', display: false },
      { tex: '\\frac{3', display: false },
    ]),
  );
  expect(fraction?.pieces[0]?.svg).toContain('<path');
  expect(invalid).toBeNull();
});

test('a text scale of 2 doubles the size of text', async ({ openPhone }) => {
  const { page } = await openPhone({ account: null });
  const size = () =>
    page
      .getByRole('textbox')
      .first()
      .evaluate((field) => parseFloat(getComputedStyle(field).fontSize));
  const normal = await size();
  await page.goto('/dev/phone/?textScale=2');
  expect((await size()) / normal).toBeCloseTo(2);
});

test('the harness notices page errors and requests to other servers', async ({
  server,
  openPhone,
}) => {
  const problems: string[] = [];
  const { page } = await openPhone({
    account: null,
    onProblem: (problem) => problems.push(problem),
  });
  const otherOrigin = server.url.replace('127.0.0.1', 'localhost');
  await page.evaluate((url) => {
    reportError(new Error('Broken'));
    return fetch(url, { mode: 'no-cors' }).catch(() => {});
  }, otherOrigin);
  await expect.poll(() => problems.join()).toContain('Broken');
  await expect.poll(() => problems).toContain(`A request left the app: ${otherOrigin}/`);
});
