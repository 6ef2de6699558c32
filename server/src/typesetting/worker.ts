import type { Formula, TypesetFormula } from '@sqo/domain/formulas';
import { createTypesetter } from '@sqo/typeset/typesetter';
import { LRUCache } from 'lru-cache';
import workerpool from 'workerpool';
import { MINUTE } from '../clock';
import { layOutPages, type DrawnPage, type Pages, type SizedSection } from './pages/pages';

const typesetter = createTypesetter();
const laidOut = new LRUCache<string, Pages>({ max: 200, ttl: 10 * MINUTE });

function pagesOf(section: SizedSection): Pages {
  const key = JSON.stringify(section);
  let pages = laidOut.get(key);
  if (!pages) laidOut.set(key, (pages = layOutPages(...section)));
  return pages;
}

const jobs = {
  typeset: (formulas: readonly Formula[]): Promise<(TypesetFormula | null)[]> =>
    typesetter.typeset(formulas),
  drawPage: (section: SizedSection, index: number): Promise<DrawnPage | undefined> =>
    pagesOf(section).draw(index),
  addPage: (section: SizedSection): number | undefined => pagesOf(section).addPage(),
};
export type Jobs = typeof jobs;

workerpool.worker(jobs);
