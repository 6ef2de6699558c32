import { explanationEndpoints } from '@sqo/domain/explanations';
import { dateOn, HOUR } from '../../clock';
import type { Feature } from '../../feature';
import type { Services } from '../../services';
import { asUser } from '../../sync/ownership';
import type { ExplanationProvider } from '../../tutor/provider';
import { createExplain, type Explain } from './explain';
import { openAttempts } from './queue';
import { ownQuestion } from './reserve';
import { cancelAttempt } from './settle';
import { attemptFeed, explanationFeed } from './tables';
import { workQueue } from './worker';

/** Those that no question shows, and that count towards no allowance or cap any longer. */
async function forgetOldAttempts({ db, clock }: Services): Promise<void> {
  await db
    .deleteFrom('attempts')
    .where('questionId', 'is', null)
    .where('periodEnd', '<', dateOn(clock))
    .where('settledAt', '<', dateOn(clock, -HOUR))
    .execute();
}

export function explanations(
  services: Services,
  provider: ExplanationProvider,
): Feature & { explain: Explain } {
  const { db, jobs } = services;
  const stopping = new AbortController();
  const stopped = new AbortController();
  const explain = createExplain(services, provider, stopped.signal);
  const countOpen = async (waiting: boolean): Promise<number> =>
    (await openAttempts(db)).filter(({ stage }) => (stage === 'queued') === waiting).length;
  let working: Promise<void> | undefined;

  return {
    explain,
    routes(router) {
      router.add(explanationEndpoints.explain, ({ userId, params, body }) =>
        explain(userId, params.id, body.style),
      );
      router.add(explanationEndpoints.cancel, ({ userId, params }) =>
        asUser(db, userId, async (tx) => {
          await ownQuestion({ tx, userId }, params.id);
          await cancelAttempt(services, { tx, userId }, params.id);
          return {};
        }),
      );
    },
    feeds: { explanations: explanationFeed, attempts: attemptFeed },
    metrics: [
      {
        name: 'explanations_waiting',
        help: 'Explanations waiting for a model slot, in all processes',
        read: () => countOpen(true),
      },
      {
        name: 'explanations_running',
        help: 'Model slots in use, in all processes',
        read: () => countOpen(false),
      },
    ],
    async start() {
      await jobs.repeat('forget-old-attempts', '43 3 * * *', () => forgetOldAttempts(services));
      working = workQueue(services, provider, stopping.signal);
    },
    async stop() {
      stopping.abort();
      await working;
      stopped.abort();
    },
  };
}
