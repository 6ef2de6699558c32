import type { Typesetter } from '@sqo/domain/formulas';
import { LRUCache } from 'lru-cache';
import { childProcess } from '../childProcess';
import { MINUTE } from '../clock';
import type { DrawnPage, SizedSection } from './pages/pages';
import type { Jobs } from './worker';

/** MathJax can take a second over one paragraph, so all that needs it runs in a child process. */
export interface Typesetting extends Typesetter {
  /** A calculator's page. The first is 0, and past the last there is none. */
  drawPage(section: SizedSection, index: number): Promise<DrawnPage | undefined>;
  countPages(section: SizedSection): Promise<number>;
  /** Loads MathJax and the fonts, so that the first reader does not wait for them. */
  warm(): Promise<unknown>;
  close(): Promise<void>;
}

const SAMPLE = String.raw`**So** *far* → $x^2=\frac{\sqrt{2}}{3}$`;

export function createTypesetting(): Typesetting {
  const child = childProcess<Jobs>(new URL('worker.ts', import.meta.url));
  /** Keyed by the text itself, so that a new answer can never get an old one's pages. */
  const drawn = new LRUCache<string, DrawnPage>({ max: 500, ttl: 10 * MINUTE });

  const drawPage: Typesetting['drawPage'] = async (...address) => {
    const key = JSON.stringify(address);
    const page = drawn.get(key) ?? (await child.run('drawPage', address, MINUTE));
    drawn.set(key, page);
    return page;
  };

  return {
    drawPage,
    async countPages(section) {
      // A page to a job, so that other readers get their turn in between.
      for (;;) {
        const count = await child.run('addPage', [section], MINUTE);
        if (count) return count;
      }
    },
    typeset: async (formulas) => (formulas.length ? child.run('typeset', [formulas], MINUTE) : []),
    warm: () => drawPage([[SAMPLE], 'M'], 0),
    close: child.close,
  };
}
