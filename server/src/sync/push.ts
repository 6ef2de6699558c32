import { notAllowed, parseOrRefuse } from '@sqo/domain/refusals';
import {
  ruleOf,
  writeType,
  type ArgsOf,
  type SentWrite,
  type WriteResult,
  type WriteType,
} from '@sqo/domain/sync';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { Db, Tx } from '../db/connection';
import { refusalFor } from '../http/errors';
import { addReceipt } from './receipts';

export interface Writer {
  tx: Tx;
  userId: string;
}

interface Handler<Args> {
  /**
   * Tried first, with no transaction or receipt, for a write that one statement applies and that
   * knows a repeat by itself. False leaves the write to `run`.
   */
  shortcut?(userId: string, args: Args): Promise<boolean>;
  /** Takes the place of the user's lock, for a write that belongs to a room. */
  lock?(writer: Writer, args: Args): Promise<unknown>;
  /** Throws a `Refusal` to leave nothing behind, not even the receipt. */
  run(writer: Writer, args: Args): Promise<unknown>;
}

export type WriteHandlers = { [Type in WriteType]?: Handler<ArgsOf<Type>> };

export type Push = (userId: string, writes: SentWrite[]) => Promise<WriteResult[]>;

/** Phones choose ids, and handlers pass over the user's own, so a clash is with a stranger's. */
function isTakenId(error: unknown): boolean {
  return error instanceof pg.DatabaseError && Boolean(error.constraint?.endsWith('_pkey'));
}

/** Applies writes in order. Each commits with its receipt, so a repeat does nothing. */
export function createPush(db: Db, handlers: WriteHandlers, log: FastifyBaseLogger): Push {
  async function applyOnce(
    userId: string,
    writeId: string,
    type: WriteType,
    args: unknown,
  ): Promise<void> {
    const handler: Handler<unknown> | undefined = handlers[type];
    if (!handler) throw new Error(`No feature handles ${type}`);
    if (await handler.shortcut?.(userId, args)) return;
    await db.transaction().execute(async (tx) => {
      const writer = { tx, userId };
      await handler.lock?.(writer, args);
      const isNew = await addReceipt(tx, { userId, writeId }, { locksUser: !handler.lock });
      if (isNew) await handler.run(writer, args);
    });
  }

  return async (userId, writes) => {
    const results: WriteResult[] = [];
    const blocked = new Set<string | undefined>();
    for (const { id, ...write } of writes) {
      let lane: string | undefined;
      try {
        const type = parseOrRefuse(writeType, write.type);
        const args = parseOrRefuse(ruleOf(type).args, write.args);
        lane = ruleOf(type).lane(args);
        if (blocked.has(lane)) continue;
        await applyOnce(userId, id, type, args);
        results.push({ id });
      } catch (error) {
        blocked.add(lane);
        results.push({
          id,
          refusal: refusalFor(isTakenId(error) ? notAllowed() : error, log).body,
        });
      }
    }
    return results;
  };
}
