import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { SILENCE, startScriptedRunner, type ScriptedRunner } from '../../../test/support/runner';
import { WRITING } from './prompts';
import { createRunner, type RunnerSettings, type Turn } from './runner';

const turn: Turn = {
  messages: [{ role: 'user', content: 'Hi' }],
  sampling: WRITING,
  maxTokens: 50,
};

let scripted: ScriptedRunner;
beforeAll(async () => void (scripted = await startScriptedRunner()));
afterAll(() => scripted.close());
afterEach(() => {
  scripted.models = ['scripted'];
  vi.unstubAllEnvs();
});

const complete = (settings: RunnerSettings = {}, signal = new AbortController().signal) =>
  createRunner({ MODEL_URL: scripted.url, ...settings })!.complete(turn, signal);

test('a request names the only model, caps the reply, states its sampling and turns thinking off', async () => {
  scripted.script({ thinking: 'Hmm.', text: 'Hello there' });
  expect(await complete()).toEqual({
    text: 'Hello there',
    ending: 'complete',
    model: 'scripted',
    tokens: { prompt: 1, reply: 3 },
  });
  expect(scripted.requests[0]?.body).toMatchObject({
    model: 'scripted',
    max_tokens: 50,
    temperature: 0.7,
    top_p: 0.8,
    reasoning_effort: 'none',
    chat_template_kwargs: { enable_thinking: false },
  });
});

test('among several models it takes only the one named', async () => {
  scripted.script('Hello');
  scripted.models = ['a', 'b'];
  await expect(complete()).rejects.toMatchObject({
    cause: { message: 'Set MODEL_NAME. The runner lists: a, b' },
  });
  expect(await complete({ MODEL_NAME: 'b' })).toMatchObject({ model: 'b' });
});

test("OpenAI's variables name no runner, and their key is not sent", async () => {
  vi.stubEnv('OPENAI_BASE_URL', scripted.url)
    .stubEnv('OPENAI_API_KEY', 'private')
    .stubEnv('OPENAI_ORG_ID', 'private');
  expect(createRunner({ MODEL_URL: '' })).toBeNull();
  scripted.script('Hello');
  await complete();
  await complete({ MODEL_KEY: 'ours' });
  expect(JSON.stringify(scripted.requests)).not.toContain('private');
  expect(scripted.requests[1]?.headers.authorization).toBe('Bearer ours');
});

test.each([
  ['too_long', { status: 400, error: { type: 'exceed_context_size_error', message: 'Too big' } }],
  ['no_vision', { status: 500, error: { message: 'image input is not supported' } }],
  ['runner_error', { status: 500, error: { message: 'Out of memory' } }],
  ['runner_error', { text: 'Half a', error: { message: 'Out of memory' } }],
  ['runner_error', { text: 'Half a', finish: null }],
])('it fails as %s, with no second request, on %j', async (reason, reply) => {
  scripted.script(reply);
  await expect(complete()).rejects.toMatchObject({ reason });
  expect(scripted.requests).toHaveLength(1);
});

test('a runner that is loading is given a moment, but not for ever', async () => {
  const loading = { status: 503, error: { message: 'Loading model' } };
  scripted.script(loading, 'Hello');
  expect(await complete()).toMatchObject({ text: 'Hello' });
  scripted.script(loading);
  await expect(complete()).rejects.toMatchObject({ reason: 'busy' });
});

test('a runner that hangs up is unreachable', async () => {
  const dying = await startScriptedRunner();
  const failure = expect(complete({ MODEL_URL: dying.url })).rejects.toMatchObject({
    reason: 'unreachable',
  });
  await expect.poll(() => dying.requests).toHaveLength(1);
  await dying.close();
  await failure;
});

test("aborting closes the connection and rejects with the signal's reason", async () => {
  scripted.script(SILENCE);
  const controller = new AbortController();
  const reply = complete({}, controller.signal);
  await expect.poll(() => scripted.requests).toHaveLength(1);
  controller.abort(new Error('Enough'));
  await expect(reply).rejects.toThrow('Enough');
  await expect.poll(() => scripted.requests[0]?.aborted).toBe(true);
});
