import type { Question } from '@sqo/domain/questions';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../../session/contexts';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { counted } from '../../../ui/counted';
import { ErrorText } from '../../../ui/ErrorText';
import { Row } from '../../../ui/Row';
import { toast } from '../../../ui/Toast';
import { useAction } from '../../../ui/useAction';
import { CourseChooser } from '../../courses/CourseChooser';

interface SelectionActionsProps {
  questions: Question[];
  onDone: () => void;
}

export function SelectionActions({ questions, onDone }: SelectionActionsProps): ReactElement {
  const { write } = useAccount();
  const [deleting, setDeleting] = useState(false);
  const none = questions.length === 0;
  const these = counted(questions.length, 'question');

  const move = useAction(async (courseId: string | null) => {
    const moving = questions.filter((question) => question.courseId !== courseId);
    await write(
      ...moving.map(({ id }) => ({ type: 'question.edit', args: { id, courseId } }) as const),
    );
    toast(`Moved ${these}`);
    onDone();
  });

  async function remove(): Promise<void> {
    await write(...questions.map(({ id }) => ({ type: 'question.delete', args: { id } }) as const));
    toast(`Deleted ${these}`);
    onDone();
  }

  return (
    <>
      <ErrorText message={move.error} />
      <Row>
        <Button
          grow
          label="Delete"
          variant="danger"
          icon={Trash}
          disabled={none}
          onPress={() => setDeleting(true)}
        />
        <CourseChooser title={`Move ${these} to`} value={undefined} onChange={move.run}>
          {(open) => (
            <Button
              grow
              label="Move"
              icon={FolderInput}
              busy={move.busy}
              disabled={none}
              onPress={open}
            />
          )}
        </CourseChooser>
      </Row>
      {deleting && (
        <ConfirmDialog
          danger
          title={`Delete ${these}?`}
          message="Photos and answers are deleted too. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
