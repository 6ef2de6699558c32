import type { ReactNode } from 'react';
import { useAccountState } from '../../session/contexts';
import { EmptyState } from '../../ui/EmptyState';
import { Loading } from '../../ui/Loading';

/** Holds back "No questions yet" and its like until this phone knows that it is true. */
export function OnceFetched({ what, children }: { what: string; children: ReactNode }): ReactNode {
  const fetched = useAccountState((state) => state.fetched);
  const online = useAccountState((state) => state.online);
  if (fetched) return children;
  if (online) return <Loading label={`Loading your ${what}…`} />;
  return (
    <EmptyState
      drawing="gap"
      title="Not synced yet"
      message={`Your ${what} appear here once this phone is online.`}
    />
  );
}
