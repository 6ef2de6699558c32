import { ArrowUpFromLine, BatteryLow, BatteryMedium, Lock, Wifi, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFlash, useRam } from './memory';

const SOFT_KEYS = 4;

interface SoftKey {
  label: string;
  onPress: () => void;
  /** Given where one of the keys stays chosen. */
  chosen?: boolean;
}

interface DisplayProps {
  title: string;
  /** Below the screen, while there is no notice. */
  caption?: string;
  softKeys?: SoftKey[];
  children?: ReactNode;
}

/** The 320×240 screen between its two lines of signs, and the keys whose meaning it sets. */
export function Display({ title, caption, softKeys = [], children }: DisplayProps): ReactNode {
  const { readings, offline, claim, queue } = useFlash();
  const notice = useRam((ram) => ram.notice);
  const waiting = queue.filter(({ kind }) => kind !== 'word').length;
  return (
    <>
      <div className="glass">
        <div className="signs">
          <h2>{title}</h2>
          {waiting > 0 && (
            <span>
              <ArrowUpFromLine /> {waiting} unsent
            </span>
          )}
          {claim?.pinRequired && <Lock role="img" aria-label="Explain needs the PIN" />}
          {offline ? <WifiOff role="img" aria-label="Offline" /> : <Wifi />}
          <span>
            {readings.batteryPct > 20 ? <BatteryMedium /> : <BatteryLow />} {readings.batteryPct}%
          </span>
        </div>
        <div className="lcd">{children}</div>
        <output>{notice ?? caption}</output>
      </div>
      <div className="soft-keys">
        {Array.from({ length: SOFT_KEYS }, (_, place) => {
          const key = softKeys[place - SOFT_KEYS + softKeys.length];
          return key ? (
            <button
              key={place}
              type="button"
              className="key soft"
              aria-pressed={key.chosen}
              onClick={key.onPress}
            >
              {key.label}
            </button>
          ) : (
            <span key={place} className="key soft" />
          );
        })}
      </div>
    </>
  );
}
