import { randomUUID } from 'node:crypto';
import { calculatorEndpoints } from '@sqo/domain/calculator';
import { deviceEndpoints } from '@sqo/domain/devices';
import type { ReplyOf } from '@sqo/domain/endpoints';
import { provisionCalculator } from '@sqo/server/features/devices/stock';
import { speakProtocol } from '../../dev/calculator/protocol';
import type { TestServer } from './server';
import type { TestUser } from './user';

export const READINGS = { batteryPct: 72, wifiRssi: -58, temperatureC: 31.5 };

type Calls = typeof calculatorEndpoints;
type Site = Pick<TestServer, 'url' | 'services'>;

export type TestCalculator = Awaited<ReturnType<typeof newCalculator>>;

/** A provisioned calculator on the simulator's protocol client. Calls go under its latest claim. */
export async function newCalculator({ url, services }: Site) {
  const identity = await provisionCalculator(services);
  const protocol = speakProtocol({ fetch }, url, identity);
  const own = { id: identity.id };
  const addressed = (params: object = {}): any => ({
    params: { ...own, claimId: calculator.claimId, ...params },
  });

  const calculator = {
    ...identity,
    protocol,
    claimId: '',
    sync: (readings = READINGS) => protocol.sync(readings),
    call: <Name extends keyof Calls>(
      name: Name,
      input: { params?: object; query?: object; body?: object } = {},
    ): Promise<ReplyOf<Calls[Name]>> =>
      protocol.call(calculatorEndpoints[name], { ...input, ...addressed(input.params) }),
    picture: (name: 'page' | 'messagePhoto', params: object) =>
      protocol.picture(calculatorEndpoints[name], addressed(params)),
    showCode: async () => (await calculator.call('claimCode', { body: READINGS })).code,

    async linkTo(user: TestUser) {
      await user.call(deviceEndpoints.link, { body: { code: await calculator.showCode() } });
      calculator.claimId = (await calculator.sync())!.id;
    },
    /** As its owner would on the phone. It stays pending until the calculator syncs. */
    wishPin: (user: TestUser, newPin: string | null, currentPin?: string) =>
      user.call(deviceEndpoints.changePin, { params: own, body: { newPin, currentPin } }),
    /** Returns the question's id. */
    async capture(text = 'Why is the sky blue?', jpeg?: Buffer): Promise<string> {
      const [id, claimId] = [randomUUID(), calculator.claimId];
      const photo = jpeg && `data:image/jpeg;base64,${jpeg.toString('base64')}`;
      await protocol.deliver({ kind: 'question', id, claimId, text, photo, createdAt: Date.now() });
      return id;
    },
    /** Shows the first page, and reports a newly chosen size. */
    async openAnswer(id: string) {
      const answer = await calculator.call('answer', { params: { id } });
      const { style: section, size, sizeToReport: number } = answer;
      const first = await calculator.picture('page', { id, section, size, page: 1 });
      if (number) await calculator.call('reportSize', { params: { id }, body: { number } });
      return { ...answer, ...first };
    },
  };
  return calculator;
}

export async function linkedCalculator(site: Site, user: TestUser, pin?: string) {
  const calculator = await newCalculator(site);
  await calculator.linkTo(user);
  if (pin) {
    await calculator.wishPin(user, pin);
    await calculator.sync();
  }
  return calculator;
}
