const SLICE_MS = 5;

let queue: Promise<void> = Promise.resolve();

/**
 * Repeats `step` until it returns false, with pauses for touches and frames. Jobs run in the order
 * asked for, so one that uses a table comes after the job that parses it.
 */
export function inSlices(step: () => boolean): Promise<void> {
  const turn = queue.then(async () => {
    for (;;) {
      await new Promise<void>((resume) => setTimeout(resume, 0));
      for (const end = Date.now() + SLICE_MS; Date.now() < end;) if (!step()) return;
    }
  });
  queue = turn.catch(() => {});
  return turn;
}

/** Resolves after the jobs asked for so far. */
export function slicesDone(): Promise<void> {
  return queue;
}
