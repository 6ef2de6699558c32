import type { Formula, TypesetFormula, Typesetter } from '@sqo/domain/formulas';
import { punctuated, type Span } from '@sqo/domain/reading/blocks';
import { useContext, useEffect, useMemo, useState } from 'react';
import { createFormulaCache, type FormulaCache, keyOf, type Results } from './formulaCache';
import { TypesetterContext } from './TypesetterContext';

/** Undefined while the formula is being typeset, and null if it cannot be. */
export type Typeset = (formula: Formula) => TypesetFormula | null | undefined;

const caches = new WeakMap<Typesetter, FormulaCache>();

function cacheOf(typesetter: Typesetter | null): FormulaCache {
  if (!typesetter) throw new Error('Math needs a TypesetterContext');
  const cache = caches.get(typesetter) ?? createFormulaCache(typesetter);
  caches.set(typesetter, cache);
  return cache;
}

/** Formulas that were shown before are there on the first render. */
export function useFormulas(formulas: readonly Formula[]): Typeset {
  const cache = cacheOf(useContext(TypesetterContext));
  const known = useMemo(() => cache.known(formulas), [cache, formulas]);
  const [loaded, setLoaded] = useState<Results>();

  useEffect(() => {
    const missing = formulas.filter((formula) => !known.has(keyOf(formula)));
    if (!missing.length) return;
    let wanted = true;
    void cache.load(missing).then((results) => wanted && setLoaded(results));
    return () => {
      wanted = false;
    };
  }, [cache, formulas, known]);

  return (formula) => (known.has(keyOf(formula)) ? known : loaded)?.get(keyOf(formula));
}

/** For passages that are about to be shown. */
export function useTypesetAhead(): (passages: (readonly Span[])[]) => void {
  const cache = cacheOf(useContext(TypesetterContext));
  return (passages) => {
    const spans = passages.flatMap((passage) => punctuated(passage));
    const formulas = spans.filter((span) => span.kind === 'math');
    const known = cache.known(formulas);
    const missing = formulas.filter((formula) => !known.has(keyOf(formula)));
    if (missing.length) void cache.load(missing);
  };
}
