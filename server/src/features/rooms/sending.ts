import { messageImagePath, MESSAGES_PER_MINUTE } from '@sqo/domain/messages';
import { calculatorCopyPath } from '@sqo/domain/photos';
import { notAllowed, Refusal } from '@sqo/domain/refusals';
import type { ArgsOf } from '@sqo/domain/sync';
import { sql } from 'kysely';
import { dateOn } from '../../clock';
import type { Db } from '../../db/connection';
import type { Services } from '../../services';
import type { WriteHandlers, Writer } from '../../sync/push';
import { claimPhoto, photoMissing } from '../uploads/staging';
import { lockRoom, memberIds } from './access';
import { copyOfUpload } from './photos';

type NewMessage = ArgsOf<'message.send'>;

export function sending(services: Services): WriteHandlers['message.send'] {
  const { clock, media } = services;
  /** Calculator copies are drawn before the room is locked, so that a photo holds nobody up. */
  const copies = new WeakMap<NewMessage, Buffer | null>();

  /** False for a repeat, also of a message that has been deleted since. */
  async function post(db: Db, userId: string, message: NewMessage): Promise<boolean> {
    const { id, roomId, text, hasPhoto } = message;
    const path = hasPhoto ? messageImagePath(roomId, id) : null;
    const { rows } = await sql<{ outcome: 'posted' | 'repeat' | 'refused' | 'flood' }>`
      select post_message(${id}, ${roomId}, ${userId}, ${text || null}, ${path},
        ${path && calculatorCopyPath(path)}, ${dateOn(clock)}, ${MESSAGES_PER_MINUTE}) as outcome
    `.execute(db);
    const outcome = rows[0]?.outcome;
    if (outcome === 'refused') throw notAllowed();
    if (outcome === 'flood') {
      throw new Refusal('too_many', 'Too many messages. Try again in a minute.');
    }
    return outcome === 'posted';
  }

  async function attachPhoto(writer: Writer, message: NewMessage): Promise<void> {
    const path = messageImagePath(message.roomId, message.id);
    const copy = copies.get(message);
    const size = copy && (await claimPhoto(services, writer, message.id, path));
    if (!copy || !size) throw photoMissing();
    await media.put(calculatorCopyPath(path), copy);
    await writer.tx
      .updateTable('messages')
      .set({ imageAspect: size.width / size.height })
      .where('id', '=', message.id)
      .execute();
  }

  return {
    async shortcut(userId, message) {
      if (!message.hasPhoto) await post(services.db, userId, message);
      return !message.hasPhoto;
    },
    async lock({ tx, userId }, message) {
      if ((await memberIds(tx, message.roomId)).includes(userId)) {
        copies.set(message, await copyOfUpload(services, userId, message.id));
      }
      await lockRoom(tx, message.roomId);
    },
    async run(writer, message) {
      if (await post(writer.tx, writer.userId, message)) await attachPhoto(writer, message);
    },
  };
}
