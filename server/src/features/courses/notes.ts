import { randomUUID } from 'node:crypto';
import { NOTES_PER_ACCOUNT, notesForExplanation, type Note } from '@sqo/domain/courses';
import { Refusal } from '@sqo/domain/refusals';
import { reportedDate, type Clock } from '../../clock';
import type { Db } from '../../db/connection';
import { everOwned, requireEverOwned, requireRoom } from '../../sync/ownership';
import type { Feed } from '../../sync/pull';
import type { WriteHandlers, Writer } from '../../sync/push';
import { livingCourse } from './courses';

declare module '../../db/tables' {
  interface Tables {
    courseNotes: Omit<Note, 'updatedAt'> & { userId: string; updatedAt: Date };
  }
}

export const noteFeed: Feed<Note> = {
  from: 'course_notes where id = change.id and user_id = change.user_id',
  fields: {
    id: 'id',
    courseId: 'course_id',
    text: 'text',
    useForExplanations: 'use_for_explanations',
    updatedAt: 'ms(updated_at)',
  },
};

/** The notes that guide an explanation in this course. */
export async function notesInUse(db: Db, userId: string, courseId: string | null): Promise<Note[]> {
  if (!courseId) return [];
  const rows = await db
    .selectFrom('courseNotes')
    .select(['id', 'courseId', 'text', 'useForExplanations', 'updatedAt'])
    .where((where) => where.and({ userId, courseId }))
    .execute();
  return notesForExplanation(rows.map((row) => ({ ...row, updatedAt: row.updatedAt.getTime() })));
}

async function requireCourse(writer: Writer, courseId: string): Promise<void> {
  if (!(await livingCourse(writer, courseId))) {
    throw new Refusal('conflict', "This note's course was deleted.");
  }
}

export function noteHandlers(clock: Clock): WriteHandlers {
  async function add(writer: Writer, note: Note): Promise<void> {
    const { tx, userId } = writer;
    await requireRoom(tx, userId, { table: 'courseNotes', of: 'notes', max: NOTES_PER_ACCOUNT });
    const updatedAt = reportedDate(clock, note.updatedAt);
    await tx
      .insertInto('courseNotes')
      .values({ ...note, userId, updatedAt })
      .execute();
  }

  return {
    'note.create': {
      async run(writer, note) {
        if (await everOwned(writer.tx, writer.userId, 'notes', note.id)) return;
        await requireCourse(writer, note.courseId);
        await add(writer, note);
      },
    },
    'note.edit': {
      async run(writer, { id, baseText, ...edit }) {
        const { tx, userId } = writer;
        await requireCourse(writer, edit.courseId);
        await requireEverOwned(tx, userId, 'notes', id);
        const stored = await tx
          .selectFrom('courseNotes')
          .selectAll()
          .where((where) => where.and({ id, userId }))
          .executeTakeFirst();
        if (stored?.text === baseText) {
          const changes = { text: edit.text, updatedAt: reportedDate(clock, edit.updatedAt) };
          await tx.updateTable('courseNotes').set(changes).where('id', '=', id).execute();
        } else if (stored?.text !== edit.text) {
          // Another phone changed or deleted it first, so this text becomes a note of its own.
          const useForExplanations = stored?.useForExplanations ?? true;
          await add(writer, { ...edit, id: randomUUID(), useForExplanations });
        }
      },
    },
    'note.use': {
      async run({ tx, userId }, { id, useForExplanations }) {
        await requireEverOwned(tx, userId, 'notes', id);
        await tx
          .updateTable('courseNotes')
          .set({ useForExplanations })
          .where((where) => where.and({ id, userId }))
          .execute();
      },
    },
    'note.delete': {
      async run({ tx, userId }, { id }) {
        await requireEverOwned(tx, userId, 'notes', id);
        await tx
          .deleteFrom('courseNotes')
          .where((where) => where.and({ id, userId }))
          .execute();
      },
    },
  };
}
