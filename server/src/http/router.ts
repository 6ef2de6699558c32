import { finished } from 'node:stream/promises';
import type { Endpoint, ParsedOf, ReplyOf } from '@sqo/domain/endpoints';
import { refusalBody } from '@sqo/domain/refusals';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { z } from 'zod';
import { bearerToken, signedOut, type Sessions } from './sessions';
import { createTurns } from './turns';

declare module 'fastify' {
  interface FastifyRequest {
    /** Whom the route's guard let in: a user's id, or a calculator's. Empty on a public route. */
    caller: string;
  }
}

/** Returns the caller's id, or throws a refusal. It runs before the body is read. */
export type Guard = (request: FastifyRequest) => Promise<string> | string;

export type Call<E extends Endpoint> = ParsedOf<E> & {
  userId: E['access'] extends 'session' ? string : never;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Extras = Pick<RouteOptions, 'bodyLimit' | 'wsHandler' | 'logLevel' | 'config'> & {
  /** Needed for any access but `public` and `session`. */
  guard?: Guard;
};

export interface Router {
  add<E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => Promise<ReplyOf<E>> | ReplyOf<E>,
    extras?: Extras,
  ): void;
  /** Every route that the server has. */
  endpoints: Endpoint[];
}

const BULKY_AT_ONCE = 8;
const STALLED_MS = 120_000;

/**
 * Has a caller's further requests to one route wait, unread, so that nobody fills the server's
 * memory with bodies half sent or replies never taken. One that stalls is cut off.
 */
function queueByCaller(): (caller: string, reply: FastifyReply) => Promise<void> {
  const inTurn = createTurns(BULKY_AT_ONCE);
  return (caller, { raw }) =>
    new Promise((begin) => {
      void inTurn(caller, () => {
        begin();
        return finished(raw.setTimeout(STALLED_MS)).catch(() => {});
      });
    });
}

export function createRouter(app: FastifyInstance, sessions: Sessions): Router {
  const guards: Partial<Record<Endpoint['access'], Guard>> = {
    public: () => '',
    async session(request) {
      const userId = await sessions.userOf(bearerToken(request));
      if (!userId) throw signedOut();
      return userId;
    },
  };
  const endpoints: Endpoint[] = [];
  app.decorateRequest('caller', '');

  const add: Router['add'] = (endpoint, handler, extras = {}) => {
    const { method, path, summary, access, params, query, body, reply: replied } = endpoint;
    const { guard = guards[access], ...options } = extras;
    if (!guard) throw new Error(`${method} ${path} has no guard`);
    endpoints.push(endpoint);
    const success =
      typeof replied === 'string' ? { content: { [replied]: { schema: z.unknown() } } } : replied;
    const isBulky =
      Boolean(options.bodyLimit) || (typeof replied === 'string' && !options.wsHandler);
    const waitForTurn = isBulky && access !== 'public' && queueByCaller();
    app.route({
      ...options,
      method,
      url: path,
      schema: {
        summary,
        security: access === 'public' ? [] : [{ [access]: [] }],
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { 200: success, default: refusalBody },
      },
      async onRequest(request, reply) {
        request.caller = await guard(request);
        if (waitForTurn) await waitForTurn(request.caller, reply);
      },
      async handler(request, reply) {
        const { params, query, body, caller: userId } = request;
        if (typeof replied === 'string') reply.type(replied);
        return handler({ params, query, body, userId, request, reply } as Parameters<
          typeof handler
        >[0]);
      },
    });
  };
  return { add, endpoints };
}
