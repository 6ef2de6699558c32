import { Smartphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { setOffline, switches } from '../../switches';
import { Panel, Switch, useOutcome } from '../Panel';
import { signInSample } from '../signIn';

const TEXT_SIZES = [
  { scale: 1, label: 'Default' },
  { scale: 1.35, label: 'Large' },
  { scale: 2, label: 'Largest on Android' },
  { scale: 3.571, label: 'Largest on iOS' },
];

export function PhonesPanel(): ReactNode {
  const { offline, secondPhone, textScale } = useStore(switches);
  const [outcome, report] = useOutcome();

  function showSecondPhone(shown: boolean): void {
    switches.setState({ secondPhone: shown });
    if (shown) report(signInSample('b', 'classmate'));
  }

  return (
    <Panel title="Phones" icon={Smartphone} outcome={outcome}>
      <Switch
        label="Offline"
        detail="Cuts the phone off from the server"
        on={offline.a ?? false}
        onChange={(on) => setOffline('a', on)}
      />
      <label className="row">
        Text size
        <select
          value={textScale}
          onChange={({ target }) => switches.setState({ textScale: Number(target.value) })}
        >
          {TEXT_SIZES.map(({ scale, label }) => (
            <option key={scale} value={scale}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <Switch
        label="Second phone"
        detail="Signed in as a classmate, to try rooms"
        on={secondPhone}
        onChange={showSecondPhone}
      />
      {secondPhone && (
        <Switch
          label="Second phone offline"
          detail="Cuts off only the second phone"
          on={offline.b ?? false}
          onChange={(on) => setOffline('b', on)}
        />
      )}
    </Panel>
  );
}
