import { fromKysely, PgBoss, type Queue, type SendOptions, type WorkOptions } from 'pg-boss';
import type { Db } from './connection';

/** A kind of background work. `Data` holds ids only, since finished jobs stay for a while. */
export interface JobQueue<Data extends object> extends Queue {
  readonly data?: Data;
}

export interface Jobs {
  /** Pass the transaction that causes the work, so that both commit or neither does. */
  enqueue<Data extends object>(
    tx: Db,
    queue: JobQueue<Data>,
    data: Data,
    options?: SendOptions,
  ): Promise<void>;
  /** Creates the queue if it is new, and works it in this process. A job may run more than once. */
  work<Data extends object>(
    queue: JobQueue<Data>,
    handler: (data: Data, signal: AbortSignal) => Promise<void>,
    options?: WorkOptions,
  ): Promise<void>;
  /** Runs `task` on a cron schedule, in one of the processes. */
  repeat(name: string, cron: string, task: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

const QUEUE_DEFAULTS = {
  notify: true,
  heartbeatSeconds: 10,
  retryLimit: 12,
  retryDelay: 2,
  retryBackoff: true,
  deleteAfterSeconds: 3600,
};

export async function startJobs(url: string, onError: (error: unknown) => void): Promise<Jobs> {
  const boss = new PgBoss({ connectionString: url, max: 3, useListenNotify: true });
  boss.on('error', onError);
  await boss.start();

  const work: Jobs['work'] = async ({ name, ...queue }, handler, options = {}) => {
    await boss.createQueue(name, { ...QUEUE_DEFAULTS, ...queue });
    await boss.work<Parameters<typeof handler>[0]>(name, options, async (batch) => {
      try {
        for (const job of batch) await handler(job.data, job.signal);
      } catch (error) {
        onError(error);
        throw error;
      }
    });
  };

  return {
    work,
    async enqueue(tx, queue, data, options) {
      await boss.send(queue.name, data, { ...options, db: fromKysely(tx.withoutPlugins()) });
    },
    async repeat(name, cron, task) {
      await work({ name, retryLimit: 0 }, task);
      await boss.schedule(name, cron);
    },
    stop: () => boss.stop({ timeout: 10_000 }),
  };
}
