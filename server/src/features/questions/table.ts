import type { Question } from '@sqo/domain/questions';
import type { Generated } from 'kysely';
import type { Feed } from '../../sync/pull';

type Defaulted = 'source' | 'status' | 'revision';

declare module '../../db/tables' {
  interface Tables {
    questions: Omit<Question, Defaulted | 'createdAt' | 'updatedAt'> & {
      [Column in Defaulted]: Generated<Question[Column]>;
    } & { userId: string; createdAt: Date; updatedAt: Date };
  }
}

export const questionFeed: Feed<Question> = {
  from: 'questions where id = change.id and user_id = change.user_id',
  fields: {
    id: 'id',
    courseId: 'course_id',
    imagePath: 'image_path',
    typedText: 'typed_text',
    recognisedText: 'recognised_text',
    readAs: 'read_as',
    correctedText: 'corrected_text',
    source: 'source',
    deviceId: 'device_id',
    status: 'status',
    revision: 'revision',
    createdAt: 'ms(created_at)',
    updatedAt: 'ms(updated_at)',
  },
};
