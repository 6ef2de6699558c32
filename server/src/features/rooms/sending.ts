import { withCommas } from '@sqo/domain/fields';
import {
  MESSAGE_PHOTOS_PER_ACCOUNT,
  messageImagePath,
  MESSAGES_PER_MINUTE,
  MESSAGES_PER_ROOM,
} from '@sqo/domain/messages';
import { calculatorCopyPath } from '@sqo/domain/photos';
import { notAllowed, Refusal } from '@sqo/domain/refusals';
import type { ArgsOf } from '@sqo/domain/sync';
import { CompiledQuery } from 'kysely';
import { dateOn } from '../../clock';
import type { Tx } from '../../db/connection';
import type { Services } from '../../services';
import type { WriteHandlers, Writer } from '../../sync/push';
import { claimPhoto, photoMissing } from '../uploads/staging';
import { lockRoom, memberIds } from './access';
import { copyOfUpload } from './photos';

type NewMessage = ArgsOf<'message.send'>;

interface Posting {
  outcome: 'posted' | 'repeat' | 'refused' | 'full' | 'flood';
}

const POST = `select post_message($1, $2, $3, $4, $5, $6, $7, ${MESSAGES_PER_MINUTE}, ${MESSAGES_PER_ROOM}) as outcome`;

async function requirePhotosFit({ tx, userId }: Writer): Promise<void> {
  const oneTooMany = await tx
    .selectFrom('messages')
    .select('id')
    .where('senderId', '=', userId)
    .where('imagePath', 'is not', null)
    .offset(MESSAGE_PHOTOS_PER_ACCOUNT)
    .executeTakeFirst();
  if (!oneTooMany) return;
  const most = withCommas(MESSAGE_PHOTOS_PER_ACCOUNT);
  throw new Refusal('over_limit', `An account holds ${most} photos in rooms. Delete some first.`);
}

export function sending(services: Services): WriteHandlers['message.send'] {
  const { clock, media, pool } = services;
  /** Calculator copies are drawn before the room is locked, so that a photo holds nobody up. */
  const copies = new WeakMap<NewMessage, Buffer | null>();

  /** False for a repeat, also of a message that has been deleted since. */
  async function post(userId: string, message: NewMessage, tx?: Tx): Promise<boolean> {
    const { id, roomId, text, hasPhoto } = message;
    const path = hasPhoto ? messageImagePath(roomId, id) : null;
    const values = [
      id,
      roomId,
      userId,
      text || null,
      path,
      path && calculatorCopyPath(path),
      dateOn(clock),
    ];
    const { rows } = await (tx
      ? tx.executeQuery<Posting>(CompiledQuery.raw(POST, values))
      : pool.query<Posting>({ name: 'post-message', text: POST, values }));
    const outcome = rows[0]?.outcome;
    if (outcome === 'refused') throw notAllowed();
    if (outcome === 'full') {
      const most = withCommas(MESSAGES_PER_ROOM);
      throw new Refusal('over_limit', `A room holds ${most} messages. Start a new room.`);
    }
    if (outcome === 'flood') {
      throw new Refusal('too_many', 'Too many messages. Try again in a minute.');
    }
    return outcome === 'posted';
  }

  async function attachPhoto(writer: Writer, message: NewMessage): Promise<void> {
    await requirePhotosFit(writer);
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
      if (!message.hasPhoto) await post(userId, message);
      return !message.hasPhoto;
    },
    async lock({ tx, userId }, message) {
      if ((await memberIds(tx, message.roomId)).includes(userId)) {
        copies.set(message, await copyOfUpload(services, userId, message.id));
      }
      await lockRoom(tx, message.roomId);
    },
    async run(writer, message) {
      if (await post(writer.userId, message, writer.tx)) await attachPhoto(writer, message);
    },
  };
}
