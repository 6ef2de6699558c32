import type { PageAddress } from '@sqo/domain/devices';
import { notAllowed, Refusal } from '@sqo/domain/refusals';
import type { Services } from '../../services';
import type { DrawnPage } from '../../typesetting/pages/pages';

export async function answerPage(
  { db, typesetting }: Pick<Services, 'db' | 'typesetting'>,
  userId: string,
  { id: questionId, section, size, page }: PageAddress,
): Promise<DrawnPage & { countPages: () => Promise<number> }> {
  const answer = await db
    .selectFrom('explanations')
    .select(section)
    .where((where) => where.and({ questionId, userId }))
    .executeTakeFirstOrThrow(() => notAllowed());
  const countPages = (): Promise<number> => typesetting.countPages([answer[section], size]);
  const drawn = await typesetting.drawPage([answer[section], size], page - 1);
  if (!drawn) throw new Refusal('not_found', `The last page is ${await countPages()}.`);
  return { ...drawn, countPages };
}
