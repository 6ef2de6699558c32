import type { Explanation } from '@sqo/domain/explanations';
import { TRY_LENGTH } from '@sqo/domain/study';
import type { ReactElement } from 'react';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { StepList } from '../explanations/StepList';
import { MathField } from '../questions/editor/MathField';
import { Reading } from '../reading/Reading';
import type { Try } from './useTry';

interface TryingProps {
  explanation: Explanation;
  go: Try;
}

/** The help taken so far, and the field for the student's answer. */
export function Trying({ explanation, go }: TryingProps): ReactElement {
  const field = {
    control: go.control,
    name: 'answer',
    label: 'Your answer',
    limit: TRY_LENGTH,
    autoFocus: false,
    compact: true,
  } as const;
  return (
    <>
      {go.help > 0 && (
        <Panel>
          <Text variant="label" color="muted">
            Hint
          </Text>
          <Reading text={explanation.hint} />
        </Panel>
      )}
      {go.help > 1 && <StepList explanation={explanation} shown={go.help - 1} />}
      {explanation.finalAnswer ? (
        <MathField {...field} returnKeyType="done" onSubmitEditing={go.check} />
      ) : (
        <MathField
          {...field}
          multiline
          lines={[3, 8]}
          hint="Answer here or on paper. Then compare and mark it yourself."
        />
      )}
    </>
  );
}
