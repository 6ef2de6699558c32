import type { WebSocket } from '@fastify/websocket';
import { Refusal } from '@sqo/domain/refusals';
import { HEARTBEAT_MS, socket as endpoint, type ServerEvent } from '@sqo/domain/sync';
import type { Db } from '../db/connection';
import type { Router } from '../http/router';
import { bearerToken, SESSIONS_ENDED, SESSIONS_PER_ACCOUNT, type Sessions } from '../http/sessions';
import { announce, RECONNECTED, type Bus, type Topic } from './bus';

const USER_EVENT: Topic<{ userId: string; event: ServerEvent }> = { name: 'user_event' };

/** A phone this far behind is cut off. It catches up when it reconnects. */
const BACKLOG_BYTES = 1_000_000;

type Hear = (userId: string, text: string) => void;

/** The phones connected to this process. */
export interface Sockets {
  send(userIds: readonly string[], event: ServerEvent): void;
  count(): number;
  serve(router: Router, hear: Hear): void;
}

/** Sends an event of ids to the user's phones, on whichever process, once `tx` commits. */
export function emit(tx: Db, userId: string, event: ServerEvent): Promise<void> {
  return announce(tx, USER_EVENT, { userId, event });
}

function keepAlive(socket: WebSocket): void {
  let unanswered = 0;
  const timer = setInterval(() => {
    if (++unanswered > 2) return socket.terminate();
    socket.ping();
    // An app cannot see pings.
    socket.send(JSON.stringify({ type: 'heartbeat' } satisfies ServerEvent));
  }, HEARTBEAT_MS);
  socket.on('pong', () => (unanswered = 0)).on('close', () => clearInterval(timer));
}

export function createSockets(bus: Bus, sessions: Sessions): Sockets {
  /** For each user, their sockets and the token that opened each. */
  const phones = new Map<string, Map<WebSocket, string>>();

  const send: Sockets['send'] = (userIds, event) => {
    const text = Buffer.from(JSON.stringify(event));
    for (const userId of userIds) {
      for (const socket of phones.get(userId)?.keys() ?? []) {
        if (socket.bufferedAmount > BACKLOG_BYTES) socket.terminate();
        else socket.send(text, { binary: false });
      }
    }
  };

  async function closeIfEnded([socket, token]: [WebSocket, string]): Promise<void> {
    if (!(await sessions.userOf(token).catch(() => null))) socket.close();
  }

  function welcome(socket: WebSocket, userId: string, token: string, hear: Hear): void {
    const own = phones.get(userId) ?? new Map<WebSocket, string>();
    phones.set(userId, own.set(socket, token));
    socket.on('close', () => own.delete(socket) && !own.size && phones.delete(userId));
    // Past one for each session, the oldest are those that a phone left behind on another network.
    for (const oldest of [...own.keys()].slice(0, -SESSIONS_PER_ACCOUNT)) oldest.terminate();
    keepAlive(socket);
    // The socket of an ended session is closing, and could still bring messages.
    socket.on(
      'message',
      (text: Buffer) => socket.readyState === socket.OPEN && hear(userId, text.toString()),
    );
    // The session may have ended between the guard and now, unheard by this socket.
    void closeIfEnded([socket, token]);
  }

  bus.on(USER_EVENT, ({ userId, event }) => send([userId], event));
  bus.on(SESSIONS_ENDED, ({ userId }) =>
    Promise.all([...(phones.get(userId) ?? [])].map(closeIfEnded)),
  );
  bus.on(RECONNECTED, () => {
    for (const own of phones.values()) for (const socket of own.keys()) socket.close();
  });

  return {
    send,
    count: () => [...phones.values()].reduce((sum, own) => sum + own.size, 0),
    serve: (router, hear) =>
      router.add(
        endpoint,
        () => {
          throw new Refusal('invalid', 'This is a WebSocket. A proxy has to pass Upgrade on.');
        },
        {
          wsHandler: (socket, request) =>
            welcome(socket, request.caller, bearerToken(request), hear),
        },
      ),
  };
}
