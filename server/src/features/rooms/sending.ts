import { messageImagePath, MESSAGES_PER_MINUTE } from '@sqo/domain/messages';
import { calculatorCopyPath } from '@sqo/domain/photos';
import { notAllowed } from '@sqo/domain/refusals';
import type { ArgsOf } from '@sqo/domain/sync';
import { sql } from 'kysely';
import { dateOn } from '../../clock';
import type { Limit } from '../../http/limits';
import type { Services } from '../../services';
import type { WriteHandlers, Writer } from '../../sync/push';
import { claimPhoto, photoMissing } from '../uploads/staging';
import { lockRoom, requireMember } from './access';
import { wasDeleted } from './deleting';
import { copyOfUpload } from './photos';

const FLOOD: Limit = { of: 'messages', max: MESSAGES_PER_MINUTE, minutes: 1 };

type NewMessage = ArgsOf<'message.send'>;

/** Lets a member repeat their own message, also after its deletion, and refuses all else. */
async function requireRepeat({ tx, userId }: Writer, { id, roomId }: NewMessage): Promise<void> {
  await requireMember(tx, roomId, userId);
  const own = await tx
    .selectFrom('messages')
    .select('id')
    .where((where) => where.and({ id, roomId, senderId: userId }))
    .executeTakeFirst();
  if (!own && !(await wasDeleted(tx, roomId, id))) throw notAllowed();
}

export function sending(services: Services): WriteHandlers['message.send'] {
  const { clock, limits, media } = services;
  /** Calculator copies are drawn before the room is locked, so that a photo holds nobody up. */
  const copies = new WeakMap<NewMessage, Buffer | null>();

  async function attachPhoto(writer: Writer, message: NewMessage, path: string): Promise<void> {
    const copy = copies.get(message);
    const size = await claimPhoto(services, writer, message.id, path);
    if (!copy || !size) throw photoMissing();
    await media.put(calculatorCopyPath(path), copy);
    await writer.tx
      .updateTable('messages')
      .set({ imageAspect: size.width / size.height })
      .where('id', '=', message.id)
      .execute();
  }

  return {
    async lock({ tx, userId }, message) {
      if (message.hasPhoto) {
        await requireMember(tx, message.roomId, userId);
        copies.set(message, await copyOfUpload(services, userId, message.id));
      }
      await lockRoom(tx, message.roomId);
    },

    async run(writer, message) {
      const { tx, userId } = writer;
      const { id, roomId, text, hasPhoto } = message;
      const path = hasPhoto ? messageImagePath(roomId, id) : null;
      await limits.count(FLOOD, userId, tx);
      const { rows } = await sql<{ posted: boolean }>`
        select post_message(${id}, ${roomId}, ${userId}, ${text || null}, ${path},
          ${path && calculatorCopyPath(path)}, ${dateOn(clock)}) as posted`.execute(tx);
      if (!rows[0]?.posted) await requireRepeat(writer, message);
      else if (path) await attachPhoto(writer, message, path);
    },
  };
}
