import type { Agreement } from '@sqo/domain/answers/compare';
import type { Explanation } from '@sqo/domain/explanations';
import type { ComponentProps, ReactElement } from 'react';
import { Banner } from '../../ui/Banner';

type Wordings = Record<Agreement, ComponentProps<typeof Banner>>;

const AGAINST_EXACT: Wordings = {
  same: { tone: 'good', title: 'Correct' },
  different: { tone: 'warning', title: 'Not yet', message: 'Look over your work and try again.' },
  unknown: {
    title: "The app can't judge this one",
    message: 'Type only the result, or show the answer and mark it yourself.',
  },
};

/** Even where its arithmetic is checked, a model's answer is not known to be right. */
const AGAINST_MODEL: Wordings = {
  ...AGAINST_EXACT,
  same: { tone: 'good', title: "Same as the AI's answer" },
  different: {
    tone: 'warning',
    title: 'Not what the AI got',
    message: 'The AI can be wrong too. Try again, or compare with its answer.',
  },
};

interface VerdictBannerProps {
  verdict: Agreement;
  explanation: Explanation;
}

export function VerdictBanner({ verdict, explanation }: VerdictBannerProps): ReactElement {
  const wordings = explanation.writtenBy === 'algebra' ? AGAINST_EXACT : AGAINST_MODEL;
  return <Banner {...wordings[verdict]} />;
}
