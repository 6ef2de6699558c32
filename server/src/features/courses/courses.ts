import { COURSES_PER_ACCOUNT, type Course } from '@sqo/domain/courses';
import { reportedDate, type Clock } from '../../clock';
import { everOwned, requireEverOwned, requireRoom } from '../../sync/ownership';
import type { Feed } from '../../sync/pull';
import type { WriteHandlers, Writer } from '../../sync/push';

declare module '../../db/tables' {
  interface Tables {
    courses: Omit<Course, 'createdAt'> & { userId: string; createdAt: Date };
  }
}

export const courseFeed: Feed<Course> = {
  from: 'courses where id = change.id and user_id = change.user_id',
  fields: { id: 'id', name: 'name', color: 'color', createdAt: 'ms(created_at)' },
};

/** The course's id, or null if its owner has deleted it. Anybody else's is refused. */
export async function livingCourse(
  { tx, userId }: Writer,
  id: string | null,
): Promise<string | null> {
  if (!id) return null;
  const course = await tx
    .selectFrom('courses')
    .select('id')
    .where((where) => where.and({ id, userId }))
    .executeTakeFirst();
  if (!course) await requireEverOwned(tx, userId, 'courses', id);
  return course?.id ?? null;
}

export function courseHandlers(clock: Clock): WriteHandlers {
  return {
    'course.create': {
      async run({ tx, userId }, course) {
        if (await everOwned(tx, userId, 'courses', course.id)) return;
        await requireRoom(tx, userId, {
          table: 'courses',
          of: 'courses',
          max: COURSES_PER_ACCOUNT,
        });
        const createdAt = reportedDate(clock, course.createdAt);
        await tx
          .insertInto('courses')
          .values({ ...course, userId, createdAt })
          .execute();
      },
    },
    'course.edit': {
      async run({ tx, userId }, changes) {
        const { id } = changes;
        await requireEverOwned(tx, userId, 'courses', id);
        await tx
          .updateTable('courses')
          .set(changes)
          .where((where) => where.and({ id, userId }))
          .execute();
      },
    },
    'course.delete': {
      async run({ tx, userId }, { id }) {
        await requireEverOwned(tx, userId, 'courses', id);
        await tx
          .deleteFrom('courses')
          .where((where) => where.and({ id, userId }))
          .execute();
      },
    },
  };
}
