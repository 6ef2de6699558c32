import type { Explanation } from '@sqo/domain/explanations';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Reading } from '../reading/Reading';
import { CheckBadge } from './CheckBadge';
import { Concise } from './Concise';
import { NumberedLine } from './NumberedLine';

interface StepsProps {
  explanation: Explanation;
  shown: number;
  onShow: (count: number) => void;
}

/** The steps revealed so far, and after the last of them the answer. */
export function Steps({ explanation, shown, onShow }: StepsProps): ReactElement {
  const { steps, checks } = explanation;
  return (
    <View>
      <View role="list" aria-label="Steps">
        {steps.slice(0, shown).map((step, at) => (
          <NumberedLine key={at} noun="Step" number={at + 1} tone="info">
            <Reading text={step} />
            <CheckBadge check={checks.steps[at]} />
          </NumberedLine>
        ))}
      </View>
      {shown < steps.length ? (
        <Row stacks>
          <Button
            label="Next step"
            detail={`${shown + 1} of ${steps.length}`}
            variant="secondary"
            grow
            onPress={() => onShow(shown + 1)}
          />
          <Button label="Show all" variant="quiet" onPress={() => onShow(steps.length)} />
        </Row>
      ) : (
        <Concise explanation={explanation} />
      )}
    </View>
  );
}
