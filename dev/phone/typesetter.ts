import type { Typesetter } from '@sqo/domain/formulas';
import { wrap } from 'comlink';

/** MathJax loads and runs in a worker, as it does in a hidden WebView on a phone. */
export function workerTypesetter(): Typesetter {
  const worker = new Worker(new URL('./typesetterWorker.ts', import.meta.url), { type: 'module' });
  const remote = wrap<Typesetter>(worker);
  return { typeset: (formulas) => remote.typeset(formulas) };
}
