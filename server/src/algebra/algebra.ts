import { childProcess, TimeoutError } from '../childProcess';
import { UNCHECKED } from './check/findings';
import type { Hinted } from './check/hint';
import type { Solution, SolutionChecks } from './check/solution';
import type { Jobs } from './worker';
import type { WorkedSolution } from './writeUp';

export type { WorkedSolution };

export interface Algebra {
  /** A verified solution, or null if the question is declined. */
  solve(question: string): Promise<WorkedSolution | null>;
  /** Past the time limit, everything is unchecked. */
  checkSolution(solution: Solution): Promise<SolutionChecks>;
  /** Past the time limit, the hint counts as spoiling. */
  hintSpoils(hinted: Hinted): Promise<boolean>;
  /** Starts the child process ahead of the first question. */
  warm(): Promise<void>;
  close(): Promise<void>;
}

/** A last resort. Limits on size keep real work hundreds of times below it, on a busy machine too. */
const TIME_LIMIT_MS = 10_000;
const START_LIMIT_MS = 120_000;

/** Does the math in a child process, so that it never holds up the server's other requests. */
export function createAlgebra(timeLimitMs = TIME_LIMIT_MS): Algebra {
  const child = childProcess<Jobs>(new URL('worker.ts', import.meta.url));

  async function run<Name extends keyof Jobs>(
    name: Name,
    args: Parameters<Jobs[Name]>,
    ifTooSlow: ReturnType<Jobs[Name]>,
  ): Promise<ReturnType<Jobs[Name]>> {
    // The clock starts when a job leaves the queue, so `ready` goes first and absorbs any start-up.
    const ready = child.run('ready', [], START_LIMIT_MS);
    const job = child.run(name, args, timeLimitMs);
    try {
      return (await Promise.all([ready, job]))[1];
    } catch (error) {
      if (error instanceof TimeoutError) return ifTooSlow;
      throw error;
    }
  }

  return {
    solve: (question) => run('solve', [question], null),
    checkSolution: (solution) =>
      run('checkSolution', [solution], {
        steps: solution.steps.map(() => UNCHECKED),
        answer: UNCHECKED,
      }),
    hintSpoils: (hinted) => run('hintSpoils', [hinted], true),
    warm: () => run('ready', [], undefined),
    close: child.close,
  };
}
