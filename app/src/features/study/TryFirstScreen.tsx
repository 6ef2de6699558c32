import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ExerciseScreen } from './ExerciseScreen';
import { Result } from './Result';
import { useExercise } from './useSchedule';

const TITLE = 'Try first';

/** Logs no review: the student comes from the solution, and may have seen any part of it. */
export function TryFirstScreen({ navigation, route }: ScreenProps<'TryFirst'>): ReactElement {
  const exercise = useExercise(route.params.id);
  if (!exercise) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          drawing="gap"
          title="This question has changed"
          message="It was edited or deleted on another phone. Go back to see how it stands."
        />
      </Screen>
    );
  }
  return (
    <ExerciseScreen
      title={TITLE}
      exercise={exercise}
      onward={(go) => (
        <>
          <Result go={go} standing={exercise.standing} />
          <Button label="Done" onPress={() => navigation.goBack()} />
        </>
      )}
    />
  );
}
