import type { Outcome } from '@sqo/domain/study';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { ScrollViewInstance } from 'react-native';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { ErrorText } from '../../ui/ErrorText';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Concise } from '../explanations/Concise';
import { StepList } from '../explanations/StepList';
import { QuestionPhoto } from '../questions/QuestionPhoto';
import { Wording } from '../questions/Wording';
import { TryActions } from './TryActions';
import { Trying } from './Trying';
import type { Exercise } from './useSchedule';
import { useTry, type Try } from './useTry';
import { VerdictBanner } from './VerdictBanner';

interface ExerciseScreenProps {
  exercise: Exercise;
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  toolbar?: ReactNode;
  save?: (outcome: Outcome) => Promise<void>;
  /** The footer once the question is finished. */
  onward: (go: Try) => ReactNode;
}

/** A question with its solution hidden, to answer with as little help as possible. */
export function ExerciseScreen({
  exercise: { question, explanation },
  save,
  onward,
  ...header
}: ExerciseScreenProps): ReactElement {
  const go = useTry(explanation, save);
  const [stepsOpen, setStepsOpen] = useState(false);
  const wording = explanation.readAs || question.typedText;
  const trying = go.stage === 'trying';

  // Under a long question, help and the answer would appear out of sight.
  const scroller = useRef<ScrollViewInstance>(null);
  const workTop = useRef(0);
  const scrollToWork = useCallback((offset: number) => {
    scroller.current?.scrollTo({ y: workTop.current + offset });
  }, []);
  useEffect(() => {
    if (!trying) scrollToWork(0);
  }, [trying, scrollToWork]);

  const footer = (
    <>
      <ErrorText message={go.error} />
      {go.stage === 'finished' ? onward(go) : <TryActions go={go} explanation={explanation} />}
    </>
  );

  return (
    <Screen {...header} scrollRef={scroller} footer={footer}>
      {question.imagePath ? <QuestionPhoto imagePath={question.imagePath} small /> : null}
      {wording ? <Wording title="Question" text={wording} /> : null}
      <Stack gap="lg" onLayout={({ nativeEvent }) => (workTop.current = nativeEvent.layout.y)}>
        <Divider />
        {trying ? (
          <Trying explanation={explanation} go={go} onNewHelp={scrollToWork} />
        ) : (
          <>
            {go.verdict === 'same' && <VerdictBanner verdict="same" explanation={explanation} />}
            {go.typed.trim() ? <Wording title="Your answer" text={go.typed.trim()} /> : null}
            <Concise explanation={explanation} />
            {stepsOpen ? (
              <StepList explanation={explanation} shown={explanation.steps.length} />
            ) : (
              <Button label="Show the steps" variant="quiet" onPress={() => setStepsOpen(true)} />
            )}
          </>
        )}
      </Stack>
    </Screen>
  );
}
