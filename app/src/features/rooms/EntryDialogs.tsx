import { useNavigation } from '@react-navigation/native';
import { displayName } from '@sqo/domain/accounts';
import {
  ROOM_CODE_LENGTH,
  ROOM_NAME_LENGTH,
  roomCode,
  roomEndpoints,
  roomName,
} from '@sqo/domain/rooms';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { useAccount, useAccountState } from '../../session/contexts';
import { useUser } from '../../session/useUser';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';
import type { InputProps } from '../../ui/Input';
import { leadsTo, useSchemaForm } from '../../ui/useSchemaForm';
import { SuggestingFormField } from '../words/SuggestingFormField';

interface Closing {
  onClose: () => void;
}

export function JoinDialog({ onClose }: Closing): ReactElement {
  const { api } = useAccount();
  return (
    <EntryDialog
      title="Join with code"
      message={`Ask somebody in the room for its ${ROOM_CODE_LENGTH}-character code.`}
      submitLabel="Join"
      name="code"
      schema={roomCode}
      enter={(code) => api.call(roomEndpoints.join, { body: { code } })}
      field={(wiring) => <FormField {...wiring} label="Room code" code />}
      onClose={onClose}
    />
  );
}

export function CreateDialog({ onClose }: Closing): ReactElement {
  const { api, newId } = useAccount();
  const [id] = useState(newId);
  return (
    <EntryDialog
      title="Create room"
      message="You get a code to share with the people you want in it."
      submitLabel="Create"
      name="name"
      schema={roomName}
      enter={(name) => api.call(roomEndpoints.create, { body: { id, name } })}
      field={(wiring) => (
        <SuggestingFormField {...wiring} label="Room name" limit={ROOM_NAME_LENGTH} />
      )}
      onClose={onClose}
    />
  );
}

interface Wiring extends Pick<
  InputProps,
  'autoFocus' | 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'
> {
  control: Control<Record<string, string>>;
  name: string;
}

interface EntryDialogProps extends Closing {
  title: string;
  message: string;
  submitLabel: string;
  /** The one field of the request, by its name there. */
  name: string;
  schema: z.ZodString;
  field: (wiring: Wiring) => ReactNode;
  enter: (value: string) => Promise<{ id: string }>;
}

/** Leads into a room. The first time, it also asks what the user is called there. */
function EntryDialog({ name, schema, field, enter, ...dialog }: EntryDialogProps): ReactElement {
  const account = useAccount();
  const navigation = useNavigation();
  const online = useAccountState((state) => state.online);
  const knownAs = useUser()?.displayName;
  const [asksName] = useState(!knownAs);
  const fields: Record<string, z.ZodString> = { [name]: schema, ...(asksName && { displayName }) };
  const form = useSchemaForm(z.object(fields), { [name]: '', displayName: '' }, async (values) => {
    if (asksName && values.displayName !== knownAs) {
      await account.write({ type: 'profile.edit', args: { displayName: values.displayName } });
    }
    // The name has to be on the server before the others see who has come.
    if (asksName) await account.sync.now();
    const { id } = await enter(values[name] ?? '');
    await account.sync.now();
    dialog.onClose();
    navigation.navigate('Room', { id });
  });
  const wiring = { control: form.control, onSubmitEditing: form.submit };
  return (
    <FormDialog {...dialog} form={form} disabled={!online && 'Offline'}>
      {field({ ...wiring, name, autoFocus: true, ...(asksName && leadsTo(form, 'displayName')) })}
      {asksName && (
        <FormField
          {...wiring}
          name="displayName"
          label="Display name"
          hint="The others see this name, never your e-mail address."
          autoCapitalize="words"
          autoComplete="name"
        />
      )}
    </FormDialog>
  );
}
