import { pathOf, type ParsedOf } from '@sqo/domain/endpoints';
import { calculatorCopyPath } from '@sqo/domain/photos';
import { notAllowed } from '@sqo/domain/refusals';
import { roomEndpoints } from '@sqo/domain/rooms';
import { calculatorCopy } from '../../photos/calculatorCopy';
import type { Services } from '../../services';
import { asUser } from '../../sync/ownership';
import { stagedPath } from '../uploads/staging';
import type { Shelf } from '../uploads/sweep';
import { requireMember } from './access';
import { wasDeleted } from './deleting';

export const MESSAGE_PHOTOS: Shelf = {
  folder: 'm',
  owners: 'rooms',
  records: 'messages',
  ownerColumn: 'roomId',
  graceHours: 24,
};

/** The calculator copy of a staged upload: the one that was previewed, or else a new one. */
export async function copyOfUpload(
  { media }: Pick<Services, 'media'>,
  userId: string,
  id: string,
): Promise<Buffer | null> {
  const staged = stagedPath(userId, id);
  const previewed = await media.read(calculatorCopyPath(staged));
  if (previewed) return previewed;
  const jpeg = await media.read(staged);
  return jpeg && calculatorCopy(jpeg);
}

async function preview(services: Services, userId: string, id: string): Promise<Buffer | null> {
  const png = await copyOfUpload(services, userId, id);
  const path = calculatorCopyPath(stagedPath(userId, id));
  // Under the user's lock, no file can appear after the account's deletion has removed its folder.
  if (png) await asUser(services.db, userId, () => services.media.put(path, png));
  return png;
}

/** A file of a message, for a member of its room and for as long as the message stands. */
export async function readPhoto(
  services: Services,
  userId: string,
  params: ParsedOf<typeof roomEndpoints.photo>['params'],
): Promise<Buffer> {
  const { db, media } = services;
  const { roomId, file } = params;
  const id = file.replace(/[._].*/, '');
  await requireMember(db, roomId, userId);
  const sent = await db
    .selectFrom('messages')
    .select('id')
    .where((where) => where.and({ id, roomId }))
    .executeTakeFirst();
  const bytes = sent
    ? await media.read(pathOf(roomEndpoints.photo, params))
    : file.endsWith('.png') &&
      !(await wasDeleted(db, roomId, id)) &&
      (await preview(services, userId, id));
  if (!bytes) throw notAllowed();
  return bytes;
}
