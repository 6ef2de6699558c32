import { useState, type ReactElement } from 'react';
import { describeEntry, type OutboxEntry } from '../../data/outbox';
import { useAccount } from '../../session/contexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useAction } from '../../ui/useAction';
import { useUnsent } from './useUnsent';

/** The failed write of one lane, which is mostly a record's id. Nothing if it has none. */
export function FailedWrite({ lane }: { lane: string }): ReactElement | null {
  const entry = useUnsent(lane);
  return entry ? <FailureBanner entry={entry} /> : null;
}

/** Why a write failed, with Retry and Discard. Nothing while it only waits. */
export function FailureBanner({ entry }: { entry: OutboxEntry }): ReactElement | null {
  const account = useAccount();
  const retry = useAction(() => account.retry(entry.id));
  const [discarding, setDiscarding] = useState(false);
  if (!entry.failure) return null;
  return (
    <>
      <Banner
        tone="danger"
        title={entry.failure}
        message={retry.error ?? 'It is kept on this phone.'}
        actions={
          <>
            <Button label="Retry" variant="quiet" busy={retry.busy} onPress={retry.run} />
            <Button label="Discard" variant="quiet" onPress={() => setDiscarding(true)} />
          </>
        }
      />
      {discarding && (
        <ConfirmDialog
          danger
          title="Discard this change?"
          message={`“${describeEntry(entry).title}” is only on this phone, and cannot be brought back.`}
          confirmLabel="Discard"
          onConfirm={() => account.discard(entry.id)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}
