import { setTimeout as sleep } from 'node:timers/promises';
import OpenAI, { APIConnectionError, APIError } from 'openai';
import type { ChatCompletionChunk, ChatCompletionMessageParam } from 'openai/resources';
import { ExplanationFailure, type FailureReason } from './failures';

export type Message = ChatCompletionMessageParam;

export interface Sampling {
  temperature: number;
  top_p: number;
  presence_penalty: number;
}

export interface Turn {
  messages: Message[];
  sampling: Sampling;
  maxTokens: number;
  stop?: string[];
  /** Asked about the text so far. True closes the connection, which cancels the runner's work. */
  abandonIf?: (text: string) => boolean;
}

export interface Reply {
  text: string;
  ending: 'complete' | 'cut_off' | 'refused' | 'abandoned';
  model: string;
  /** Runners count only a reply that they finish. */
  tokens: { prompt: number; reply: number } | null;
}

/** An OpenAI-style chat server on the operator's own machine. */
export interface Runner {
  complete(turn: Turn, signal: AbortSignal): Promise<Reply>;
}

export interface RunnerSettings {
  MODEL_URL?: string | undefined;
  MODEL_NAME?: string | undefined;
  MODEL_KEY?: string | undefined;
}

/** The first field is for llama.cpp and vLLM, the second for Ollama. */
const THINKING_OFF = {
  chat_template_kwargs: { enable_thinking: false },
  reasoning_effort: 'none',
} as const;

/** A runner answers 503 while it loads its model, and when its own queue is full. */
const PAUSES_WHEN_BUSY_MS = [250, 750, 2000];

function reasonFor(error: unknown): FailureReason {
  if (error instanceof APIConnectionError) return 'unreachable';
  if (!(error instanceof APIError)) return 'runner_error';
  if (error.status === 503 || error.status === 429) return 'busy';
  if (/context.(size|length)/i.test(`${error.type} ${error.message}`)) return 'too_long';
  return /image input|multimodal/i.test(error.message) ? 'no_vision' : 'runner_error';
}

/** What the operator's log gets. An error about a request's content can quote the question. */
function loggable(error: unknown): unknown {
  if (!(error instanceof APIError) || error instanceof APIConnectionError) return error;
  if (error.status === 401 || error.status === 404) return error;
  return new Error(`The runner answered ${error.status ?? 'with an error'}. Its log says more.`);
}

async function readStream(
  stream: AsyncIterable<ChatCompletionChunk>,
  { abandonIf }: Turn,
): Promise<Omit<Reply, 'model'>> {
  let text = '';
  let ending: Reply['ending'] | undefined;
  let tokens: Reply['tokens'] = null;
  for await (const { choices, usage } of stream) {
    if (usage) tokens = { prompt: usage.prompt_tokens, reply: usage.completion_tokens };
    const { delta, finish_reason: finish } = choices[0] ?? {};
    text += delta?.content ?? '';
    if (abandonIf?.(text)) return { text, ending: 'abandoned', tokens };
    if (delta?.refusal || finish === 'content_filter') ending = 'refused';
    else if (finish) ending ??= finish === 'length' ? 'cut_off' : 'complete';
  }
  if (!ending) throw new Error('The reply ended with no finish_reason');
  return { text, ending, tokens };
}

/** Null without MODEL_URL, since the client would then turn to OpenAI's servers. */
export function createRunner({ MODEL_URL, MODEL_NAME, MODEL_KEY }: RunnerSettings): Runner | null {
  if (!MODEL_URL) return null;
  // Each option that is left out would be read from an OPENAI_* variable.
  const client = new OpenAI({
    baseURL: MODEL_URL,
    apiKey: MODEL_KEY || 'none',
    adminAPIKey: null,
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
    fetchOptions: { redirect: 'error' },
  });
  let model = MODEL_NAME;

  async function onlyModel(signal: AbortSignal): Promise<string> {
    const names = (await client.models.list({ signal })).data.map(({ id }) => id);
    if (names[0] && names.length === 1) return names[0];
    throw new Error(`Set MODEL_NAME. The runner lists: ${names.join(', ') || 'no model'}`);
  }

  async function request(turn: Turn, signal: AbortSignal): Promise<Reply> {
    const body = {
      ...turn.sampling,
      ...THINKING_OFF,
      model: (model ||= await onlyModel(signal)),
      messages: turn.messages,
      max_tokens: turn.maxTokens,
      stop: turn.stop,
      stream: true,
      stream_options: { include_usage: true },
    } as const;
    const stream = await client.chat.completions.create(body, { signal });
    return { ...(await readStream(stream, turn)), model: body.model };
  }

  return {
    async complete(turn, signal) {
      for (let tries = 0; ; tries++) {
        try {
          return await request(turn, signal);
        } catch (error) {
          signal.throwIfAborted();
          // The runner may have been started again with another model.
          model = MODEL_NAME;
          const [reason, pause] = [reasonFor(error), PAUSES_WHEN_BUSY_MS[tries]];
          if (reason !== 'busy' || !pause) {
            throw new ExplanationFailure(reason, { cause: loggable(error) });
          }
          await sleep(pause, null, { signal });
        }
      }
    },
  };
}
