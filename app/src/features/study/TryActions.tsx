import type { Explanation } from '@sqo/domain/explanations';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useKeyboardOpen } from './useKeyboardOpen';
import type { Try } from './useTry';
import { VerdictBanner } from './VerdictBanner';

interface TryActionsProps {
  go: Try;
  explanation: Explanation;
}

export function TryActions({ go, explanation }: TryActionsProps): ReactElement {
  // Above a small phone's keyboard there is room for the field and one button.
  const typing = useKeyboardOpen();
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
  const checkable = Boolean(explanation.finalAnswer);
  return (
    <>
      {!typing && go.verdict && <VerdictBanner verdict={go.verdict} explanation={explanation} />}
      {!typing && (
        <Row stacks wrap justify={checkable && go.takeHelp ? 'space-between' : 'center'}>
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
      )}
      <Button label={checkable ? 'Check' : 'Compare'} onPress={checkable ? go.check : go.compare} />
    </>
  );
}
