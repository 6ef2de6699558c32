import type { DeviceEvent } from '@sqo/domain/devices';
import { useEffect } from 'react';
import type { Notice } from '../../platform';
import { useAccount, usePlatform } from '../../session/contexts';

function noticeOf({ deviceId, change, more }: DeviceEvent, name: string): Notice {
  const [title, news] =
    change === 'pendingRemove'
      ? ['PIN removed', `${name} no longer asks for a PIN.`]
      : ['New PIN is active', `${name} has switched to the new PIN.`];
  return {
    title,
    body: more ? `${news} Your latest change still waits for a sync.` : news,
    target: { kind: 'device', id: deviceId },
  };
}

/** Tells when a calculator has switched over to a PIN change. */
export function usePinNotices(): void {
  const { notifications } = usePlatform();
  const { onEvent, store } = useAccount();
  useEffect(
    () =>
      onEvent((event) => {
        if (event.type !== 'pin_switched') return;
        const device = store.getState().tables.devices.get(event.deviceId);
        void notifications.show(noticeOf(event, device?.name ?? 'The calculator'));
      }),
    [notifications, onEvent, store],
  );
}
