import { QUESTION_TEXT_LENGTH } from '@sqo/domain/questions';
import type { JobQueue } from '../../db/jobs';
import type { Recogniser } from '../../photos/recognition';
import type { Services } from '../../services';
import { lockUser } from '../../sync/ownership';

export const RECOGNISE: JobQueue<{ questionId: string }> = { name: 'recognise', retryLimit: 3 };

/** Stores the words of a question's photo, for search. It costs no allowance. */
export async function recognise(
  { db, media }: Pick<Services, 'db' | 'media'>,
  recogniser: Pick<Recogniser, 'read'>,
  questionId: string,
): Promise<void> {
  const question = await db
    .selectFrom('questions')
    .select(['userId', 'imagePath'])
    .where('id', '=', questionId)
    .executeTakeFirst();
  const jpeg = question?.imagePath && (await media.read(question.imagePath));
  if (!question || !jpeg) return;
  const recognisedText = (await recogniser.read(jpeg)).slice(0, QUESTION_TEXT_LENGTH);
  if (!recognisedText) return;
  await db.transaction().execute(async (tx) => {
    await lockUser(tx, question.userId);
    await tx
      .updateTable('questions')
      .set({ recognisedText })
      .where('id', '=', questionId)
      .execute();
  });
}
