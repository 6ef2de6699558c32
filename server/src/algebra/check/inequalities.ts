import { gapOf, lettersIn, parseCondition, type Condition } from '@sqo/domain/answers/conditions';
import { asQuotient } from '../verify/polynomials';
import { compareConditions } from '../verify/solutions';
import type { Finding } from './findings';
import { formulasIn } from './mentions';
import { shown } from './sides';
import { isDenied } from './wording';

const MAX_INEQUALITIES = 6;

function isInequality(condition: Condition): boolean {
  return condition.flat().every(({ sign }) => sign !== '=' && sign !== '≠');
}

/** Holds a step's inequalities against the one that the question asks to solve. */
export function findingsOfInequalities(step: string, asked: Condition, math: string): Finding[] {
  const [letter, ...otherLetters] = lettersIn(asked);
  const [relation, ...otherRelations] = asked.flat();
  if (!letter || !relation || otherLetters.length > 0 || !isInequality(asked)) return [];
  // Any other inequality may be split into cases, none of which has all of its solutions.
  const [above, below] = asQuotient(gapOf(relation), letter, {}) ?? [];
  const isLinear = otherRelations.length === 0 && above?.length === 2 && below?.length === 1;
  return formulasIn(step)
    .flatMap(([tex = '']) => tex.split(/\\\\|\\(?:Rightarrow|Leftrightarrow|implies|iff)/))
    .slice(0, MAX_INEQUALITIES)
    .flatMap((line): Finding[] => {
      const stated = parseCondition(line);
      if (!stated || !isInequality(stated) || lettersIn(stated).join() !== letter) return [];
      const change = compareConditions(asked, stated, {});
      if (change === 'same') return [{ kind: 'consequence' }];
      const isWhole =
        isLinear || (asked.length === 1 && otherRelations.length === 1 && stated[0]?.length === 2);
      const isExcused =
        !isWhole || change === 'unknown' || /\.\d\d/.test(line) || isDenied('', step);
      const detail = `${shown(line)} does not follow from ${shown(math)}`;
      return [isExcused ? { kind: 'doubtful' } : { kind: 'wrong', detail }];
    });
}
