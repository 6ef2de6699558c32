import { useNow } from '../ui/useNow';
import { useAccountState } from './contexts';

/** The server's time, to a few seconds, whatever this phone's clock says. */
export function useServerTime(): number {
  return useNow() + useAccountState((state) => state.clockOffset);
}
