import { badPhoto, INCOMING_PHOTO, thumbnailPath } from '@sqo/domain/photos';
import { Refusal } from '@sqo/domain/refusals';
import { STAGED_UPLOADS } from '@sqo/domain/uploads';
import type { FastifyRequest } from 'fastify';
import { dateOn } from '../../clock';
import type { Services } from '../../services';
import { asUser } from '../../sync/ownership';
import type { Writer } from '../../sync/push';

export interface PhotoSize {
  width: number;
  height: number;
}

declare module '../../db/tables' {
  interface Tables {
    uploads: PhotoSize & { userId: string; id: string; createdAt: Date };
  }
}

const MULTIPART_OVERHEAD = 100_000;

export function stagingFolder(userId: string): string {
  return `/u/${userId}`;
}

export function stagedPath(userId: string, id: string): string {
  return `${stagingFolder(userId)}/${id}.jpg`;
}

/** The file of a multipart request. One that declares too many bytes is refused unread. */
export async function receivePhoto(request: FastifyRequest): Promise<Buffer> {
  const declared = Number(request.headers['content-length']);
  if (declared > INCOMING_PHOTO.bytes + MULTIPART_OVERHEAD) throw badPhoto('bytes');
  const part = await request.file();
  if (!part) throw badPhoto('empty');
  const bytes = await part.toBuffer();
  if (part.file.truncated) throw badPhoto('bytes');
  return bytes;
}

/** Stores a photo privately, until a write claims it. */
export async function stagePhoto(
  { db, clock, media, intake }: Services,
  userId: string,
  id: string,
  bytes: Buffer,
): Promise<PhotoSize> {
  const { jpeg, thumbnail, width, height } = await intake.take(bytes);
  // Under the user's lock, no file can appear after the account's deletion has removed its folder.
  await asUser(db, userId, async (tx) => {
    const others = await tx
      .selectFrom('uploads')
      .select('id')
      .where('userId', '=', userId)
      .where('id', '!=', id)
      .execute();
    if (others.length >= STAGED_UPLOADS.perAccount) {
      throw new Refusal(
        'over_limit',
        'Too many photos were uploaded and never saved. Try tomorrow.',
      );
    }
    const path = stagedPath(userId, id);
    await Promise.all([media.put(path, jpeg), media.put(thumbnailPath(path), thumbnail)]);
    await tx
      .insertInto('uploads')
      .values({ userId, id, width, height, createdAt: dateOn(clock) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  return { width, height };
}

/** Puts a staged photo and its thumbnail at `path`, flushed to disk. Null if none is staged. */
export async function claimPhoto(
  { media }: Pick<Services, 'media'>,
  { tx, userId }: Writer,
  id: string,
  path: string,
): Promise<PhotoSize | null> {
  // The staged files stay for the sweep, since this transaction may yet roll back.
  const size = await tx
    .deleteFrom('uploads')
    .where((where) => where.and({ userId, id }))
    .returning(['width', 'height'])
    .executeTakeFirst();
  if (!size) return null;
  const staged = stagedPath(userId, id);
  await Promise.all([
    media.copy(staged, path),
    media.copy(thumbnailPath(staged), thumbnailPath(path)),
  ]);
  return size;
}

/** Makes the phone upload the photo again. */
export function photoMissing(): Refusal {
  return new Refusal('photo_missing', 'Upload failed');
}
