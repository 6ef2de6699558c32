import { Refusal } from '@sqo/domain/refusals';
import { findWord, word, WORD_LENGTH } from '@sqo/domain/words';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useAccount } from '../../session/contexts';
import { ErrorText } from '../../ui/ErrorText';
import { FormField } from '../../ui/FormField';
import { IconButton } from '../../ui/IconButton';
import { useSchemaForm } from '../../ui/useSchemaForm';

const schema = z.object({ word });

export function AddWordForm(): ReactElement {
  const { store, write, newId } = useAccount();
  const form = useSchemaForm(schema, { word: '' }, async (values, { reset }) => {
    const saved = findWord(store.getState().tables.words, values.word);
    if (saved)
      throw new Refusal('conflict', `“${saved.word}” is already in your list.`, { field: 'word' });
    await write({ type: 'word.add', args: { id: newId(), ...values } });
    reset();
  });
  return (
    <>
      <FormField
        control={form.control}
        name="word"
        label="New word"
        placeholder="A term that you type often"
        limit={WORD_LENGTH}
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={form.submit}
        trailing={<IconButton icon={Plus} label="Add word" onPress={form.submit} />}
      />
      <ErrorText message={form.error} />
    </>
  );
}
