import { once } from 'node:events';
import { ExplanationFailure } from '@sqo/server/tutor/failures';
import type { Answer, ExplanationProvider } from '@sqo/server/tutor/provider';

/** What is typed decides how its explanation goes. */
export const TYPED = {
  exact: 'Solve 2x^2 - 7x + 3 = 0',
  wide: 'Expand (a + b)^6 and simplify (x^2 - 9)/(x + 3)',
  prose: 'Why does photosynthesis slow down above 40 °C?',
  failing: 'Exercises 4 to 9',
  endless: 'Prove that sqrt(2) is irrational',
};

const checked = { verdict: 'checked', detail: 'both sides have the same solutions' } as const;
const unchecked = { verdict: 'unchecked', detail: null } as const;

const EXACT: Answer = {
  readAs: 'Solve $2x^2-7x+3=0$',
  hint: 'Look for two numbers with product $2\\cdot3$ and sum $-7$.',
  steps: [
    'Split the middle term.\n\n$$2x^2-6x-x+3=0$$',
    'Factor in pairs.\n\n$$(2x-1)(x-3)=0$$',
    'A product is zero when a factor is.\n\n$$x=\\frac12 \\quad\\text{or}\\quad x=3$$',
  ],
  concise: '$x=\\frac12$ or $x=3$',
  finalAnswer: 'x=\\frac{1}{2}, x=3',
  writtenBy: 'algebra',
  model: 'Algebra',
  checks: { steps: [checked, checked, checked], answer: checked },
  working: [],
  caveats: [],
};

const WIDE: Answer = {
  readAs: 'Expand $(a+b)^6$ and simplify $\\frac{x^2-9}{x+3}$',
  hint: '## Pascal\n\nThe **coefficients** are $\\binom{6}{k}=\\dfrac{6!}{k!\\,(6-k)!}$, for $k$ from $0$ to $6$.',
  steps: [
    '$$(a+b)^6=a^6+6a^5b+15a^4b^2+20a^3b^3+15a^2b^4+6ab^5+b^6$$',
    '$$\\frac{a^6+6a^5b+15a^4b^2+20a^3b^3+15a^2b^4+6ab^5+b^6}{\\sqrt{a^2+2ab+b^2}}$$',
    '| Power | Coefficient | Term | Running total |\n|---|---|---|---|\n| $a^6$ | 1 | first | 1 |\n\n- Cancel $x+3$\n- Keep $x\\ne-3$',
  ],
  concise: 'It is $a^6+6a^5b+15a^4b^2+20a^3b^3+15a^2b^4+6ab^5+b^6$, and $x-3$.',
  finalAnswer: 'x-3',
  writtenBy: 'model',
  model: 'vision-language-8b-instruct-q4_k_m',
  checks: { steps: [checked, unchecked, unchecked], answer: unchecked },
  working: [
    { line: '$\\frac{(x-3)(x+3)}{x+3}$', check: checked },
    { line: '$x+3$', check: { verdict: 'mismatch', detail: 'it differs from the line before' } },
  ],
  caveats: ['notes_not_applied'],
};

const PROSE: Answer = {
  ...WIDE,
  readAs: TYPED.prose,
  hint: 'Think about what heat does to a protein.',
  steps: ['Enzymes drive the reactions.', 'Heat changes their shape.'],
  concise: 'Its enzymes denature.',
  finalAnswer: null,
  checks: { steps: [unchecked, unchecked], answer: unchecked },
  working: [],
  caveats: [],
};

const ANSWERS = { [TYPED.exact]: EXACT, [TYPED.wide]: WIDE, [TYPED.prose]: PROSE };

export const scriptedTutor: ExplanationProvider = {
  async answerAtOnce({ typedText }) {
    if (typedText === TYPED.failing) throw new ExplanationFailure('several_exercises');
    return ANSWERS[typedText ?? ''] ?? null;
  },
  async explain(_request, { onProgress, signal }) {
    await onProgress({ stage: 'solving', readAs: 'Prove that $\\sqrt2$ is irrational' });
    if (!signal.aborted) await once(signal, 'abort');
    throw signal.reason;
  },
};
