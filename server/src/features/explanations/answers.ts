import type { Explanation } from '@sqo/domain/explanations';
import type { Db } from '../../db/connection';
import type { Writer } from '../../sync/push';
import type { Answer } from '../../tutor/provider';
import type { Inputs } from './tables';

const EXCERPT_LENGTH = 80;

export type Sections = Pick<Explanation, 'hint' | 'steps' | 'concise'>;

function excerptOf(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return (
    characters.slice(0, EXCERPT_LENGTH).join('') + (characters.length > EXCERPT_LENGTH ? '…' : '')
  );
}

function markdownOf({ hint, steps, concise }: Sections): string {
  const numbered = steps.flatMap((step, at) => [`### Step ${at + 1}`, step]);
  return ['## Hint', hint, '## Full steps', ...numbered, '## Concise', concise].join('\n\n');
}

export function storedAnswer(
  db: Db,
  questionId: string,
): Promise<(Sections & Pick<Explanation, 'revision'>) | undefined> {
  return db
    .selectFrom('explanations')
    .select(['hint', 'steps', 'concise', 'revision'])
    .where('questionId', '=', questionId)
    .executeTakeFirst();
}

/** Takes the place of any earlier answer to the question. */
export async function storeAnswer(
  { tx, userId }: Writer,
  origin: { questionId: string; createdAt: Date },
  { style, revision, notes, typedText, correctedText }: Inputs,
  answer: Answer,
): Promise<void> {
  const applied = answer.caveats.includes('notes_not_applied') ? [] : notes;
  const row = {
    ...answer,
    ...origin,
    userId,
    style,
    revision,
    asked: { typedText, correctedText },
    markdown: markdownOf(answer),
    checks: JSON.stringify(answer.checks),
    working: JSON.stringify(answer.working),
    notes: JSON.stringify(applied.map(({ id, text }) => ({ id, excerpt: excerptOf(text) }))),
  };
  await tx
    .insertInto('explanations')
    .values(row)
    .onConflict((conflict) => conflict.column('questionId').doUpdateSet(row))
    .execute();
}
