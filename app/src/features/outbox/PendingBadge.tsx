import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';
import { useUnsent } from './useUnsent';

/** Marks a record whose latest change the server does not have yet. */
export function PendingBadge({ lane }: { lane: string }): ReactElement | null {
  const entry = useUnsent(lane);
  if (!entry) return null;
  return entry.failure ? (
    <Badge tone="danger" label="Not sent" />
  ) : (
    <Badge icon={CloudUpload} label="Pending" />
  );
}
