import { z } from 'zod';

/** One route of the HTTP API. The server, the app's client and the OpenAPI document all read it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  access: 'public' | 'session' | 'calculator' | 'operator';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The shape of a JSON reply, or the media type of any other. */
  reply: z.ZodType | string;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** What a handler receives. */
export type ParsedOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type ReplyOf<E extends Endpoint> = E['reply'] extends z.ZodType
  ? z.output<E['reply']>
  : unknown;

export const done = z.object({});

export function pathOf(endpoint: Endpoint, params: Record<string, unknown> = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}

export const health = {
  method: 'GET',
  path: '/health',
  summary: 'Answers once the server and its database are ready',
  access: 'public',
  reply: z.object({ status: z.literal('ok') }),
} as const satisfies Endpoint;
