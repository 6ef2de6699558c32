import type { Typesetter } from '@sqo/domain/formulas';
import { wrap } from 'comlink';

/** MathJax loads and runs in a worker, as it does in a hidden WebView on a phone. */
export function workerTypesetter(): Typesetter {
  const worker = new Worker(new URL('./typesetterWorker.ts', import.meta.url), { type: 'module' });
  const remote = wrap<Typesetter>(worker);
  // A worker that fails to load would otherwise leave every call waiting.
  const failed = new Promise((noticed) => (worker.onerror = noticed));
  return {
    typeset: (formulas) =>
      Promise.race([
        remote.typeset(formulas),
        failed.then(() => Promise.reject(new Error('The typesetter did not load'))),
      ]),
  };
}
