import type { SentMessage } from '@sqo/domain/messages';
import { roomEndpoints } from '@sqo/domain/rooms';
import type { ArgsOf, Tables } from '@sqo/domain/sync';
import type { Api } from './api';
import { earlierEdits, liveEdits, newsEdits, pruningEdits, readEdits, startOf } from './chatEdits';
import type { Events } from './events';
import { drop, type Edit, type Ledger } from './ledger';
import { entryOf, type OutboxEntry } from './outbox';
import type { Pace } from './pace';

interface ChatParts {
  api: Api;
  ledger: Ledger;
  events: Events;
  pace: Pace;
}

/** Keeps the messages of the account's rooms, which the feed does not carry. */
export interface Chat {
  /** Resolves after a catch-up of every room that began after this call. */
  catchUp(): Promise<void>;
  /** Fetches the page before the room's oldest message on this phone. */
  loadEarlier(roomId: string): Promise<void>;
  /** Catches up, and keeps all that is fetched of a room, until the returned function is called. */
  open(roomId: string): () => void;
  /** The server, and so the account's other phones, learn of it with the next catch-up. */
  markRead(roomId: string): void;
  /** Fetches the messages that these accepted writes made. */
  confirm: (accepted: OutboxEntry[]) => Promise<void>;
  /** Catches up, unless the socket has brought all the news since the last time. */
  afterSync(live: boolean): void;
  /** Says that the socket may have missed something. */
  doubt(): void;
}

/** For work that the next sync does again if it fails. */
function unattended(work: Promise<unknown>): void {
  work.catch(() => {});
}

export function createChat({ api, ledger, events, pace }: ChatParts): Chat {
  const stored = (): Tables => ledger.contents() as unknown as Tables;
  const change = (plan: (tables: Tables) => Edit[]): Promise<void> =>
    ledger.change(() => plan(stored()));
  const openRooms = new Set<string>();
  let requests: Promise<unknown> = Promise.resolve();
  let nextCatchUp: Promise<void> | undefined;
  let caughtUp: { rooms: Tables['rooms']; at: number } | undefined;
  const doubt = (): void => (caughtUp = undefined);

  /** Requests take turns, so no late page can bring back a message that a catch-up has dropped. */
  function inTurn(request: () => Promise<void>): Promise<void> {
    const turn = requests.then(request);
    requests = turn.catch(doubt);
    return turn;
  }

  async function fetchNews(): Promise<void> {
    nextCatchUp = undefined;
    await change((tables) => pruningEdits(tables, (id) => openRooms.has(id)));
    const { rooms: joined, channels } = stored();
    caughtUp = { rooms: joined, at: Date.now() };
    if (!joined.size) return;
    const rooms = [...joined.keys()].map((id) => {
      const { number, read, roster } = channels.get(id) ?? {};
      return { id, number, read, roster };
    });
    const reply = await api.call(roomEndpoints.catchUp, { body: { rooms } });
    await change((tables) => reply.rooms.flatMap((news) => newsEdits(tables, news)));
  }

  const catchUp = (): Promise<void> => (nextCatchUp ??= inTurn(fetchNews));

  async function hear(message: SentMessage): Promise<void> {
    await ledger.change(({ outbox }) => {
      const edits = liveEdits(stored(), message);
      const confirmed = edits.length > 0 && entryOf([...outbox.values()], message.id);
      return confirmed ? [...edits, drop('outbox', confirmed.id)] : edits;
    });
    const reached = stored().channels.get(message.roomId)?.number ?? 0;
    if (reached < message.number) await catchUp();
  }

  /** Whether the screen would jump if this entry left the outbox now. */
  function isYetToShow({ type, args }: OutboxEntry): boolean {
    if (type !== 'message.send' && type !== 'message.delete') return false;
    const isStored = stored().messages.has((args as ArgsOf<typeof type>).id);
    return type === 'message.send' ? !isStored : isStored;
  }

  events.listen((event) => {
    if (event.type === 'room_message') hear(event.message).catch(doubt);
    if (event.type === 'room_changed') unattended(catchUp());
  });

  return {
    catchUp,
    loadEarlier: (roomId) =>
      inTurn(async () => {
        const channel = stored().channels.get(roomId);
        if (!channel?.hasEarlier) return;
        const before = startOf(stored(), channel);
        const page = await api.call(roomEndpoints.history, {
          params: { roomId },
          query: { before },
        });
        await change((tables) => earlierEdits(tables, { roomId, before }, page));
      }),
    open(roomId) {
      openRooms.add(roomId);
      unattended(catchUp());
      return () => {
        openRooms.delete(roomId);
        unattended(catchUp());
      };
    },
    markRead: (roomId) => unattended(change((tables) => readEdits(tables, roomId)).then(doubt)),
    confirm: (accepted) => (accepted.some(isYetToShow) ? catchUp() : Promise.resolve()),
    afterSync(live) {
      const isCurrent =
        caughtUp?.rooms === stored().rooms && Math.abs(Date.now() - caughtUp.at) < pace.idleMs;
      if (!live || !isCurrent) unattended(catchUp());
    },
    doubt,
  };
}
