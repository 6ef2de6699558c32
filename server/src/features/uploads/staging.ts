import { readFile } from 'node:fs/promises';
import { badPhoto, INCOMING_PHOTO, thumbnailPath } from '@sqo/domain/photos';
import { Refusal } from '@sqo/domain/refusals';
import { STAGED_UPLOADS } from '@sqo/domain/uploads';
import type { FastifyRequest } from 'fastify';
import { dateOn } from '../../clock';
import type { Limit } from '../../http/limits';
import { createTurns } from '../../http/turns';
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
export const PHOTOS_PER_DAY: Limit = { of: 'photos', max: 5000, minutes: 24 * 60 };

// These bound the disk and the memory that uploads take, and leave no account all of it.
const receivingByCaller = createTurns(8);
const decodingByAccount = createTurns(2);
const decodingInProcess = createTurns(6);

export function stagingFolder(userId: string): string {
  return `/u/${userId}`;
}

export function stagedPath(userId: string, id: string): string {
  return `${stagingFolder(userId)}/${id}.jpg`;
}

/**
 * Saves the file of a multipart request at a temporary path, which lasts until the reply. One that
 * declares too many bytes is refused unread.
 */
export async function receivePhoto(request: FastifyRequest): Promise<string> {
  const declared = Number(request.headers['content-length']);
  if (declared > INCOMING_PHOTO.bytes + MULTIPART_OVERHEAD) throw badPhoto('bytes');
  // Reading a request whose sender has left in the meantime would never end.
  const [part] = await receivingByCaller(request.caller, async () =>
    request.raw.destroyed ? [] : (await request.saveRequestFiles()).files,
  );
  if (!part) throw badPhoto('empty');
  if (part.file.truncated) throw badPhoto('bytes');
  return part.filepath;
}

/** Stores a photo privately, until a write claims it. */
export async function stagePhoto(
  { db, clock, media, intake, limits }: Services,
  userId: string,
  id: string,
  received: string,
): Promise<PhotoSize> {
  await limits.count(PHOTOS_PER_DAY, userId);
  const { jpeg, thumbnail, width, height } = await decodingByAccount(userId, () =>
    decodingInProcess('', async () => intake.take(await readFile(received))),
  );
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
