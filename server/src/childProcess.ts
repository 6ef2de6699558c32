import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import workerpool from 'workerpool';

type AnyJobs = Record<string, (...args: never[]) => unknown>;

export interface ChildProcess<Jobs extends AnyJobs> {
  /** One job at a time. Its clock starts when it leaves the queue, and running out ends the process. */
  run<Name extends keyof Jobs & string>(
    name: Name,
    args: Parameters<Jobs[Name]>,
    timeLimitMs: number,
  ): Promise<Awaited<ReturnType<Jobs[Name]>>>;
  close: () => Promise<void>;
}

export const { TimeoutError } = workerpool.Promise;

const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
/** Ctrl-C ends the child too, and the pool would wait for ever for it to exit a second time. */
const EXIT_WAIT_MS = 300;

/** For work that would hold up other requests. It starts with the first job, and again if it ends. */
export function childProcess<Jobs extends AnyJobs>(
  script: URL,
  { silent = false } = {},
): ChildProcess<Jobs> {
  const pool = workerpool.pool(fileURLToPath(script), {
    maxWorkers: 1,
    workerType: 'process',
    forkOpts: { execArgv: ['--import', TSX], serialization: 'advanced' },
    emitStdStreams: silent,
  });
  return {
    run: async (name, args, timeLimitMs) =>
      pool.exec<(...all: unknown[]) => never>(name, args).timeout(timeLimitMs),
    close: async () => void (await Promise.allSettled([pool.terminate(true, EXIT_WAIT_MS)])),
  };
}
