import { ChevronDown, ChevronUp, Delete, House, RefreshCw, Space, Undo2 } from 'lucide-react';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

const CONTROLS = ['Home', 'Back', 'Up', 'Down', 'Sync'];
const KEYS = 'x y ^ ( ) 7 8 9 = Delete 4 5 6 × ÷ 1 2 3 + − 0 . √ Space Enter'.split(' ');

const FACES: Record<string, ReactNode> = {
  Home: <House />,
  Back: <Undo2 />,
  Up: <ChevronUp />,
  Down: <ChevronDown />,
  Sync: <RefreshCw />,
  Delete: <Delete />,
  Space: <Space />,
  x: <var>x</var>,
  y: <var>y</var>,
};

const listeners = new Set<(key: string) => void>();

/** Hears each key by its name, which for a character is the character. */
export function useKeypad(onKey: (key: string) => void): void {
  const hear = useEffectEvent(onKey);
  useEffect(() => {
    const listener = (key: string): void => hear(key);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
}

function kindOf(key: string): string {
  if (CONTROLS.includes(key)) return 'control';
  return key === 'Enter' ? 'enter' : /^[\d.]$/.test(key) ? 'digit' : 'sign';
}

export function Keypad(): ReactNode {
  return (
    <div className="keypad" role="group" aria-label="Keypad">
      {[...CONTROLS, ...KEYS].map((key) => (
        <button
          key={key}
          type="button"
          className={`key ${kindOf(key)}`}
          aria-label={key}
          // The cursor stays in the field on screen.
          onMouseDown={(event) => event.preventDefault()}
          onClick={() => [...listeners].forEach((listener) => listener(key))}
        >
          {FACES[key] ?? key}
          {CONTROLS.includes(key) && <small>{key}</small>}
        </button>
      ))}
    </div>
  );
}
