import { EventEmitter, on } from 'node:events';
import { ExplanationFailure, type FailureReason } from '@sqo/server/tutor/failures';
import type {
  Answer,
  ExplanationProvider,
  ExplanationRequest,
  Progress,
} from '@sqo/server/tutor/provider';
import { test as base } from '../support/fixtures';

export const RECOGNISED = 'Solve 2x + 3 = 1l';

const PLAIN_ANSWER: Answer = {
  readAs: 'A question',
  hint: 'A hint',
  steps: ['A step'],
  concise: 'An answer',
  finalAnswer: null,
  writtenBy: 'model',
  model: 'test-model',
  checks: { steps: [], answer: { verdict: 'unchecked', detail: null } },
  working: [],
  caveats: [],
};

/** One explanation in progress, which the test moves along. */
export interface Turn {
  request: ExplanationRequest;
  reach(progress: Progress): Promise<void>;
  answer(answer?: Partial<Answer>): void;
  fail(reason: FailureReason): void;
}

function createPuppet(): ExplanationProvider & { next(): Promise<Turn> } {
  const events = new EventEmitter();
  const turns = on(events, 'turn');
  return {
    next: async () => (await turns.next()).value[0],
    answerAtOnce: async () => null,
    explain: (request, watcher) =>
      new Promise((resolve, reject) => {
        watcher.signal.addEventListener('abort', () => reject(watcher.signal.reason));
        events.emit('turn', {
          request,
          reach: (progress) => watcher.onProgress(progress),
          answer: (answer) => resolve({ ...PLAIN_ANSWER, ...answer }),
          fail: (reason) => reject(new ExplanationFailure(reason)),
        } satisfies Turn);
      }),
  };
}

/** Tests on a server of their own, whose one model slot is played by `ai`. */
export const test = base.extend<{ ai: ReturnType<typeof createPuppet> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
  ai: ({}, use) => use(createPuppet()),
  serverOptions: ({ ai }, use) =>
    use({
      provider: ai,
      recogniser: { read: async () => RECOGNISED },
    }),
});
