import { randomUUID } from 'node:crypto';
import { thumbnailPath } from '@sqo/domain/photos';
import { questionImagePath } from '@sqo/domain/questions';
import { DAY } from '@sqo/server/clock';
import { QUESTION_PHOTOS } from '@sqo/server/features/questions/feature';
import { sweepUploads } from '@sqo/server/features/uploads/feature';
import { stagedPath } from '@sqo/server/features/uploads/staging';
import { sweep } from '@sqo/server/features/uploads/sweep';
import { createRecogniser } from '@sqo/server/photos/recognition';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { photographedPage, plainJpeg } from '../support/pictures';
import { startTestServer } from '../support/server';

let server, photo;
beforeAll(async () => {
  server = await startTestServer();
  photo = await plainJpeg();
});
afterAll(() => server.close());

const sizeAt = async (user, path) => {
  const { width, height } = await sharp(await (await user.get(path)).arrayBuffer()).metadata();
  return [width, height];
};

test('a photo is stored within 2,000 pixels, and only its owner can read it', async () => {
  const [user, stranger] = [await server.signUp(), await server.signUp()];
  const id = await user.saveQuestion({ photo: await plainJpeg({ width: 4000, height: 1000 }) });
  const { imagePath, status } = (await user.fetchAll()).questions.get(id);
  expect([imagePath, status]).toEqual([`/q/${user.userId}/${id}.jpg`, 'saved']);
  expect(await sizeAt(user, imagePath)).toEqual([2000, 500]);
  for (const path of [imagePath, thumbnailPath(imagePath)]) {
    const replies = [user.get(path), stranger.get(path), fetch(server.url + path)];
    expect((await Promise.all(replies)).map((reply) => reply.status)).toEqual([200, 403, 401]);
  }
});

test('a second upload under the same id never replaces the photo', async () => {
  const user = await server.signUp();
  const id = await user.saveQuestion({ photo });
  await user.upload(id, await plainJpeg({ width: 10, height: 10 }));
  await user.write({
    type: 'question.create',
    args: { id, courseId: null, typedText: null, hasPhoto: true, createdAt: 1 },
  });
  expect(await sizeAt(user, questionImagePath(user.userId, id))).toEqual([64, 48]);
});

test.each([
  ['empty', Buffer.alloc(0)],
  ['pdf', Buffer.from('%PDF-1.7')],
  ['bytes', Buffer.alloc(50_000_001)],
  ['bytes', Buffer.alloc(80_000_000)],
])('a bad upload is refused with its cause: %s', async (reason, bytes) => {
  const user = await server.signUp();
  await expect(user.upload(randomUUID(), bytes)).rejects.toMatchObject({ body: { reason } });
});

test('typed text is stored as text, without what PostgreSQL cannot hold', async () => {
  const user = await server.signUp();
  const id = await user.saveQuestion({ typedText: ` a\0b\ud800 😀\r\n'); "\\frac{1}{2}" <b> ` });
  expect((await user.fetchAll()).questions.get(id).typedText).toBe(`ab 😀\n'); "\\frac{1}{2}" <b>`);
});

test('a question needs a photo or text, within the stated length', async () => {
  const user = await server.signUp();
  await expect(user.saveQuestion({ typedText: '  ' })).rejects.toThrow(/needs a photo or/);
  await expect(user.saveQuestion({ typedText: 'x'.repeat(4001) })).rejects.toThrow(/4,000/);
  const id = await user.saveQuestion();
  await expect(user.write({ type: 'question.edit', args: { id, typedText: '' } })).rejects.toThrow(
    /needs a photo or/,
  );
});

test('deleting a question removes its files', async () => {
  const user = await server.signUp();
  const id = await user.saveQuestion({ photo });
  await user.write({ type: 'question.delete', args: { id } });
  const path = questionImagePath(user.userId, id);
  await expect.poll(() => server.services.media.read(thumbnailPath(path))).toBeNull();
  expect((await user.get(path)).status).toBe(403);
});

test("a photo's words are recognised in the background, at no cost", async () => {
  const recogniser = createRecogniser();
  const reading = await startTestServer({ recogniser });
  onTestFinished(() => reading.close().then(() => recogniser.close()));
  const user = await reading.signUp();
  const id = await user.saveQuestion({
    photo: await photographedPage(
      'A train leaves the station at noon and travels north for three hours.',
    ),
  });
  await expect
    .poll(async () => (await user.fetchAll()).questions.get(id).recognisedText)
    .toMatch(/train leaves the station/);
  expect((await user.fetchAll()).users.get(user.userId).aiAllowanceUsed).toBe(0);
});

test('the sweep removes only files that no row names, and none of an unknown account', async () => {
  const { media } = server.services;
  const user = await server.signUp();
  const [saved, waiting] = [await user.saveQuestion({ photo }), randomUUID()];
  await user.upload(waiting, photo);
  const files = {
    saved: questionImagePath(user.userId, saved),
    thumbnail: thumbnailPath(questionImagePath(user.userId, saved)),
    unknown: questionImagePath(randomUUID(), randomUUID()),
    orphan: questionImagePath(user.userId, randomUUID()),
    waiting: stagedPath(user.userId, waiting),
    claimed: stagedPath(user.userId, saved),
  };
  await Promise.all([media.put(files.orphan, photo), media.put(files.unknown, photo)]);
  const leftAfter = async (ms) => {
    server.clock.advance(ms);
    await sweepUploads(server.services);
    await sweep(server.services, QUESTION_PHOTOS);
    const found = await Promise.all(Object.values(files).map((path) => media.read(path)));
    return Object.keys(files).filter((_, index) => found[index]);
  };
  expect(await leftAfter(1000)).toEqual(['saved', 'thumbnail', 'unknown', 'orphan', 'waiting']);
  expect(await leftAfter(31 * DAY)).toEqual(['saved', 'thumbnail', 'unknown']);
});
