import type { Services } from '../../services';
import { lockUser } from '../../sync/ownership';
import { ExplanationFailure } from '../../tutor/failures';
import type { ExplanationProvider, Watcher } from '../../tutor/provider';
import { createAlarm } from './alarm';
import { askProvider } from './asking';
import { openAttempts, QUEUE_CHANGED, type AttemptKey } from './queue';
import { settle, type Outcome } from './settle';
import {
  keepSlot,
  LEASE_MS,
  publishPositions,
  publishProgress,
  takeSlot,
  type Started,
} from './slots';

const ROUND_MS = 1000;

interface Run {
  controller: AbortController;
  deadline: number;
  ended: Promise<unknown>;
}

/**
 * This process's share of the queue's work, until `stopping`. Each round starts from the table,
 * so lost news or a dead process costs only time.
 */
export async function workQueue(
  services: Services,
  provider: ExplanationProvider,
  stopping: AbortSignal,
): Promise<void> {
  const { db, bus, clock, settings, log } = services;
  const timeoutMs = settings.MODEL_TIMEOUT_SECONDS * 1000;
  const runs = new Map<number, Run>();
  const alarm = createAlarm();
  const report = (error: unknown): void =>
    log.error({ err: error }, 'the explanation queue failed');

  function end({ id, userId }: AttemptKey, outcome: Outcome): Promise<void> {
    return db.transaction().execute(async (tx) => {
      if (await lockUser(tx, userId)) await settle(services, { tx, userId }, id, outcome);
    });
  }

  function start(attempt: Started): void {
    const controller = new AbortController();
    const { signal } = controller;
    const watcher: Watcher = {
      signal,
      onProgress: (progress) => publishProgress(db, attempt, progress).catch(report),
    };
    const ended = askProvider(services, attempt.inputs, (request) =>
      provider.explain(request, watcher).catch((error: unknown) => {
        signal.throwIfAborted();
        throw error;
      }),
    )
      .then((outcome) => end(attempt, outcome))
      .catch(report)
      .finally(() => runs.delete(attempt.id));
    runs.set(attempt.id, { controller, ended, deadline: clock.now() + timeoutMs });
  }

  async function round(): Promise<void> {
    const now = clock.now();
    for (const [id, { controller, deadline }] of runs) {
      if (now >= deadline) controller.abort(new ExplanationFailure('timeout'));
      if (now < deadline + LEASE_MS) await keepSlot(services, id);
    }
    const open = await openAttempts(db);
    for (const [id, { controller }] of runs) {
      if (!open.some((attempt) => attempt.id === id))
        controller.abort(new ExplanationFailure('cancelled'));
    }
    for (const overdue of open.filter(({ dueAt }) => dueAt.getTime() <= now)) {
      await end(
        overdue,
        new ExplanationFailure(overdue.stage === 'queued' ? 'busy' : 'interrupted'),
      );
    }
    if (!open.some(({ stage }) => stage === 'queued')) return;
    for (let next; !stopping.aborted && (next = await takeSlot(services));) start(next);
    await publishPositions(db);
  }

  bus.on(QUEUE_CHANGED, alarm.ring);
  stopping.addEventListener('abort', alarm.ring);
  while (!stopping.aborted) {
    await round().catch(report);
    const untilDeadlines = [...runs.values()]
      .filter(({ controller }) => !controller.signal.aborted)
      .map(({ deadline }) => Math.max(1, deadline - clock.now()));
    await alarm.sleep(Math.min(ROUND_MS, ...untilDeadlines));
  }
  for (const { controller } of runs.values())
    controller.abort(new ExplanationFailure('interrupted'));
  await Promise.all([...runs.values()].map(({ ended }) => ended));
}
