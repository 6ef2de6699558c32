import { createAlgebra } from '@sqo/server/algebra/algebra';
import { createRunner } from '@sqo/server/tutor/runner';
import { createTutor } from '@sqo/server/tutor/tutor';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { cancel, explain, outcomeOf, stateOf } from '../support/explaining';
import { plainJpeg } from '../support/pictures';
import { SILENCE, startScriptedRunner } from '../support/runner';
import { startTestServer } from '../support/server';
import { userAt } from '../support/user';

const QUESTION = 'Why do leaves look green?';
const SOLUTION =
  'STEPS:\n1. Take $\\frac{3}{4} \\times \\beta$.\0\nANSWER: Chlorophyll\nHINT: Think of pigments.';

const algebra = createAlgebra();
let runner, server, user, id;
beforeAll(async () => {
  runner = await startScriptedRunner();
  server = await startTestServer({
    provider: createTutor(algebra, createRunner({ MODEL_URL: runner.url })),
  });
});
afterAll(async () => {
  await server.close();
  await Promise.all([runner.close(), algebra.close()]);
});
beforeEach(async () => {
  user = await server.signUp();
  id = await user.saveQuestion({ photo: await plainJpeg() });
});

/** Explains until the model has read the photo and has been asked for `reply`. */
async function explainUntilSolving(reply = SILENCE) {
  runner.script(QUESTION, reply);
  const outcome = outcomeOf(user, id);
  await expect.poll(() => runner.requests).toHaveLength(2);
  return { outcome, request: runner.requests[1] };
}

test("a model's TeX reaches the phone unchanged, and what it read stays on the question", async () => {
  runner.script(QUESTION, SOLUTION);
  const sections = {
    hint: 'Think of pigments.',
    steps: ['Take $\\frac{3}{4} \\times \\beta$.'],
    concise: 'Chlorophyll',
  };
  expect(await explain(user, id)).toEqual(sections);
  expect(await stateOf(user, id)).toMatchObject({
    question: { readAs: QUESTION },
    explanation: { ...sections, readAs: QUESTION, model: 'scripted' },
  });
});

test.each([
  ['empty', ['']],
  ['cut_off', [QUESTION, { text: SOLUTION, finish: 'length' }]],
  ['runner_error', [QUESTION, { text: SOLUTION, error: { message: `Cannot parse: ${QUESTION}` } }]],
  ['repetition', [QUESTION, { text: 'Add one more. ', endless: true }]],
  ['refused', [QUESTION, "I'm sorry, but I can't help with that."]],
  ['no_question', ['NONE']],
])(
  'a bad reply fails as %s, is refunded, and leaves no question text in the log',
  async (reason, replies) => {
    runner.script(...replies);
    await expect(explain(user, id)).rejects.toMatchObject({
      body: { error: 'ai_unavailable', reason },
    });
    expect(await stateOf(user, id)).toMatchObject({
      status: 'failed',
      used: 0,
      attempt: { failure: { reason } },
    });
    expect(server.logs.join()).toContain(reason);
    expect(server.logs.join()).not.toContain('leaves');
  },
);

test("after 60 seconds the runner's request is aborted, the unit refunded and the late reply ignored", async () => {
  let sendLate;
  const after = new Promise((resolve) => (sendLate = resolve));
  const { outcome, request } = await explainUntilSolving({ text: SOLUTION, after });
  server.clock.advance(60_000);
  expect(await outcome).toBe('timeout');
  await expect.poll(() => request.aborted).toBe(true);
  sendLate();
  expect(await stateOf(user, id)).toMatchObject({
    status: 'failed',
    used: 0,
    explanation: undefined,
  });
});

test('a misreading shows at once, and cancelling it on another server aborts the request', async () => {
  const { outcome, request } = await explainUntilSolving();
  expect(await stateOf(user, id)).toMatchObject({
    used: 1,
    attempt: { stage: 'solving', readAs: QUESTION },
  });

  const other = await startTestServer({ site: server.site });
  onTestFinished(() => other.close());
  await cancel(userAt(other.url, user), id);
  expect(await outcome).toBe('cancelled');
  await expect.poll(() => request.aborted).toBe(true);
  expect(await stateOf(user, id)).toMatchObject({
    status: 'saved',
    used: 0,
    question: { readAs: QUESTION },
  });
});

test('algebra is answered while every slot is busy', async () => {
  await explainUntilSolving();
  const typed = await user.saveQuestion({ typedText: '2x+3=11' });
  await explain(user, typed);
  expect(await stateOf(user, typed)).toMatchObject({
    used: 2,
    explanation: { writtenBy: 'algebra', finalAnswer: 'x=4' },
  });
  await cancel(user, id);
});
