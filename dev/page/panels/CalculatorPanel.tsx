import { Calculator } from 'lucide-react';
import type { ReactNode } from 'react';
import { replaceCalculator } from '../../calculator/firmware';
import { useFlash } from '../../calculator/memory';
import { Panel, Switch } from '../Panel';

const SENSORS = [
  { name: 'batteryPct', label: 'Battery', unit: '%', min: 0, max: 100 },
  { name: 'wifiRssi', label: 'Wi-Fi', unit: ' dBm', min: -95, max: -30 },
  { name: 'temperatureC', label: 'Temperature', unit: ' °C', min: -10, max: 60, step: 0.5 },
] as const;

export function CalculatorPanel(): ReactNode {
  const { readings, offline } = useFlash();
  return (
    <Panel title="Calculator" icon={Calculator}>
      {SENSORS.map(({ name, label, unit, ...range }) => (
        <label key={name} className="slider">
          {label}
          <input
            {...range}
            type="range"
            aria-label={label}
            value={readings[name]}
            onChange={({ target }) =>
              useFlash.setState({ readings: { ...readings, [name]: target.valueAsNumber } })
            }
          />
          <span>{readings[name] + unit}</span>
        </label>
      ))}
      <Switch
        label="Calculator offline"
        detail="It keeps captures and messages until it is back"
        on={offline}
        onChange={(on) => useFlash.setState({ offline: on })}
      />
      <button type="button" className="button" onClick={replaceCalculator}>
        Swap for a new calculator
      </button>
    </Panel>
  );
}
