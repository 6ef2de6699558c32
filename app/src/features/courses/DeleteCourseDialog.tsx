import type { Course } from '@sqo/domain/courses';
import type { Question } from '@sqo/domain/questions';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../session/contexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { counted } from '../../ui/counted';
import { ListRow } from '../../ui/ListRow';
import { Rows } from '../../ui/Rows';
import { NO_COURSE } from './useCourses';

interface DeleteCourseDialogProps {
  course: Course;
  questions: Question[];
  noteCount: number;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteCourseDialog({
  course,
  questions,
  noteCount,
  onDeleted,
  onClose,
}: DeleteCourseDialogProps): ReactElement {
  const { write } = useAccount();
  const [withQuestions, setWithQuestions] = useState(false);
  const itsQuestions = counted(questions.length, 'question');

  async function remove(): Promise<void> {
    const going = withQuestions ? questions : [];
    await write(...going.map(({ id }) => ({ type: 'question.delete', args: { id } }) as const), {
      type: 'course.delete',
      args: { id: course.id },
    });
    onDeleted();
  }

  return (
    <ConfirmDialog
      danger
      title={`Delete “${course.name}”?`}
      message={
        noteCount > 0
          ? `This also deletes ${counted(noteCount, 'note')}, and cannot be undone.`
          : 'This cannot be undone.'
      }
      confirmLabel="Delete course"
      onConfirm={remove}
      onClose={onClose}
    >
      {questions.length > 0 && (
        <Rows>
          <ListRow
            kind="radio"
            title={`Move ${itsQuestions} to “${NO_COURSE}”`}
            selected={!withQuestions}
            onPress={() => setWithQuestions(false)}
          />
          <ListRow
            kind="radio"
            danger
            title={`Delete ${itsQuestions} too`}
            selected={withQuestions}
            onPress={() => setWithQuestions(true)}
          />
        </Rows>
      )}
    </ConfirmDialog>
  );
}
