import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface ScriptedReply {
  text?: string;
  /** Sent before the text, in the fields where runners put a model's thinking. */
  thinking?: string;
  /** Null ends the stream without one. */
  finish?: string | null;
  /** An error in place of the finish, or with `status` in place of the whole stream. */
  error?: { message: string; type?: string };
  status?: number;
  /** Sends the text again and again until the client hangs up. */
  endless?: boolean;
  /** Nothing is sent until this resolves. */
  after?: Promise<unknown>;
}

export interface RunnerRequest {
  body: any;
  headers: IncomingHttpHeaders;
  /** The text of its last message. */
  asked: string;
  /** Whether the client hung up before the reply was complete. */
  aborted: boolean;
}

/** A reply that never comes. */
export const SILENCE: ScriptedReply = { after: new Promise(() => {}) };

async function send(response: ServerResponse, reply: ScriptedReply, promptTokens: number) {
  const { text = '', thinking, finish = 'stop', error, status, endless, after } = reply;
  await after;
  if (status) {
    response.writeHead(status, { 'content-type': 'application/json' });
    return response.end(JSON.stringify({ error }));
  }
  const event = (data: object) =>
    new Promise((sent) =>
      response.write(`data: ${JSON.stringify(data)}\n\n`, () => setImmediate(sent)),
    );
  const tokens = text.match(/.{1,4}/gsu) ?? [];
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  await event({ choices: [{ delta: { reasoning: thinking, reasoning_content: thinking } }] });
  do for (const content of tokens) await event({ choices: [{ delta: { content } }] });
  while (endless && !response.destroyed);
  if (error) await event({ error });
  else if (finish) {
    await event({ choices: [{ delta: {}, finish_reason: finish }] });
    await event({
      choices: [],
      usage: { prompt_tokens: promptTokens, completion_tokens: tokens.length },
    });
    response.write('data: [DONE]\n\n');
  }
  response.end();
}

/** What it counts for any image. Text is a token to four characters. */
export const IMAGE_TOKENS = 500;

function partsOf({ content }: any): { text?: string }[] {
  return typeof content === 'string' ? [{ text: content }] : content;
}

/** An OpenAI-style runner on a loopback port, which gives the replies of its script in order. */
export async function startScriptedRunner() {
  let replies: (string | ScriptedReply)[] = [];
  const server = createServer(async (request, response) => {
    if (request.url === '/v1/models') {
      response.setHeader('content-type', 'application/json');
      return response.end(JSON.stringify({ data: runner.models.map((id) => ({ id })) }));
    }
    const body: any = await json(request);
    const asked = partsOf(body.messages.at(-1))
      .map((part) => part.text)
      .join('\n');
    const seen = { body, asked, headers: request.headers, aborted: false };
    runner.requests.push(seen);
    response.on('close', () => (seen.aborted = !response.writableEnded));
    const reply = (replies.length > 1 ? replies.shift() : replies[0]) ?? SILENCE;
    const promptTokens = body.messages
      .flatMap(partsOf)
      .reduce(
        (sum: number, { text }: any) => sum + (text ? Math.ceil(text.length / 4) : IMAGE_TOKENS),
        0,
      );
    await send(response, typeof reply === 'string' ? { text: reply } : reply, promptTokens);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const runner = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    models: ['scripted'],
    requests: [] as RunnerRequest[],
    /** Forgets earlier requests. The last reply is given to every request after it too. */
    script(...script: (string | ScriptedReply)[]) {
      replies = script;
      runner.requests = [];
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return runner;
}

export type ScriptedRunner = Awaited<ReturnType<typeof startScriptedRunner>>;
