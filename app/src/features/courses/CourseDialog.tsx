import {
  COURSE_NAME_LENGTH,
  courseColor,
  courseName,
  type Course,
  type CourseColor,
} from '@sqo/domain/courses';
import { Refusal } from '@sqo/domain/refusals';
import { wordKey } from '@sqo/domain/words';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useAccount } from '../../session/contexts';
import { FormDialog } from '../../ui/FormDialog';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { SuggestingFormField } from '../words/SuggestingFormField';
import { ColorPicker } from './ColorPicker';
import { useCourses } from './useCourses';

const schema = z.object({ name: courseName });

interface CourseDialogProps {
  /** The course to rename or recolour. Without one, the dialog creates a course. */
  course?: Course;
  onCreated?: (id: string) => void;
  onClose: () => void;
}

export function CourseDialog({ course, onCreated, onClose }: CourseDialogProps): ReactElement {
  const { write, newId } = useAccount();
  const others = useCourses().filter(({ id }) => id !== course?.id);
  const [color, setColor] = useState(course?.color ?? leastUsedColor(others));

  const form = useSchemaForm(schema, { name: course?.name ?? '' }, async ({ name }) => {
    if (name !== course?.name && others.some((other) => wordKey(other.name) === wordKey(name))) {
      throw new Refusal('conflict', 'You already have a course with this name.', { field: 'name' });
    }
    if (course) {
      await write({ type: 'course.edit', args: { id: course.id, name, color } });
    } else {
      const id = newId();
      await write({ type: 'course.create', args: { id, name, color, createdAt: Date.now() } });
      onCreated?.(id);
    }
    onClose();
  });

  return (
    <FormDialog
      title={course ? 'Edit course' : 'New course'}
      form={form}
      submitLabel={course ? 'Save' : 'Create'}
      onClose={onClose}
    >
      <SuggestingFormField
        control={form.control}
        name="name"
        label="Course name"
        limit={COURSE_NAME_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <ColorPicker value={color} onChange={setColor} />
    </FormDialog>
  );
}

function leastUsedColor(courses: Course[]): CourseColor {
  const uses = (color: CourseColor): number =>
    courses.filter((course) => course.color === color).length;
  return courseColor.options.reduce((best, color) => (uses(color) < uses(best) ? color : best));
}
