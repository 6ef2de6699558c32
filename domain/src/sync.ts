import { z } from 'zod';
import { accountCollections, accountWrites } from './accounts';
import { cardCollections } from './cards';
import { courseCollections, courseWrites } from './courses';
import { deviceCollections, type DeviceEvent } from './devices';
import type { Endpoint } from './endpoints';
import { explanationCollections, type ExplanationEvent } from './explanations';
import { id, time } from './fields';
import { questionCollections, questionWrites } from './questions';
import { refusalBody } from './refusals';
import { roomCollections, roomWrites, type RoomEvent } from './rooms';
import { studyCollections, studyWrites } from './study';
import { wordCollections, wordWrites } from './words';
import type { Collection, WriteOf, WriteRule } from './writes';

/** A collection stands after those that its rows refer to, which is the order of resending. */
const COLLECTIONS = {
  ...accountCollections,
  ...courseCollections,
  ...questionCollections,
  ...explanationCollections,
  ...wordCollections,
  ...roomCollections,
  ...deviceCollections,
  ...cardCollections,
  ...studyCollections,
};

export const WRITES = {
  ...accountWrites,
  ...courseWrites,
  ...questionWrites,
  ...wordWrites,
  ...roomWrites,
  ...studyWrites,
};

export type CollectionName = keyof typeof COLLECTIONS;
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export type RowOf<Name extends CollectionName> =
  (typeof COLLECTIONS)[Name] extends Collection<infer Row, unknown> ? Row : never;
export type Tables = { [Name in CollectionName]: Map<string, RowOf<Name>> };

export interface AnyRow {
  id: string;
}

export function collectionNamed(name: CollectionName): Collection<AnyRow, Write> {
  return COLLECTIONS[name];
}

export type Write = WriteOf<typeof WRITES>;
export type WriteType = Write['type'];
export type ArgsOf<Type extends WriteType> = z.output<(typeof WRITES)[Type]['args']>;
export const writeType = z.enum(
  Object.keys(WRITES) as WriteType[],
  'The server is too old for this change. Ask its operator to update it.',
);

export function ruleOf(type: WriteType): WriteRule<z.ZodType, Tables> {
  return WRITES[type];
}

export const SYNC_PAGE = { writes: 100, changes: 500, bytes: 8_000_000 } as const;

export const sentWrite = z.object({ id, type: z.string(), args: z.unknown() });
export type SentWrite = z.infer<typeof sentWrite>;

const change = z.object({
  collection: z.string(),
  id: z.string(),
  row: z.unknown().describe('The whole record, or null if it was deleted.'),
});

const writeResult = z.object({ id, refusal: refusalBody.optional() });
export type WriteResult = z.infer<typeof writeResult>;

export const sync = {
  method: 'POST',
  path: '/sync',
  summary: 'Applies writes, each at most once, and returns the changes since the cursor',
  access: 'session',
  body: z.object({
    cursor: z
      .string()
      .regex(/^\w{1,32}:\d{1,15}$/)
      .nullable()
      .default(null),
    writes: z.array(sentWrite).max(SYNC_PAGE.writes).default([]),
    limit: z.int().min(1).max(SYNC_PAGE.changes).default(SYNC_PAGE.changes),
  }),
  reply: z.object({
    results: z.array(writeResult).describe('None for a write behind a refused one in its lane.'),
    changes: z.array(change),
    cursor: z.string(),
    more: z.boolean(),
    restarted: z.boolean().describe('The database was restored: the changes start from nothing.'),
    serverTime: time,
  }),
} as const satisfies Endpoint;

/** Of one account. */
export const SOCKET_WRITES = { perMinute: 120, bytes: 64_000 } as const;

export const socket = {
  method: 'GET',
  path: '/socket',
  summary:
    'A WebSocket of JSON events, which also takes single writes and does not answer them. Offer the subprotocols `bearer` and the session token',
  access: 'session',
  reply: 'application/json',
} as const satisfies Endpoint;

/** Each side takes a connection that stays silent for over two of these as dead. */
export const HEARTBEAT_MS = 20_000;

export type ServerEvent =
  { type: 'heartbeat' } | { type: 'changed' } | ExplanationEvent | RoomEvent | DeviceEvent;
