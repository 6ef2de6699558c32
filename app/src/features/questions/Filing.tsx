import type { Question } from '@sqo/domain/questions';
import type { ReactElement } from 'react';
import { useAccount } from '../../session/contexts';
import { ErrorText } from '../../ui/ErrorText';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { useTextScale } from '../../ui/textScale';
import { useAction } from '../../ui/useAction';
import { CoursePicker } from '../courses/CoursePicker';
import { useCourse } from '../courses/useCourses';
import { StatusBadge } from './StatusBadge';

/** With this much room it stands beside a small photo, and otherwise below. */
const LEAST_WIDTH = 160;
/** The longest course name whose chip fits in that room. */
const SHORT_NAME = 12;

/** A question's course, which a tap changes, beside its status. */
export function Filing({ question }: { question: Question }): ReactElement {
  const { write } = useAccount();
  const move = useAction(async (courseId: string | null) => {
    if (courseId === question.courseId) return;
    await write({ type: 'question.edit', args: { id: question.id, courseId } });
  });
  const scale = useTextScale();
  const nameLength = useCourse(question.courseId)?.name.length ?? 0;
  const flexBasis = nameLength > SHORT_NAME ? '100%' : LEAST_WIDTH * scale;
  return (
    <Stack grow style={{ flexBasis }}>
      <Row justify="space-between" wrap>
        <CoursePicker value={question.courseId} onChange={move.run} />
        <StatusBadge question={question} />
      </Row>
      <ErrorText message={move.error} />
    </Stack>
  );
}
