import { dueOn, inTurn } from '@sqo/domain/schedule';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useMemo, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useAccount, useAccountState } from '../../session/contexts';
import { useServerTime } from '../../session/useServerTime';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet } from '../../ui/MenuSheet';
import { toast } from '../../ui/Toast';
import { useAction } from '../../ui/useAction';
import { ExerciseScreen } from './ExerciseScreen';
import { logReview } from './logReview';
import { Result } from './Result';
import { RoundSummary } from './RoundSummary';
import { useExercise, useSchedule } from './useSchedule';

/** One round of review: all that is due, or the whole of one course. */
export function StudyScreen({ route }: ScreenProps<'Study'>): ReactElement {
  const courseId = route.params?.courseId;
  const account = useAccount();
  const now = useServerTime();
  const schedule = useSchedule(courseId);
  // Fixed at the start, since each review changes the schedule.
  const [round] = useState(() =>
    inTurn(courseId ? schedule : dueOn(schedule, now)).map(({ id }) => id),
  );
  const [position, setPosition] = useState(0);
  const [reviewed, setReviewed] = useState<ReadonlySet<string>>(new Set());
  const [menuOpen, setMenuOpen] = useState(false);

  const ahead = useMemo(() => {
    const living = new Set(schedule.filter(({ retired }) => !retired).map(({ id }) => id));
    return round.slice(position).filter((id) => living.has(id));
  }, [schedule, round, position]);
  const [id = ''] = ahead;
  const exercise = useExercise(id);
  const course = useAccountState((state) =>
    state.tables.courses.get(exercise?.question.courseId ?? ''),
  );
  const retire = useAction(async () => {
    await logReview(account, id, 'retired');
    toast('Question retired');
  });

  if (!exercise) return <RoundSummary courseId={courseId} reviewed={reviewed} />;

  const number = round.indexOf(id) + 1;
  const next = (): void => setPosition(number);
  return (
    <>
      <ExerciseScreen
        key={id}
        exercise={exercise}
        title={`Review ${number} of ${round.length}`}
        subtitle={course?.name}
        toolbar={retire.error && <ErrorText message={retire.error} />}
        actions={
          <IconButton icon={Ellipsis} label="More" color="ink" onPress={() => setMenuOpen(true)} />
        }
        save={async (outcome) => {
          await logReview(account, id, outcome);
          setReviewed((ids) => new Set(ids).add(id));
        }}
        onward={(go) => (
          <>
            <Result go={go} standing={exercise.standing} />
            <Button label={ahead.length > 1 ? 'Next question' : 'Finish'} onPress={next} />
          </>
        )}
      />
      {menuOpen && (
        <MenuSheet
          title="This question"
          onClose={() => setMenuOpen(false)}
          items={[
            { label: 'Skip for now', icon: SkipForward, onPress: next },
            {
              label: 'Retire',
              subtitle: 'It stays saved, and no longer comes up for review.',
              icon: Archive,
              onPress: retire.run,
            },
          ]}
        />
      )}
    </>
  );
}
