import { NOTE_LENGTH, noteText, type Note } from '@sqo/domain/courses';
import type { Write } from '@sqo/domain/sync';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/routes';
import { useAccount } from '../../session/contexts';
import { useDraftForm } from '../../session/useDraftForm';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ErrorText } from '../../ui/ErrorText';
import { IconButton } from '../../ui/IconButton';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { SuggestingFormField } from '../words/SuggestingFormField';
import { useCourse } from './useCourses';

const schema = z.object({
  text: noteText,
  useForExplanations: z.boolean(),
  /** As it was when typing began: the server tells by it whether another phone changed the note. */
  baseText: z.string(),
});

export function NoteScreen({ navigation, route }: ScreenProps<'Note'>): ReactElement {
  const { courseId, id } = route.params;
  const { store, write, newId } = useAccount();
  const course = useCourse(courseId);
  const [original] = useState(() => (id ? store.getState().tables.notes.get(id) : undefined));
  const [deleting, setDeleting] = useState(false);

  const { text = '', useForExplanations = true } = original ?? {};
  const form = useDraftForm(
    `note:${id ?? courseId}`,
    schema,
    { text, useForExplanations, baseText: text },
    async ({ baseText, ...values }) => {
      const updatedAt = Date.now() + store.getState().clockOffset;
      const note = { id: original?.id ?? newId(), courseId, updatedAt, ...values };
      await write(...writesToSave(note, original && { ...original, text: baseText }));
      navigation.goBack();
    },
  );

  return (
    <Screen
      title={original ? 'Edit note' : 'New note'}
      subtitle={course?.name}
      actions={
        original && (
          <IconButton
            icon={Trash}
            label="Delete note"
            color="danger"
            onPress={() => setDeleting(true)}
          />
        )
      }
      footer={
        <>
          <ErrorText message={form.error} />
          <Button label="Save" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <SuggestingFormField
        control={form.control}
        name="text"
        label="Note"
        placeholder="A method, a notation or a rule that your class uses"
        multiline
        lines={[6, 12]}
        limit={NOTE_LENGTH}
        autoFocus={!original}
      />
      <Controller
        control={form.control}
        name="useForExplanations"
        render={({ field }) => (
          <SwitchRow
            label="Use for explanations"
            hint="Goes along when you ask for an explanation in this course."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <LeaveGuard when={form.unsaved && !deleting} />
      {deleting && original && (
        <ConfirmDialog
          danger
          title="Delete this note?"
          message="This cannot be undone."
          confirmLabel="Delete"
          onConfirm={async () => {
            await write({ type: 'note.delete', args: { id: original.id } });
            navigation.goBack();
          }}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}

function writesToSave(note: Note, original: Note | undefined): Write[] {
  if (!original) return [{ type: 'note.create', args: note }];
  const writes: Write[] = [];
  if (note.useForExplanations !== original.useForExplanations)
    writes.push({ type: 'note.use', args: note });
  if (note.text !== original.text)
    writes.push({ type: 'note.edit', args: { ...note, baseText: original.text } });
  return writes;
}
