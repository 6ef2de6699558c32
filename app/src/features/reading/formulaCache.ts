import type { Formula, TypesetFormula, Typesetter } from '@sqo/domain/formulas';
import { LRUCache } from 'lru-cache';

/** Characters of SVG: about a thousand formulas. */
const CACHE_SIZE = 8_000_000;

/** By `keyOf`. Null is a formula that could not be typeset. */
export type Results = ReadonlyMap<string, TypesetFormula | null>;

export interface FormulaCache {
  /** Those of the formulas that are typeset already. */
  known(formulas: readonly Formula[]): Results;
  /** Typesets them, in one batch with all that is asked for in the same tick. Never rejects. */
  load(formulas: readonly Formula[]): Promise<Results>;
}

export function keyOf({ tex, display }: Formula): string {
  return `${display ? 'display' : 'inline'} ${tex}`;
}

export function createFormulaCache(typesetter: Typesetter): FormulaCache {
  const cache = new LRUCache<string, { result: TypesetFormula | null }>({
    maxSize: CACHE_SIZE,
    sizeCalculation: ({ result }, key) =>
      (result?.pieces ?? []).reduce((size, piece) => size + piece.svg.length, key.length),
  });
  const waiting = new Map<string, Formula>();
  let batch: Promise<Results> | undefined;

  async function typesetWaiting(): Promise<Results> {
    const formulas = [...waiting.values()];
    waiting.clear();
    batch = undefined;
    // A failure of the typesetter is not remembered, so the next showing tries again.
    const results = await typesetter.typeset(formulas).catch(() => []);
    return new Map(
      formulas.map((formula, index) => {
        const result = results[index];
        if (result !== undefined) cache.set(keyOf(formula), { result });
        return [keyOf(formula), result ?? null];
      }),
    );
  }

  return {
    known: (formulas) =>
      new Map(
        formulas.map(keyOf).flatMap((key) => {
          const entry = cache.get(key);
          return entry ? [[key, entry.result]] : [];
        }),
      ),
    load(formulas) {
      for (const { tex, display } of formulas)
        waiting.set(keyOf({ tex, display }), { tex, display });
      return (batch ??= Promise.resolve().then(typesetWaiting));
    },
  };
}
