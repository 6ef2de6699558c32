import { LEASE_MS } from '@sqo/server/features/explanations/slots';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { outcomeOf, stateOf } from '../support/explaining';
import { startServerProcess } from '../support/process';
import { SILENCE, startScriptedRunner } from '../support/runner';
import { openSite, startTestServer } from '../support/server';
import { signUpAt, userAt } from '../support/user';

/** The production server, with one question at the model and one waiting. */
let site, runner, child, user, running, waiting, outcomes;
beforeEach(async () => {
  [site, runner] = await Promise.all([openSite(), startScriptedRunner()]);
  runner.script(SILENCE);
  child = await startServerProcess(site, { MODEL_URL: runner.url });
  user = await signUpAt(child.url);
  [running, waiting] = [await user.saveQuestion(), await user.saveQuestion()];
  outcomes = [outcomeOf(user, running)];
  await expect.poll(() => runner.requests).toHaveLength(1);
  outcomes.push(outcomeOf(user, waiting));
  await expect.poll(() => stateOf(user, waiting)).toMatchObject({ used: 2 });
});
afterEach(() => Promise.all([child.kill(), runner.close()]));

async function expectNextServerToFinish(msLater) {
  const server = await startTestServer({ site });
  onTestFinished(() => server.close().then(site.close));
  server.clock.advance(msLater);
  const again = userAt(server.url, user);
  await expect.poll(() => stateOf(again, waiting)).toMatchObject({ status: 'explained' });
  expect(await stateOf(again, running)).toMatchObject({
    status: 'failed',
    used: 1,
    attempt: { failure: { reason: 'interrupted' } },
  });
}

test('when the server is killed while explaining, the unit is refunded and the queue moves on', async () => {
  await child.kill();
  expect(LEASE_MS).toBeLessThan(90_000);
  await expectNextServerToFinish(LEASE_MS);
});

test('when the server is stopped while explaining, it refunds and answers before it exits', async () => {
  expect(await child.stop()).toBe(0);
  expect(await Promise.all(outcomes)).toEqual(['interrupted', 'unreachable']);
  await expectNextServerToFinish(0);
});
