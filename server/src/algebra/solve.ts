import { decline, Declined } from './declined';
import { isFinished } from './finished';
import { prove } from './proof';
import { understand } from './understanding/understand';
import { work } from './work';
import { writeUp, type WorkedSolution } from './writeUp';

export type Outcome = { solution: WorkedSolution } | { solution: null; reason: string };

export function solve(question: string): Outcome {
  try {
    const task = understand(question);
    const working = work(task);
    if (!isFinished(task, working)) decline('no rule finishes it');
    prove(task, working);
    return { solution: writeUp(task, working) };
  } catch (error) {
    if (error instanceof Declined) return { solution: null, reason: error.message };
    throw error;
  }
}
