import type { AnswerStyle } from '@sqo/domain/explanations';
import type { ReactElement } from 'react';
import { useAccount } from '../../session/contexts';
import { ErrorText } from '../../ui/ErrorText';
import { Section } from '../../ui/Section';
import { Segmented } from '../../ui/Segmented';
import { useAction } from '../../ui/useAction';
import { STYLE_OPTIONS } from './answerStyles';

const MEANINGS: Record<AnswerStyle, string> = {
  hint: 'Answers open with a nudge, so you can still solve it yourself.',
  steps: 'Answers open with the working, one step at a time.',
  concise: 'Answers open with the result, in a line or two.',
};

export function DefaultStyleSection({ style }: { style: AnswerStyle }): ReactElement {
  const { write } = useAccount();
  const choose = useAction((defaultStyle: AnswerStyle) =>
    write({ type: 'profile.edit', args: { defaultStyle } }),
  );
  return (
    <Section title="Default answer style" note={MEANINGS[style]}>
      <Segmented
        label="Default answer style"
        options={STYLE_OPTIONS}
        value={style}
        onChange={choose.run}
      />
      <ErrorText message={choose.error} />
    </Section>
  );
}
