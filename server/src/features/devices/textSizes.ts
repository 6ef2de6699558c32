import type { TextSize } from '@sqo/domain/devices';
import { sql } from 'kysely';
import { dateOn, type Clock } from '../../clock';
import { requireEverOwned } from '../../sync/ownership';
import type { Writer } from '../../sync/push';
import { ownQuestion } from '../explanations/reserve';

/** Choosing the same size again changes nothing. */
export async function chooseSize(
  writer: Writer,
  clock: Clock,
  questionId: string,
  deviceTextSize: TextSize,
): Promise<void> {
  await ownQuestion(writer, questionId);
  const choice = { deviceTextSize, setAt: dateOn(clock), appliedAt: null };
  await writer.tx
    .insertInto('answerDisplays')
    .values({ ...choice, questionId, userId: writer.userId })
    .onConflict((conflict) =>
      conflict
        .column('questionId')
        .doUpdateSet({ ...choice, number: sql`answer_displays.number + 1` })
        .where('answerDisplays.deviceTextSize', '!=', deviceTextSize),
    )
    .execute();
}

/** A report of an earlier choice leaves the latest one pending. */
export async function markApplied(
  { tx, userId }: Writer,
  clock: Clock,
  questionId: string,
  number: number,
): Promise<void> {
  await requireEverOwned(tx, userId, 'questions', questionId);
  await tx
    .updateTable('answerDisplays')
    .set({ appliedAt: dateOn(clock) })
    .where((where) => where.and({ questionId, userId, number }))
    .where('appliedAt', 'is', null)
    .execute();
}
