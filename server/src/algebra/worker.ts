import workerpool from 'workerpool';
import { hintSpoils } from './check/hint';
import { checkSolution } from './check/solution';
import { solve } from './solve';
import type { WorkedSolution } from './writeUp';

const jobs = {
  ready: (): void => {},
  solve(question: string): WorkedSolution | null {
    try {
      return solve(question).solution;
    } catch (error) {
      // A fault in a rule must not cost the student an answer that the model can still give.
      console.error(error);
      return null;
    }
  },
  checkSolution,
  hintSpoils,
};
export type Jobs = typeof jobs;

// The engine builds its tables on first use, which should not count against a question's time.
solve('x^2-5x+6=0');
workerpool.worker(jobs);
