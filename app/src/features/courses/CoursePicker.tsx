import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Swatch } from '../../ui/Swatch';
import { CourseChooser, type CourseChoice } from './CourseChooser';
import { NO_COURSE, useCourse } from './useCourses';

/** A question's course as a chip, which opens the choice of another. */
export function CoursePicker(choice: CourseChoice): ReactElement {
  const course = useCourse(choice.value ?? null);
  const name = course?.name ?? NO_COURSE;
  return (
    <CourseChooser title="Course" {...choice}>
      {(open) => (
        <Row>
          <Chip
            kind="menu"
            label={name}
            spoken={`Course: ${name}`}
            leading={<Swatch color={course?.color} />}
            onPress={open}
          />
        </Row>
      )}
    </CourseChooser>
  );
}
