import { unreadIn } from '../../data/chatViews';
import { useAccount, useAccountState } from '../../session/contexts';

/** Of all the account's rooms together. */
export function useUnreadMessages(): number {
  const { userId } = useAccount();
  return useAccountState(({ tables }) =>
    [...tables.rooms.keys()].reduce((sum, id) => sum + unreadIn(tables, id, userId), 0),
  );
}
