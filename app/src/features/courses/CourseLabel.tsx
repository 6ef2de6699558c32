import type { ReactElement } from 'react';
import { Row } from '../../ui/Row';
import { shortened } from '../../ui/shortened';
import { Swatch } from '../../ui/Swatch';
import { Text } from '../../ui/Text';
import { NO_COURSE, useCourse } from './useCourses';

const NAME_LENGTH = 22;

/** A row's course in small print, followed by a `detail` such as its date. */
export function CourseLabel({ id, detail }: { id: string | null; detail: string }): ReactElement {
  const course = useCourse(id);
  return (
    <Row>
      <Swatch color={course?.color} size={10} />
      <Text variant="caption" color="muted">
        {`${shortened(course?.name ?? NO_COURSE, NAME_LENGTH)} · ${detail}`}
      </Text>
    </Row>
  );
}
