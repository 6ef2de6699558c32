import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState, type ReactElement } from 'react';
import { useAccountState } from '../../session/contexts';
import { counted } from '../../ui/counted';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

/** Most writes are confirmed sooner than this, and should not make the screen jump. */
const PATIENCE_MS = 2000;

/** Says "Offline" and how much is waiting to sync. Nothing while all is well. */
export function SyncLine(): ReactElement | null {
  const online = useAccountState((state) => state.online);
  const waiting = useAccountState((state) => state.outbox.filter((entry) => !entry.failure).length);
  const slow = useLasting(waiting > 0);
  if (online && !slow) return null;
  const facts = [
    !online && 'Offline',
    waiting > 0 && `${counted(waiting, 'change')} waiting to sync`,
  ];
  return (
    <Row role="status" aria-live="polite">
      <Icon icon={online ? CloudUpload : CloudOff} size={16} />
      <Text variant="caption" color="muted" strong>
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

function useLasting(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(condition), condition ? PATIENCE_MS : 0);
    return () => clearTimeout(timer);
  }, [condition]);
  return condition && lasted;
}
