import type { PageAddress, TextSize } from '@sqo/domain/devices';
import { notAllowed, Refusal } from '@sqo/domain/refusals';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../clock';
import type { Db } from '../../db/connection';
import type { DrawnPage, Pages } from './pages/pages';

/** Keyed by the text itself, so that a new answer can never get an old one's pages. */
const laidOut = new LRUCache<string, Pages>({ max: 200, ttl: 10 * MINUTE });

async function pagesOf(section: string | string[], size: TextSize): Promise<Pages> {
  // MathJax and the canvas take a second to load, which a process that draws nothing is spared.
  const { layOutPages } = await import('./pages/pages');
  const key = JSON.stringify([size, section]);
  let pages = laidOut.get(key);
  if (!pages) laidOut.set(key, (pages = layOutPages(section, size)));
  return pages;
}

/** Loads the typesetter and every font, so that the first reader does not wait for them. */
export async function warmPages(): Promise<void> {
  const pages = await pagesOf([String.raw`**So** *far* → $x^2=\frac{\sqrt{2}}{3}$`], 'M');
  await pages.draw(0);
}

export async function answerPage(
  db: Db,
  userId: string,
  { id: questionId, section, size, page }: PageAddress,
): Promise<DrawnPage & { pages: Pages }> {
  const answer = await db
    .selectFrom('explanations')
    .select(section)
    .where((where) => where.and({ questionId, userId }))
    .executeTakeFirstOrThrow(() => notAllowed());
  const pages = await pagesOf(answer[section], size);
  const drawn = await pages.draw(page - 1);
  if (!drawn) throw new Refusal('not_found', `The last page is ${await pages.count()}.`);
  return { ...drawn, pages };
}
