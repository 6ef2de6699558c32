import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';
import { useUnsent } from './useUnsent';

/** Marks a record whose latest change is still on its way. */
export function PendingBadge({ lane }: { lane: string }): ReactElement | null {
  const entry = useUnsent(lane);
  return entry && !entry.failure ? <Badge icon={CloudUpload} label="Pending" /> : null;
}
