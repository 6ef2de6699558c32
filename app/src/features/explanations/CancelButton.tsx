import { explanationEndpoints } from '@sqo/domain/explanations';
import type { ReactElement } from 'react';
import { useAccount, useAccountState } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { useAction } from '../../ui/useAction';

export function CancelButton({ questionId }: { questionId: string }): ReactElement {
  const { api, sync } = useAccount();
  const online = useAccountState((state) => state.online);
  const cancel = useAction(async () => {
    await api.call(explanationEndpoints.cancel, { params: { id: questionId } });
    await sync.now();
  });
  return (
    <>
      <ErrorText message={cancel.error} />
      <Button
        label="Cancel"
        variant="secondary"
        busy={cancel.busy}
        disabled={!online && 'Offline'}
        onPress={cancel.run}
      />
    </>
  );
}
