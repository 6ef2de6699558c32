import type { Explanation } from '@sqo/domain/explanations';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckBadge } from '../explanations/CheckBadge';
import { NumberedLine } from '../explanations/NumberedLine';
import { Reading } from '../reading/Reading';

interface FirstStepsProps {
  explanation: Explanation;
  count: number;
}

export function FirstSteps({ explanation, count }: FirstStepsProps): ReactElement {
  return (
    <View role="list" aria-label="Steps">
      {explanation.steps.slice(0, count).map((step, at) => (
        <NumberedLine key={at} noun="Step" number={at + 1} tone="info">
          <Reading text={step} />
          <CheckBadge check={explanation.checks.steps[at]} />
        </NumberedLine>
      ))}
    </View>
  );
}
