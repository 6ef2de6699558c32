import { EventEmitter, once } from 'node:events';
import type { Check } from '@sqo/domain/explanations';
import { ExplanationFailure } from '@sqo/server/tutor/failures';
import type { Answer, ExplanationProvider, ExplanationRequest } from '@sqo/server/tutor/provider';

export interface FakeProvider extends ExplanationProvider {
  /** Every request that reached it, oldest first. */
  readonly requests: ExplanationRequest[];
  /** While true, every explanation fails as it would with a broken runner. */
  failing: boolean;
  /** Keeps explanations at the "solving" stage until the returned function is called. */
  hold(): () => void;
}

const NOTICE = '**This is a sample, not about this question.**';
const UNCHECKED: Check = { verdict: 'unchecked', detail: null };

const STEPS = [
  `${NOTICE}\n\n## Factor the left side\n\nFind two numbers with product $6$ and sum $-5$.\n\n$$x^2-5x+6=(x-2)(x-3)$$`,
  'A product is **zero** only when one of its factors is.\n\n$$x-2=0 \\quad\\text{or}\\quad x-3=0$$',
  'The **quadratic formula** gives the same two values.\n\n$$x=\\frac{5\\pm\\sqrt{25-24}}{2}$$',
];

function sampleAnswer({ correctedText, typedText }: ExplanationRequest): Answer {
  return {
    readAs: correctedText ?? typedText ?? '',
    hint: `${NOTICE}\n\n## Look for factors\n\nCan you write $x^2-5x+6$ as a **product** of two brackets?`,
    steps: STEPS,
    concise: `${NOTICE}\n\n## Result\n\n$x^2-5x+6=0$ has **two solutions**: $x=2$ and $x=3$.`,
    finalAnswer: 'x=2, x=3',
    writtenBy: 'sample',
    model: 'Sample',
    checks: { steps: STEPS.map(() => UNCHECKED), answer: UNCHECKED },
    working: [],
    caveats: [],
  };
}

/** Gives the same canned explanation to every question. */
export function createFakeProvider(): FakeProvider {
  let gate: EventEmitter | null = null;
  const fake: FakeProvider = {
    requests: [],
    failing: false,
    hold() {
      const held = (gate ??= new EventEmitter().setMaxListeners(0));
      return () => {
        if (gate === held) gate = null;
        held.emit('open');
      };
    },
    answerAtOnce: () => Promise.resolve(null),
    async explain(request, watcher) {
      fake.requests.push(request);
      await watcher.onProgress({ stage: 'solving', readAs: null });
      if (gate) await once(gate, 'open', { signal: watcher.signal });
      if (fake.failing) throw new ExplanationFailure('runner_error');
      return sampleAnswer(request);
    },
  };
  return fake;
}
