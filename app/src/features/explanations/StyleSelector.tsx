import type { AnswerStyle } from '@sqo/domain/explanations';
import type { ReactElement } from 'react';
import { Section } from '../../ui/Section';
import { Segmented } from '../../ui/Segmented';
import { STYLE_OPTIONS } from '../profile/answerStyles';

const PROMISES: Record<AnswerStyle, string> = {
  hint: 'Begin with a nudge that keeps the answer hidden.',
  steps: 'Begin with the working, one step at a time.',
  concise: 'Begin with the answer, in a line or two.',
};

interface StyleSelectorProps {
  value: AnswerStyle;
  onChange: (style: AnswerStyle) => void;
}

export function StyleSelector(props: StyleSelectorProps): ReactElement {
  return (
    <Section title="Answer style" note={`${PROMISES[props.value]} The other two come with it.`}>
      <Segmented label="Answer style" options={STYLE_OPTIONS} {...props} />
    </Section>
  );
}
