import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import type { Try } from './useTry';

interface TryActionsProps {
  go: Try;
  /** Whether the answer is a value that code can compare with. */
  checkable: boolean;
}

export function TryActions({ go, checkable }: TryActionsProps): ReactElement {
  if (go.stage === 'comparing') {
    return (
      <>
        <Text variant="label" center>
          Did you solve it?
        </Text>
        <Row stacks>
          <Button grow label="Not solved" variant="secondary" onPress={() => go.mark(false)} />
          <Button grow label="I solved it" onPress={() => go.mark(true)} />
        </Row>
      </>
    );
  }
  return (
    <>
      <Row stacks justify={checkable && go.takeHelp ? 'space-between' : 'center'}>
        {go.takeHelp && (
          <Button
            label={go.help === 0 ? 'Show hint' : 'Show a step'}
            variant="quiet"
            icon={Lightbulb}
            onPress={go.takeHelp}
          />
        )}
        {checkable && <Button label="Show answer" variant="quiet" onPress={go.compare} />}
      </Row>
      {checkable ? (
        <Button label="Check" onPress={go.check} />
      ) : (
        <Button label="Compare" onPress={go.compare} />
      )}
    </>
  );
}
