import { thumbnailPath } from '@sqo/domain/photos';
import { NEEDS_CONTENT, questionImagePath, QUESTIONS_PER_ACCOUNT } from '@sqo/domain/questions';
import { Refusal } from '@sqo/domain/refusals';
import type { ArgsOf } from '@sqo/domain/sync';
import { dateOn, reportedDate } from '../../clock';
import type { Services } from '../../services';
import { everOwned, requireEverOwned, requireRoom } from '../../sync/ownership';
import type { Writer } from '../../sync/push';
import { livingCourse } from '../courses/courses';
import { cancelAttempt } from '../explanations/settle';
import { removeLater } from '../uploads/removal';
import { claimPhoto, photoMissing } from '../uploads/staging';
import { RECOGNISE } from './recognition';

/** Does nothing if the user has, or once had, this question. `deviceId` marks a calculator's capture. */
export async function createQuestion(
  services: Services,
  writer: Writer,
  { hasPhoto, ...question }: ArgsOf<'question.create'> & { deviceId?: string },
): Promise<void> {
  const { clock, jobs, media } = services;
  const { tx, userId } = writer;
  if (await everOwned(tx, userId, 'questions', question.id)) return;
  await requireRoom(tx, userId, {
    table: 'questions',
    of: 'questions',
    max: QUESTIONS_PER_ACCOUNT,
  });
  const imagePath = hasPhoto ? questionImagePath(userId, question.id) : null;
  await tx
    .insertInto('questions')
    .values({
      ...question,
      userId,
      imagePath,
      courseId: await livingCourse(writer, question.courseId),
      source: question.deviceId ? 'calculator' : 'phone',
      createdAt: reportedDate(clock, question.createdAt),
      updatedAt: dateOn(clock),
    })
    .execute();
  if (!imagePath) return;
  // After the database is restored, the media folder may still hold the photo of a resent question.
  const hasFile =
    (await claimPhoto(services, writer, question.id, imagePath)) ?? (await media.read(imagePath));
  if (!hasFile) throw photoMissing();
  await jobs.enqueue(tx, RECOGNISE, { questionId: question.id });
}

export async function editQuestion(
  { clock }: Pick<Services, 'clock'>,
  writer: Writer,
  { id, ...changes }: ArgsOf<'question.edit'>,
): Promise<void> {
  const { tx, userId } = writer;
  const stored = await tx
    .selectFrom('questions')
    .selectAll()
    .where((where) => where.and({ id, userId }))
    .executeTakeFirst();
  if (!stored) return requireEverOwned(tx, userId, 'questions', id);
  if (changes.typedText === null && !stored.imagePath) {
    throw new Refusal('invalid', NEEDS_CONTENT, { field: 'typedText' });
  }
  if (changes.courseId) changes.courseId = await livingCourse(writer, changes.courseId);
  const fields = Object.keys(changes) as (keyof typeof changes)[];
  if (fields.every((field) => changes[field] === stored[field])) return;
  await tx
    .updateTable('questions')
    .set({ ...changes, revision: stored.revision + 1, updatedAt: dateOn(clock) })
    .where('id', '=', id)
    .execute();
}

export async function deleteQuestion(
  services: Services,
  writer: Writer,
  id: string,
): Promise<void> {
  const { tx, userId } = writer;
  await requireEverOwned(tx, userId, 'questions', id);
  await cancelAttempt(services, writer, id);
  const deleted = await tx
    .deleteFrom('questions')
    .where((where) => where.and({ id, userId }))
    .returning('imagePath')
    .executeTakeFirst();
  if (deleted?.imagePath)
    await removeLater(services, tx, [deleted.imagePath, thumbnailPath(deleted.imagePath)]);
}
