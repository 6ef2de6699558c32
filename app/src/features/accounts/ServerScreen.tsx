import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { AccountScreenProps } from './routes';
import { ServerForm } from './ServerForm';

export function ServerScreen({ navigation }: AccountScreenProps<'Server'>): ReactElement {
  return (
    <Screen title="Server">
      <Text color="muted">Your account, questions and photos are kept on this server.</Text>
      <ServerForm onConnected={() => navigation.popTo('SignIn')} />
    </Screen>
  );
}
