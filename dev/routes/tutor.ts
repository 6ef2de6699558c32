import { ExplanationFailure } from '@sqo/server/tutor/failures';
import type { ExplanationProvider } from '@sqo/server/tutor/provider';
import type { FastifyInstance } from 'fastify';

export interface TutorState {
  /** What writes the explanations, in a sentence or two. */
  description: string;
  failing: boolean;
}

/** Fails every explanation while the switch is on, even one that needs no model. */
export function withFailureSwitch(
  provider: ExplanationProvider,
  state: TutorState,
): ExplanationProvider {
  return {
    answerAtOnce: async (request) => (state.failing ? null : provider.answerAtOnce(request)),
    async explain(request, watcher) {
      if (state.failing) throw new ExplanationFailure('runner_error');
      return provider.explain(request, watcher);
    },
  };
}

export function tutorRoutes(api: FastifyInstance, state: TutorState): void {
  api.get('/tutor', () => state);
  api.post<{ Body?: Partial<TutorState> }>('/tutor', ({ body }) => {
    state.failing = body?.failing === true;
    return state;
  });
}
