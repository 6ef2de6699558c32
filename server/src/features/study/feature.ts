import { withCommas } from '@sqo/domain/fields';
import { Refusal } from '@sqo/domain/refusals';
import { REVIEWS_PER_ACCOUNT, REVIEWS_PER_QUESTION, type LogEntry } from '@sqo/domain/study';
import type { ArgsOf } from '@sqo/domain/sync';
import { sql } from 'kysely';
import { reportedDate, type Clock } from '../../clock';
import type { Feature } from '../../feature';
import type { Services } from '../../services';
import { requireEverOwned, requireRoom } from '../../sync/ownership';
import type { Writer } from '../../sync/push';

declare module '../../db/tables' {
  interface Tables {
    reviews: { questionId: string; userId: string; event: LogEntry['event']; at: Date };
  }
}

async function logReview(
  clock: Clock,
  { tx, userId }: Writer,
  { questionId, event, at }: ArgsOf<'review.log'>,
): Promise<void> {
  const question = await tx
    .selectFrom('questions')
    .select(sql<number>`(select count(*) from reviews where question_id = id)`.as('reviews'))
    .where((where) => where.and({ id: questionId, userId }))
    .executeTakeFirst();
  if (!question) return requireEverOwned(tx, userId, 'questions', questionId);
  if (question.reviews >= REVIEWS_PER_QUESTION) {
    const most = withCommas(REVIEWS_PER_QUESTION);
    throw new Refusal('over_limit', `A question holds ${most} reviews. Add it anew to go on.`);
  }
  await requireRoom(tx, userId, {
    table: 'reviews',
    of: 'reviews of questions',
    max: REVIEWS_PER_ACCOUNT,
  });
  await tx
    .insertInto('reviews')
    .values({ questionId, userId, event, at: reportedDate(clock, at) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function study({ clock }: Pick<Services, 'clock'>): Feature {
  return {
    writes: { 'review.log': { run: (writer, entry) => logReview(clock, writer, entry) } },
    feeds: {
      // One record for each question, so that a phone has few to load when it starts.
      reviewLogs: {
        from: 'reviews where question_id = change.id and user_id = change.user_id group by question_id',
        fields: {
          id: 'question_id',
          entries: `json_agg(json_build_object('event', event, 'at', ms(at)) order by at, event)`,
        },
      },
    },
  };
}
