import { useState, type ReactElement } from 'react';
import { useAccount, useAccountState } from '../../session/contexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { counted } from '../../ui/counted';
import { useAction } from '../../ui/useAction';

/** Offers to resend what a server restored from a backup lacks. Nothing if it lacks nothing. */
export function RestoredBanner(): ReactElement | null {
  const { resendLacking, forgetLacking } = useAccount();
  const lacking = useAccountState((state) => state.lacking);
  const resend = useAction(resendLacking);
  const [discarding, setDiscarding] = useState(false);
  if (lacking === 0) return null;
  const changes = counted(lacking, 'change');
  return (
    <>
      <Banner
        tone="warning"
        title="The server was restored from a backup"
        message={resend.error ?? `It is missing ${changes} that this phone still has.`}
        actions={
          <>
            <Button label="Resend" variant="quiet" busy={resend.busy} onPress={resend.run} />
            <Button label="Discard" variant="quiet" onPress={() => setDiscarding(true)} />
          </>
        }
      />
      {discarding && (
        <ConfirmDialog
          danger
          title={`Discard ${changes}?`}
          message="Your account stays as it was in the backup. This cannot be undone."
          confirmLabel="Discard"
          onConfirm={forgetLacking}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}
