import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Concise } from './Concise';
import { StepList, type StepListProps } from './StepList';

interface StepsProps extends StepListProps {
  onShow: (count: number) => void;
}

/** The steps revealed so far, and after the last of them the answer. */
export function Steps({ explanation, shown, onShow }: StepsProps): ReactElement {
  const { steps } = explanation;
  return (
    <View>
      <StepList explanation={explanation} shown={shown} />
      {shown < steps.length ? (
        <Row stacks>
          <Button
            label="Next step"
            repeats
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
