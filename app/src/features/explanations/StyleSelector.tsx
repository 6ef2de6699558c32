import type { AnswerStyle } from '@sqo/domain/explanations';
import type { ReactElement } from 'react';
import { Section } from '../../ui/Section';
import { Segmented } from '../../ui/Segmented';

const OPTIONS: readonly { value: AnswerStyle; label: string }[] = [
  { value: 'hint', label: 'Hint' },
  { value: 'steps', label: 'Steps' },
  { value: 'concise', label: 'Concise' },
];

const PROMISES: Record<AnswerStyle, string> = {
  hint: 'A nudge first. The steps and answer wait for your tap.',
  steps: 'The working first, one step at a time.',
  concise: 'The answer first. The steps are a tap away.',
};

interface StyleSelectorProps {
  title: string;
  value: AnswerStyle;
  onChange: (style: AnswerStyle) => void;
}

export function StyleSelector({ title, ...choice }: StyleSelectorProps): ReactElement {
  return (
    <Section title={title} note={PROMISES[choice.value]}>
      <Segmented label={title} options={OPTIONS} {...choice} />
    </Section>
  );
}
