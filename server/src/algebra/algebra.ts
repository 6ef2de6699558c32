import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import workerpool from 'workerpool';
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
/** Ctrl-C ends the child too, and the pool would wait for ever for it to exit a second time. */
const EXIT_WAIT_MS = 1500;

/** Does the math in a child process, so that it never holds up the server's other requests. */
export function createAlgebra(timeLimitMs = TIME_LIMIT_MS): Algebra {
  const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
  const pool = workerpool.pool(fileURLToPath(new URL('worker.ts', import.meta.url)), {
    maxWorkers: 1,
    workerType: 'process',
    forkOpts: { execArgv: ['--import', tsx] },
  });

  async function run<Name extends keyof Jobs>(
    name: Name,
    args: Parameters<Jobs[Name]>,
    ifTooSlow: ReturnType<Jobs[Name]>,
  ): Promise<ReturnType<Jobs[Name]>> {
    // The clock starts when a job leaves the queue, so `ready` goes first and absorbs any start-up.
    const ready = pool.exec('ready', []);
    const job = pool
      .exec<(...all: unknown[]) => ReturnType<Jobs[Name]>>(name, args)
      .timeout(timeLimitMs);
    try {
      return (await Promise.all([ready, job]))[1];
    } catch (error) {
      if (error instanceof workerpool.Promise.TimeoutError) return ifTooSlow;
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
    close: async () => void (await Promise.allSettled([pool.terminate(true, EXIT_WAIT_MS)])),
  };
}
