import { randomUUID } from 'node:crypto';
import { link, mkdir, writeFile } from 'node:fs/promises';
import { courseColor } from '@sqo/domain/courses';
import { thumbnailPath } from '@sqo/domain/photos';
import { questionImagePath } from '@sqo/domain/questions';
import { storeAnswer } from '@sqo/server/features/explanations/answers';
import type { Services } from '@sqo/server/services';
import { asUser } from '@sqo/server/sync/ownership';
import type { Answer } from '@sqo/server/tutor/provider';
import { createDice, type Dice } from './dice';
import { photographedPage } from './pictures';

const COURSES = ['Algebra', 'Geometry', 'Chemistry', 'Physics', 'Biology', 'Français'];
const VOCABULARY =
  `a the of and how many what is find train tank garden triangle circle mole acid speed
  mass force cell enzyme price interest ratio angle volume area leaves fills costs grows travels each
  hour minute metres litres twice after before between derivative dérivée équation probability total
  remaining average solution concentration perimeter rectangle velocity momentum 函数 顶点`.split(
    /\s+/,
  );

function sentence(dice: Dice, words: number): string {
  const text = Array.from({ length: words }, () =>
    dice.below(8) ? dice.pick(VOCABULARY) : dice.below(500),
  ).join(' ');
  return `${text[0]!.toUpperCase()}${text.slice(1)}.`;
}

function answerTo(readAs: string, dice: Dice): Answer {
  const root = dice.below(90) + 2;
  const steps = [2, 3, 4, 5].map(
    (n) => `${sentence(dice, 14)}\n\n\\[\\frac{${n}x^2}{x} = \\sqrt{${(n * root) ** 2}}\\]`,
  );
  const unchecked = { verdict: 'unchecked', detail: null } as const;
  return {
    readAs,
    steps,
    hint: `${sentence(dice, 14)} \\(x^2\\)`,
    concise: `${sentence(dice, 10)} \\(x = ${root}\\)`,
    finalAnswer: `x=${root}`,
    writtenBy: 'model',
    model: 'Filler',
    checks: { steps: steps.map(() => unchecked), answer: unchecked },
    working: [],
    caveats: [],
  };
}

/** Every photo is a link to one page, so that thousands take no room. */
async function linkPhotos(
  { media, intake }: Services,
  userId: string,
  paths: string[],
): Promise<void> {
  const { jpeg, thumbnail } = await intake.take(
    await photographedPage(sentence(createDice(0), 35)),
  );
  await mkdir(media.locate(`/q/${userId}`), { recursive: true });
  for (const [bytes, files] of [
    [jpeg, paths],
    [thumbnail, paths.map(thumbnailPath)],
  ] as const) {
    const [first, ...rest] = files.map((path) => media.locate(path));
    if (first) await writeFile(first, bytes);
    for (const file of rest) await link(first!, file);
  }
}

/**
 * Fills an account, straight in the database, with made-up questions in six courses. Three in four
 * are photos with 35 recognised words, and every second one has an answer. Returns their ids, newest first.
 */
export async function fillAccount(
  services: Services,
  userId: string,
  count: number,
): Promise<string[]> {
  const dice = createDice(count);
  const courses = COURSES.map((name, index) => ({
    id: randomUUID(),
    userId,
    name,
    color: courseColor.options[index]!,
    createdAt: new Date(),
  }));
  const questions = Array.from({ length: count }, (_, index) => {
    const id = randomUUID();
    const createdAt = new Date(services.clock.now() - index * 1_000_000);
    const isTyped = dice.below(4) === 0;
    return {
      ...{ id, userId, createdAt, updatedAt: createdAt },
      courseId: dice.pick(courses).id,
      imagePath: isTyped ? null : questionImagePath(userId, id),
      typedText: isTyped ? `Solve x^2 - ${dice.below(90)}x + ${dice.below(900)} = 0` : null,
      recognisedText: isTyped ? null : sentence(dice, 35),
      status: index % 2 ? ('saved' as const) : ('explained' as const),
    };
  });
  await linkPhotos(
    services,
    userId,
    questions.flatMap(({ imagePath }) => imagePath ?? []),
  );
  await asUser(services.db, userId, async (tx) => {
    await tx.insertInto('courses').values(courses).execute();
    for (const question of questions.toReversed()) {
      const { id: questionId, createdAt, typedText, recognisedText, status } = question;
      await tx.insertInto('questions').values(question).execute();
      if (status !== 'explained') continue;
      const inputs = {
        ...question,
        correctedText: null,
        style: 'steps' as const,
        notes: [],
        revision: 0,
      };
      await storeAnswer(
        { tx, userId },
        { questionId, createdAt },
        inputs,
        answerTo((typedText ?? recognisedText)!, dice),
      );
    }
  });
  return questions.map(({ id }) => id);
}
