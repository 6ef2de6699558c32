import { z } from 'zod';
import { id, time, typedName, typedText } from './fields';
import type { Question } from './questions';
import { patchRow, writeRule, type Collection, type WriteOf } from './writes';

export const COURSE_NAME_LENGTH = 60;
export const NOTE_LENGTH = 2000;
export const NOTES_IN_REQUEST_LENGTH = 4000;
export const COURSES_PER_ACCOUNT = 200;
export const NOTES_PER_ACCOUNT = 5000;

export const courseName = typedName(COURSE_NAME_LENGTH, 'Enter a name for the course.');
export const courseColor = z.enum([
  'teal',
  'blue',
  'violet',
  'pink',
  'red',
  'orange',
  'yellow',
  'green',
]);
export type CourseColor = z.infer<typeof courseColor>;
export const noteText = typedText(NOTE_LENGTH, 'Write something first.');

export interface Course {
  id: string;
  name: string;
  color: CourseColor;
  createdAt: number;
}

export interface Note {
  id: string;
  courseId: string;
  text: string;
  useForExplanations: boolean;
  updatedAt: number;
}

export function latestNoteFirst(a: Note, b: Note): number {
  return b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : 1);
}

/** The notes of one course that go with a request: newest first, each whole, as many as fit. */
export function notesForExplanation(notes: readonly Note[]): Note[] {
  let room = NOTES_IN_REQUEST_LENGTH;
  return notes
    .filter((note) => note.useForExplanations)
    .sort(latestNoteFirst)
    .filter((note) => {
      const fits = note.text.length <= room;
      if (fits) room -= note.text.length;
      return fits;
    });
}

interface Tables {
  courses: Map<string, Course>;
  notes: Map<string, Note>;
  questions: Map<string, Question>;
}

const note = z.object({
  id,
  courseId: id,
  text: noteText,
  useForExplanations: z.boolean(),
  updatedAt: time,
});

export const courseWrites = {
  'course.create': writeRule({
    args: z.object({ id, name: courseName, color: courseColor, createdAt: time }),
    lane: (args) => args.id,
    describe: (args) => ({ title: 'New course', text: args.name }),
    apply: (args, { courses }: Tables) => void courses.set(args.id, args),
  }),
  'course.edit': writeRule({
    args: z.object({ id, name: courseName.optional(), color: courseColor.optional() }),
    lane: (args) => args.id,
    describe: (args) => ({ title: 'Course change', text: args.name }),
    apply: (args, { courses }: Tables) => patchRow(courses, args),
  }),
  /**
   * Its questions move to "No course". To delete them too, a phone deletes each one that it
   * counted for the user, so that one captured elsewhere in the meantime is never lost.
   */
  'course.delete': writeRule({
    args: z.object({ id }),
    lane: (args) => args.id,
    describe: () => ({ title: 'Deleted course' }),
    deletes: true,
    apply(args, { courses, notes, questions }: Tables) {
      courses.delete(args.id);
      for (const { id, courseId } of notes.values()) if (courseId === args.id) notes.delete(id);
      for (const { id, courseId } of questions.values()) {
        if (courseId === args.id) patchRow(questions, { id, courseId: null });
      }
    },
  }),
  'note.create': writeRule({
    args: note,
    lane: (args) => args.id,
    describe: (args) => ({ title: 'New note', text: args.text }),
    apply: (args, { notes }: Tables) => void notes.set(args.id, args),
  }),
  'note.edit': writeRule({
    args: note.omit({ useForExplanations: true }).extend({
      baseText: noteText.describe('If the stored text is no longer this, both texts are kept.'),
    }),
    lane: (args) => args.id,
    describe: (args) => ({ title: 'Note change', text: args.text }),
    apply: ({ id, text, updatedAt }, { notes }: Tables) => patchRow(notes, { id, text, updatedAt }),
  }),
  'note.use': writeRule({
    args: note.pick({ id: true, useForExplanations: true }),
    lane: (args) => args.id,
    describe: (args) => ({ title: `Note switched ${args.useForExplanations ? 'on' : 'off'}` }),
    apply: (args, { notes }: Tables) => patchRow(notes, args),
  }),
  'note.delete': writeRule({
    args: z.object({ id }),
    lane: (args) => args.id,
    describe: () => ({ title: 'Deleted note' }),
    deletes: true,
    apply: (args, { notes }: Tables) => void notes.delete(args.id),
  }),
};

type CourseWrite = WriteOf<typeof courseWrites>;

const courses: Collection<Course, CourseWrite> = {
  resend(mine, theirs) {
    if (!theirs) return [{ type: 'course.create', args: mine }];
    const same = mine.name === theirs.name && mine.color === theirs.color;
    return same ? [] : [{ type: 'course.edit', args: mine }];
  },
};

const notes: Collection<Note, CourseWrite> = {
  resend(mine, theirs) {
    if (!theirs) return [{ type: 'note.create', args: mine }];
    const newer = mine.text !== theirs.text && mine.updatedAt > theirs.updatedAt;
    return newer ? [{ type: 'note.edit', args: { ...mine, baseText: theirs.text } }] : [];
  },
};

export const courseCollections = { courses, notes };
