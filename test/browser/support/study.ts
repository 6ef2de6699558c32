import type { Page } from '@playwright/test';
import { dateOn, DAY } from '@sqo/server/clock';
import { storeAnswer } from '@sqo/server/features/explanations/answers';
import { asUser } from '@sqo/server/sync/ownership';
import type { Answer } from '@sqo/server/tutor/provider';
import type { TestServer } from '../../support/server';
import type { TestUser } from '../../support/user';

/** The worked solution of `2x + 3 = ...`, whose root appears only in its last step and its answer. */
export function equationWithRoot(root: number): Answer {
  const checked = { verdict: 'checked', detail: null } as const;
  return {
    readAs: `Solve $2x+3=${2 * root + 3}$`,
    hint: 'Undo the addition first.',
    steps: [`Subtract three. $$2x=${2 * root}$$`, `Halve both sides to get ${root}.`],
    concise: `The root is ${root}.`,
    finalAnswer: `x=${root}`,
    writtenBy: 'algebra',
    model: 'Algebra',
    checks: { steps: [checked, checked], answer: checked },
    working: [],
    caveats: [],
  };
}

/** Saves a question with this answer, and returns its id. */
export async function saveExplained(
  server: TestServer,
  user: TestUser,
  answer: Answer,
  question: Parameters<TestUser['saveQuestion']>[0] = {},
): Promise<string> {
  const { userId } = user;
  const typedText = answer.readAs;
  const id = await user.saveQuestion({ ...question, typedText });
  await asUser(server.db, userId, async (tx) => {
    await storeAnswer(
      { tx, userId },
      { questionId: id, createdAt: dateOn(server.clock) },
      { typedText, correctedText: null, imagePath: null, style: 'hint', notes: [], revision: 0 },
      answer,
    );
    await tx.updateTable('questions').set({ status: 'explained' }).where('id', '=', id).execute();
  });
  return id;
}

/** Moves the clocks of the server and the phones, and starts the apps afresh. */
export async function daysPass(days: number, server: TestServer, ...pages: Page[]): Promise<void> {
  server.clock.advance(days * DAY);
  for (const page of pages) {
    await page.clock.setSystemTime(server.clock.now());
    await page.reload();
  }
}
