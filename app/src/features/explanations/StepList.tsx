import type { Explanation } from '@sqo/domain/explanations';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Reading } from '../reading/Reading';
import { CheckBadge } from './CheckBadge';
import { NumberedLine } from './NumberedLine';

export interface StepListProps {
  explanation: Explanation;
  /** How many steps are revealed. */
  shown: number;
}

export function StepList({ explanation: { steps, checks }, shown }: StepListProps): ReactElement {
  return (
    <View role="list" aria-label="Steps">
      {steps.slice(0, shown).map((step, at) => (
        <NumberedLine key={at} noun="Step" number={at + 1} tone="info">
          <Reading text={step} />
          <CheckBadge check={checks.steps[at]} after={checks.steps[at - 1]} />
        </NumberedLine>
      ))}
    </View>
  );
}
