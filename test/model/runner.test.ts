import { createAlgebra } from '@sqo/server/algebra/algebra';
import { createRunner, type Runner } from '@sqo/server/tutor/runner';
import { createTutor } from '@sqo/server/tutor/tutor';
import { afterAll, expect, test } from 'vitest';
import { cancel, outcomeOf, stateOf } from '../support/explaining';
import { photographedPage } from '../support/pictures';
import { startTestServer } from '../support/server';

/** The tutor turned the model's work down, which says nothing against the runner. */
const POOR_ANSWER = ['mismatch', 'hint_spoils', 'repetition', 'cut_off', 'empty'];
const TRIES = 3;

const runner = createRunner(process.env);
if (!runner) throw new Error('Set MODEL_URL, like http://localhost:11434/v1');

let requestsOpen = 0;
const watched: Runner = {
  complete(turn, signal) {
    requestsOpen++;
    return runner.complete(turn, signal).finally(() => requestsOpen--);
  },
};

const algebra = createAlgebra();
const server = await startTestServer({
  provider: createTutor(algebra, watched),
  env: { MODEL_SLOTS: '1', MODEL_TIMEOUT_SECONDS: process.env.MODEL_TIMEOUT_SECONDS ?? '' },
});
afterAll(() => server.close().then(() => algebra.close()));
const user = await server.signUp();

/** Taps Retry as a student would, since a small model's answers vary. */
async function expectExplained(id: string, first = outcomeOf(user, id)) {
  let outcome = await first;
  for (let tries = 1; tries < TRIES && POOR_ANSWER.includes(outcome); tries++) {
    console.info(`Retrying after: ${outcome}`);
    outcome = await outcomeOf(user, id);
  }
  expect(outcome, server.logs.filter((line) => line.includes('explanation failed')).join('')).toBe(
    'explained',
  );
  return stateOf(user, id);
}

test('a photo comes back with all three sections', async () => {
  const photo = await photographedPage(
    'A box holds 12 eggs. Sam buys 4 boxes. How many eggs does he have?',
  );
  const { question, explanation, used } = await expectExplained(await user.saveQuestion({ photo }));
  const text = expect.stringMatching(/\S/);
  expect(question?.readAs).toEqual(text);
  expect(explanation).toMatchObject({
    hint: text,
    steps: expect.arrayContaining([text]),
    concise: text,
  });
  expect(used).toBe(1);
});

test('a cancelled request frees its slot', async () => {
  const photo = await photographedPage('Describe each stage of the water cycle in detail.');
  const [first, next] = [await user.saveQuestion({ photo }), await user.saveQuestion()];
  const before = await stateOf(user, first);
  const cancelled = outcomeOf(user, first);
  await expect.poll(() => requestsOpen, { timeout: 60_000 }).toBe(1);
  const waiting = outcomeOf(user, next);
  await expect
    .poll(() => stateOf(user, next), { timeout: 60_000 })
    .toMatchObject({ attempt: { stage: 'queued' } });

  await cancel(user, first);
  expect(await cancelled).toBe('cancelled');
  expect((await expectExplained(next, waiting)).used).toBe(before.used! + 1);
  expect(requestsOpen).toBe(0);
});
