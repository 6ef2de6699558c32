import type { Device } from '@sqo/domain/devices';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { Rows } from '../../ui/Rows';
import { Section } from '../../ui/Section';
import { PinDialog, type PinAction } from './PinDialog';
import { PinStatus, type OldPin } from './PinStatus';
import { useDeviceAction } from './useDeviceAction';

export function PinSection({ device }: { device: Device }): ReactElement {
  const { disabled } = useDeviceAction();
  const [open, setOpen] = useState<PinAction>();
  // Leaving the page forgets the digits, so that nobody can come and read them later.
  const [oldPin, setOldPin] = useState<OldPin>();
  const wantsNone = device.pinState === 'none' || device.pinState === 'pendingRemove';
  const actions: PinAction[] = wantsNone ? ['Set PIN'] : ['Change PIN', 'Remove PIN'];
  return (
    <Section title="AI access PIN">
      <PinStatus device={device} oldPin={oldPin} />
      <Rows>
        {actions.map((action) => (
          <ListRow
            key={action}
            title={action}
            icon={action === 'Remove PIN' ? LockOpen : Lock}
            kind="button"
            disabled={disabled}
            onPress={() => setOpen(action)}
          />
        ))}
      </Rows>
      {open && (
        <PinDialog
          device={device}
          action={open}
          onSaved={setOldPin}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Section>
  );
}
