import { useNavigation } from '@react-navigation/native';
import { dueOn, inTurn, type Standing } from '@sqo/domain/schedule';
import type { ReactElement } from 'react';
import { useServerTime } from '../../session/useServerTime';
import { Button } from '../../ui/Button';
import { counted } from '../../ui/counted';
import { EmptyState } from '../../ui/EmptyState';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { nextReview } from './labels';
import { ProgressChart } from './ProgressChart';
import { RetiredButton } from './RetiredButton';
import { useSchedule } from './useSchedule';

interface RoundSummaryProps {
  courseId: string | undefined;
  reviewed: ReadonlySet<string>;
}

function outlook(schedule: Standing[], now: number): string {
  const due = dueOn(schedule, now).length;
  if (due > 0) return `${counted(due, 'question')} still due.`;
  const [soonest] = inTurn(schedule);
  return soonest
    ? `${nextReview(soonest, now)}.`
    : 'A question comes up for review on the day after it is explained.';
}

export function RoundSummary({ courseId, reviewed }: RoundSummaryProps): ReactElement {
  const navigation = useNavigation();
  const now = useServerTime();
  const schedule = useSchedule(courseId);
  const results = schedule.filter(({ id }) => reviewed.has(id));
  const any = results.length > 0;
  return (
    <Screen title="Review" footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <EmptyState
        drawing={any ? 'tick' : 'pencil'}
        title={any ? `${counted(results.length, 'question')} reviewed` : 'No more in this round'}
        message={outlook(schedule, now)}
      />
      {any && (
        <Panel>
          <ProgressChart standings={results} />
        </Panel>
      )}
      <RetiredButton courseId={courseId} />
    </Screen>
  );
}
