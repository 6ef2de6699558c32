import { z } from 'zod';
import { typedCode } from './codes';
import { done, type Endpoint } from './endpoints';
import { id, time, typedName } from './fields';
import { messageWrites, roomNumber, sentMessage, type Message, type SentMessage } from './messages';
import { writeRule, type Collection, type WriteOf } from './writes';

export const ROOM_MEMBERS = 50;
export const ROOMS_PER_ACCOUNT = 100;
export const ROOM_NAME_LENGTH = 60;
export const ROOM_CODE_LENGTH = 6;

export const roomName = typedName(ROOM_NAME_LENGTH, 'Enter a name for the room.');

export const roomCode = typedCode(`Enter the ${ROOM_CODE_LENGTH}-character code.`);

/** A room that the account is in. This much comes through the account's feed. */
export interface Room {
  id: string;
  name: string;
  joinedAt: number;
}

const member = z.object({ id, name: z.string(), joinedAt: time });
export type Member = z.infer<typeof member>;

/** How far a phone has followed a room. */
const position = z.object({
  id,
  number: roomNumber,
  read: roomNumber.describe('The last number that the user has seen.'),
  roster: z.string().max(64).describe('Changes whenever the code, a member or a name does.'),
});

const channel = position.extend({
  code: z.string(),
  members: z.array(member).describe('Longest-standing first. The first owns the room.'),
});

/** What a phone has of a room by following it: every message from its oldest one up to `number`. */
export type Channel = z.infer<typeof channel> & { hasEarlier: boolean };

const page = z.object({ messages: z.array(sentMessage), hasEarlier: z.boolean() });
export type MessagePage = z.infer<typeof page>;

const roomNews = z.object({
  channel,
  change: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('since'), messages: z.array(sentMessage), deleted: z.array(id) }),
    page
      .extend({ kind: z.literal('afresh') })
      .describe('The latest page, which replaces all that a new or long-absent phone has.'),
  ]),
});
export type RoomNews = z.infer<typeof roomNews>;

/** Somebody whose messages the account's phones hide, in every room. */
export interface Block {
  id: string;
  name: string;
}

interface Tables {
  blocks: Map<string, Block>;
}

const blockWrites = {
  'person.block': writeRule({
    args: z.object({ id, name: z.string() }),
    lane: (args) => args.id,
    describe: (args) => ({ title: 'Blocked person', text: args.name }),
    apply: (args, { blocks }: Tables) => void blocks.set(args.id, args),
  }),
  'person.unblock': writeRule({
    args: z.object({ id }),
    lane: (args) => args.id,
    describe: () => ({ title: 'Unblocked person' }),
    deletes: true,
    apply: (args, { blocks }: Tables) => void blocks.delete(args.id),
  }),
};

export const roomWrites = { ...messageWrites, ...blockWrites };

const messages: Collection<Message> = { imagePath: (message) => message.imagePath };
const blocks: Collection<Block, WriteOf<typeof blockWrites>> = {
  resend: (mine, theirs) => (theirs ? [] : [{ type: 'person.block', args: mine }]),
};

/** The feed carries `rooms` and `blocks`. A phone fills the other two by catching up. */
export const roomCollections = {
  rooms: {} as Collection<Room>,
  blocks,
  channels: {} as Collection<Channel>,
  messages,
};

export type RoomEvent =
  | { type: 'room_message'; roomId: string; message: SentMessage }
  /** A deletion, or a change to the code or the members: the phone catches up. */
  | { type: 'room_changed'; roomId: string };

const inRoom = z.object({ roomId: id });

export const roomEndpoints = {
  create: {
    method: 'POST',
    path: '/rooms',
    summary: 'Creates a room with a new code. A repeat with the same id changes nothing',
    access: 'session',
    body: z.object({ id, name: roomName }),
    reply: z.object({ id, code: z.string() }),
  },
  join: {
    method: 'POST',
    path: '/rooms/join',
    summary: 'Joins the room that has this code',
    access: 'session',
    body: z.object({ code: roomCode }),
    reply: z.object({ id }),
  },
  leave: {
    method: 'POST',
    path: '/rooms/:roomId/leave',
    summary: 'Leaves a room, which is deleted with its last member',
    access: 'session',
    params: inRoom,
    reply: done,
  },
  changeCode: {
    method: 'POST',
    path: '/rooms/:roomId/code',
    summary: 'Gives the room a new code. For its owner',
    access: 'session',
    params: inRoom,
    reply: z.object({ code: z.string() }),
  },
  removeMember: {
    method: 'DELETE',
    path: '/rooms/:roomId/members/:memberId',
    summary: 'Removes a member, who cannot rejoin. For the owner',
    access: 'session',
    params: inRoom.extend({ memberId: id }),
    reply: done,
  },
  catchUp: {
    method: 'POST',
    path: '/rooms/catch-up',
    summary:
      "Records how far the user has read, and returns what is new in each of a phone's rooms",
    access: 'session',
    body: z.object({ rooms: z.array(position.partial().extend({ id })).max(ROOMS_PER_ACCOUNT) }),
    reply: z.object({
      rooms: z.array(roomNews).describe('None for a room with no news, or without the user in it.'),
    }),
  },
  history: {
    method: 'GET',
    path: '/rooms/:roomId/messages',
    summary: 'A page of messages, oldest first: the latest, or those before a number',
    access: 'session',
    params: inRoom,
    query: z.object({ before: z.coerce.number<number>().pipe(roomNumber).optional() }),
    reply: page,
  },
  photo: {
    method: 'GET',
    path: '/m/:roomId/:file',
    summary:
      "A message's photo (`{id}.jpg`), thumbnail (`{id}_thumb.jpg`) or calculator copy (`{id}_dev.png`). Whoever staged an upload can read its calculator copy before sending it",
    access: 'session',
    params: inRoom.extend({
      file: z.templateLiteral([z.uuid(), z.enum(['.jpg', '_thumb.jpg', '_dev.png'])]),
    }),
    reply: 'image/*',
  },
} as const satisfies Record<string, Endpoint>;
