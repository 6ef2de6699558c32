import { pathOf, type Endpoint, type InputOf, type ReplyOf } from '@sqo/domain/endpoints';
import { Refusal, refusalBody } from '@sqo/domain/refusals';
import ky from 'ky';
import type { Network } from './host';

interface CallOptions {
  timeoutMs?: number;
  /** Sent in place of a JSON body. */
  form?: FormData;
}

interface AnyInput {
  params?: Record<string, unknown>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export interface Api {
  /** Rejects only with a `Refusal`: the server's own, or `unreachable`. */
  call<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    options?: CallOptions,
  ): Promise<ReplyOf<E>>;
  /** With `headers`, for what the platform fetches by itself. */
  urlOf<E extends Endpoint>(endpoint: E, input: InputOf<E>): string;
  serverUrl: string;
  headers: Record<string, string>;
}

export interface Credentials {
  token: string;
  onEnded(): void;
}

export function unreachable(): Refusal {
  return new Refusal('unreachable', "Can't reach the server. Check your connection and retry.");
}

export function createApi(
  network: Pick<Network, 'fetch'>,
  serverUrl: string,
  credentials?: Credentials,
): Api {
  const headers: Api['headers'] = credentials
    ? { authorization: `Bearer ${credentials.token}` }
    : {};

  function urlOf(endpoint: Endpoint, { params, query = {} }: AnyInput): string {
    const pairs = Object.entries(query)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
    return serverUrl + pathOf(endpoint, params) + (pairs.length ? `?${pairs.join('&')}` : '');
  }

  async function call(
    endpoint: Endpoint,
    input: AnyInput,
    options: CallOptions = {},
  ): Promise<unknown> {
    let refusal: Refusal;
    try {
      const response = await ky(urlOf(endpoint, input), {
        method: endpoint.method,
        headers,
        json: input.body,
        body: options.form,
        fetch: network.fetch,
        timeout: options.timeoutMs ?? 20_000,
        retry: 0,
        throwHttpErrors: false,
      });
      const json: unknown = await response.json();
      if (response.ok)
        return typeof endpoint.reply === 'string' ? json : endpoint.reply.parse(json);
      const body = refusalBody.parse(json);
      refusal = new Refusal(body.error, body.message, body);
    } catch {
      // Whatever is not our server's own JSON, such as a Wi-Fi login page, counts as no answer.
      throw unreachable();
    }
    if (refusal.body.error === 'signed_out') credentials?.onEnded();
    throw refusal;
  }

  return { call, urlOf, serverUrl, headers } as Api;
}
