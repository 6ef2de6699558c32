import type { User } from '@sqo/domain/accounts';
import { allowanceAt, type Allowance } from '@sqo/domain/allowance';
import { useAccount, useAccountState } from './contexts';
import { useServerTime } from './useServerTime';

/** Undefined until the first sync has brought it. */
export function useUser(): User | undefined {
  const { userId } = useAccount();
  return useAccountState((state) => state.tables.users.get(userId));
}

export function useAllowance(): Allowance | undefined {
  const user = useUser();
  const now = useServerTime();
  return user && allowanceAt(user, now);
}
