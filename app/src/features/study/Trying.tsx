import type { Explanation } from '@sqo/domain/explanations';
import { TRY_LENGTH } from '@sqo/domain/study';
import { useRef, type ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { Panel } from '../../ui/Panel';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { StepList } from '../explanations/StepList';
import { MathField } from '../questions/editor/MathField';
import { Reading } from '../reading/Reading';
import { SuggestingFormField } from '../words/SuggestingFormField';
import type { Try } from './useTry';

interface TryingProps {
  explanation: Explanation;
  go: Try;
  /** Tells how far below the start of the help its newest piece has appeared. */
  onNewHelp: (offset: number) => void;
}

/** The help taken so far, and the field for the student's answer. */
export function Trying({ explanation, go, onNewHelp }: TryingProps): ReactElement {
  const { control, help } = go;
  const laidOut = useRef({ help: 0, height: 0 });
  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (help > laidOut.current.help) onNewHelp(laidOut.current.height);
    laidOut.current = { help, height: nativeEvent.layout.height };
  }

  const field = { control, name: 'answer', label: 'Your answer', limit: TRY_LENGTH } as const;
  return (
    <>
      {help > 0 && (
        <Stack gap="lg" onLayout={onLayout}>
          <Panel>
            <Text variant="label" color="muted">
              Hint
            </Text>
            <Reading text={explanation.hint} />
          </Panel>
          {help > 1 && <StepList explanation={explanation} shown={help - 1} />}
        </Stack>
      )}
      {explanation.finalAnswer ? (
        <MathField
          {...field}
          compact
          autoFocus={false}
          returnKeyType="done"
          onSubmitEditing={go.check}
        />
      ) : (
        <SuggestingFormField
          {...field}
          multiline
          lines={[3, 8]}
          hint="Answer here or on paper. Then compare and mark it yourself."
        />
      )}
      <LeaveGuard when={go.typed.trim() !== '' && !go.verdict} />
    </>
  );
}
