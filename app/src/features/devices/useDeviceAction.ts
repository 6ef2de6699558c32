import type { Api } from '../../data/api';
import { useAccount, useAccountState } from '../../session/contexts';

interface DeviceAction {
  /** Calls the server, and resolves once the result is on screen. */
  call: Api['call'];
  disabled: 'Offline' | false;
}

/** Nothing that is done to a calculator is queued, so a PIN never rests on the phone. */
export function useDeviceAction(): DeviceAction {
  const { api, sync } = useAccount();
  return {
    disabled: useAccountState((state) => !state.online && 'Offline'),
    async call(endpoint, input) {
      const reply = await api.call(endpoint, input);
      // The action has succeeded, even if its result has to come with a later sync.
      await sync.now().catch(() => {});
      return reply;
    },
  };
}
