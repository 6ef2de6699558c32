import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAccountState, useClient } from '../../session/contexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { counted } from '../../ui/counted';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const client = useClient();
  const navigation = useNavigation();
  const onlyHere = useAccountState((state) => state.outbox.length + state.lacking);
  const dialog = { title: 'Sign out?', onConfirm: () => client.signOut(), onClose };

  function review(): void {
    onClose();
    navigation.navigate('Outbox');
  }

  if (onlyHere === 0) {
    return (
      <ConfirmDialog
        {...dialog}
        message="Your work stays in your account and is removed from this phone."
        confirmLabel="Sign out"
      />
    );
  }
  return (
    <ConfirmDialog {...dialog} danger confirmLabel="Discard and sign out">
      <Banner
        tone="warning"
        title={`${counted(onlyHere, 'change is', 'changes are')} only on this phone`}
        message="Signing out now deletes what has not reached your account."
        actions={<Button label="Review" variant="quiet" onPress={review} />}
      />
    </ConfirmDialog>
  );
}
