import { useNavigation } from '@react-navigation/native';
import { withCommas } from '@sqo/domain/fields';
import { dueOn } from '@sqo/domain/schedule';
import type { ReactElement } from 'react';
import { useServerTime } from '../../session/useServerTime';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { ProgressBar, ProgressChart } from './ProgressChart';
import { RetiredButton } from './RetiredButton';
import { useSchedule } from './useSchedule';

/** A course's chart and the way to review all of it. Draws nothing until a question is explained. */
export function CourseProgress({ courseId }: { courseId: string }): ReactElement | null {
  const navigation = useNavigation();
  const schedule = useSchedule(courseId);
  const due = dueOn(schedule, useServerTime()).length;
  const inReview = schedule.filter(({ retired }) => !retired);
  const begun = inReview.some(({ latest }) => latest);
  if (schedule.length === 0) return null;
  return (
    <Section title={begun ? 'Progress' : 'Review'}>
      {inReview.length > 0 && (
        <Stack>
          {begun && <ProgressChart standings={inReview} />}
          <Button
            label="Review this course"
            detail={due > 0 ? `${withCommas(due)} due` : undefined}
            variant="secondary"
            onPress={() => navigation.navigate('Study', { courseId })}
          />
        </Stack>
      )}
      <RetiredButton courseId={courseId} />
    </Section>
  );
}

/** The bar alone, for a course's row. Draws nothing until a question is reviewed. */
export function CourseBar({ courseId }: { courseId: string }): ReactElement | null {
  const inReview = useSchedule(courseId).filter(({ retired }) => !retired);
  return inReview.some(({ latest }) => latest) ? <ProgressBar standings={inReview} /> : null;
}
