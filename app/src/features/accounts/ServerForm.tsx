import { health } from '@sqo/domain/endpoints';
import { Refusal } from '@sqo/domain/refusals';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { createApi } from '../../data/api';
import { useClient, usePlatform } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormField } from '../../ui/FormField';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { serverAddress } from './serverAddress';

const schema = z.object({ address: serverAddress });

/** Keeps an address only once a server has answered there, so a typo never gets a password. */
export function ServerForm({ onConnected }: { onConnected?: () => void }): ReactElement {
  const client = useClient();
  const { network } = usePlatform();
  const form = useSchemaForm(
    schema,
    { address: client.store.getState().serverUrl },
    async ({ address }) => {
      await createApi(network, address)
        .call(health, {})
        .catch(() => {
          const message = `No server answers at ${address}. Check the address and your connection.`;
          throw new Refusal('unreachable', message, { field: 'address' });
        });
      await client.setServerUrl(address);
      onConnected?.();
    },
  );
  return (
    <>
      <FormField
        control={form.control}
        name="address"
        label="Server address"
        hint="Your school, or whoever runs the server, can tell you."
        placeholder="study.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <ErrorText message={form.error} />
      <Button label="Connect" busy={form.busy} onPress={form.submit} />
    </>
  );
}
