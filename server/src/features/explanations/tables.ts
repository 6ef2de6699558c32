import type { Note } from '@sqo/domain/courses';
import type { AnswerStyle, Attempt, Explanation } from '@sqo/domain/explanations';
import type { Question } from '@sqo/domain/questions';
import type { Generated, JSONColumnType } from 'kysely';
import type { Feed } from '../../sync/pull';

/** The question as it stood when Explain was tapped. */
export interface Inputs extends Pick<
  Question,
  'imagePath' | 'typedText' | 'correctedText' | 'revision'
> {
  style: AnswerStyle;
  notes: Note[];
}

type JsonField = 'checks' | 'working' | 'notes';

declare module '../../db/tables' {
  interface Tables {
    explanations: Omit<Explanation, 'id' | 'createdAt' | JsonField> & {
      [Field in JsonField]: JSONColumnType<Explanation[Field]>;
    } & {
      id: Generated<string>;
      questionId: string;
      userId: string;
      markdown: string;
      createdAt: Date;
    };
    attempts: {
      id: Generated<number>;
      userId: string;
      questionId: string | null;
      /** The end of the allowance period that its unit came from. */
      periodEnd: Date;
      fromBonus: boolean;
      /** Cleared when it is settled. */
      inputs: Inputs | null;
      stage: Generated<Attempt['stage'] | 'explained' | 'cancelled'>;
      /** The lower, the longer its user has waited for a turn. */
      ticket: Generated<number>;
      position: number | null;
      hasRead: Generated<boolean>;
      failure: Attempt['failure'];
      /** When its wait in the queue is over, or the process that runs it is taken for dead. */
      dueAt: Date;
      settledAt: Date | null;
    };
  }
}

export const explanationFeed: Feed<Explanation> = {
  from: 'explanations where question_id = change.id and user_id = change.user_id',
  fields: {
    id: 'question_id',
    style: 'style',
    asked: 'asked',
    readAs: 'read_as',
    hint: 'hint',
    steps: 'steps',
    concise: 'concise',
    finalAnswer: 'final_answer',
    writtenBy: 'written_by',
    model: 'model',
    checks: 'checks',
    working: 'working',
    notes: 'notes',
    caveats: 'caveats',
    revision: 'revision',
    createdAt: 'ms(created_at)',
  },
};

export const attemptFeed: Feed<Attempt> = {
  from: `attempts where question_id = change.id and user_id = change.user_id
    and stage not in ('explained', 'cancelled')`,
  fields: {
    id: 'question_id',
    stage: 'stage',
    position: `case stage when 'queued' then position end`,
    readAs: '(select read_as from questions where id = question_id and has_read)',
    failure: 'failure',
  },
};
