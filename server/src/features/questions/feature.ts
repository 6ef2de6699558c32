import { questionPhoto } from '@sqo/domain/questions';
import { notAllowed } from '@sqo/domain/refusals';
import { pathOf } from '@sqo/domain/endpoints';
import type { Feature } from '../../feature';
import type { Recogniser } from '../../photos/recognition';
import type { Services } from '../../services';
import { sweep, type Shelf } from '../uploads/sweep';
import { RECOGNISE, recognise } from './recognition';
import { questionFeed } from './table';
import { createQuestion, deleteQuestion, editQuestion } from './writes';

/** The grace leaves phones a month to resend questions that a restored database lacks. */
export const QUESTION_PHOTOS: Shelf = {
  folder: 'q',
  owners: 'users',
  records: 'questions',
  ownerColumn: 'userId',
  graceHours: 30 * 24,
};

export function questions(services: Services, recogniser: Pick<Recogniser, 'read'>): Feature {
  const { jobs, media } = services;
  return {
    routes(router) {
      router.add(questionPhoto, async ({ userId, params }) => {
        const jpeg = params.userId === userId && (await media.read(pathOf(questionPhoto, params)));
        if (!jpeg) throw notAllowed();
        return jpeg;
      });
    },
    writes: {
      'question.create': { run: (writer, args) => createQuestion(services, writer, args) },
      'question.edit': { run: (writer, args) => editQuestion(services, writer, args) },
      'question.delete': { run: (writer, { id }) => deleteQuestion(services, writer, id) },
    },
    feeds: { questions: questionFeed },
    async start() {
      await jobs.work(RECOGNISE, ({ questionId }) => recognise(services, recogniser, questionId));
      await jobs.repeat('sweep-question-photos', '27 3 * * *', () =>
        sweep(services, QUESTION_PHOTOS),
      );
    },
  };
}
