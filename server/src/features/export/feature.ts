import { Readable } from 'node:stream';
import { exportEndpoints, QUESTIONS_PER_SHEET, requireFitsSheet } from '@sqo/domain/export';
import { notAllowed } from '@sqo/domain/refusals';
import type { Db } from '../../db/connection';
import type { Feature } from '../../feature';
import type { Limit } from '../../http/limits';
import type { Services } from '../../services';
import { archiveEntries } from './archive';
import { recordsOf, type ReadRecords } from './records';
import { sheetHtml, type Sheet } from './sheet';
import { zipOf } from './zip';

const EXPORTS: Limit = { of: 'exports', max: 30, minutes: 60 };

async function gatherSheet(
  db: Db,
  read: ReadRecords,
  userId: string,
  courseId: string,
): Promise<Sheet> {
  const course = await db
    .selectFrom('courses')
    .select('name')
    .where((where) => where.and({ id: courseId, userId }))
    .executeTakeFirstOrThrow(notAllowed);
  const questions = await db
    .selectFrom('questions')
    .select(['id', 'imagePath', 'correctedText', 'typedText'])
    .where('courseId', '=', courseId)
    .orderBy('createdAt')
    .limit(QUESTIONS_PER_SHEET + 1)
    .execute();
  requireFitsSheet(questions.length);
  const ids = new Set(questions.map(({ id }) => id));
  const answers: Sheet['answers'] = new Map();
  for await (const answer of read('explanations'))
    if (ids.has(answer.id)) answers.set(answer.id, answer);
  return { title: course.name, questions, answers };
}

export function exporting(services: Services): Feature {
  const { db, limits, media, typesetting } = services;
  return {
    routes(router, pull) {
      router.add(exportEndpoints.sheet, async ({ userId, params }) => {
        await limits.count(EXPORTS, userId);
        const sheet = await gatherSheet(db, recordsOf(pull, userId), userId, params.id);
        return Readable.from(sheetHtml(sheet, media, typesetting), { objectMode: false });
      });
      router.add(exportEndpoints.archive, async ({ userId }) => {
        await limits.count(EXPORTS, userId);
        return zipOf(archiveEntries(services, userId, recordsOf(pull, userId)));
      });
    },
  };
}
