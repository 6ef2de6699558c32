export interface OneAtATime {
  run<T>(work: () => Promise<T>): Promise<T>;
  /** Waits for the work in hand. What is behind it is rejected. */
  close(): Promise<void>;
}

export function oneAtATime(): OneAtATime {
  let last: Promise<unknown> = Promise.resolve();
  let closed = false;
  return {
    run(work) {
      const result = last.then(() =>
        closed ? Promise.reject(new Error('Shutting down')) : work(),
      );
      last = result.catch(() => {});
      return result;
    },
    async close() {
      closed = true;
      await last;
    },
  };
}
