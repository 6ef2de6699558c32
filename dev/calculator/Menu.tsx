import type { LucideIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useKeypad } from './Keypad';

interface MenuItem {
  label: string;
  note?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

function keepInView(item: HTMLElement | null): void {
  item?.parentElement?.scrollTo({ top: item.offsetTop - 3 * item.offsetHeight });
}

/** Chosen by a press, or by Up, Down and Enter. */
export function Menu({ items, ifEmpty }: { items: MenuItem[]; ifEmpty?: string }): ReactNode {
  const [cursor, setCursor] = useState(0);
  useKeypad((key) => {
    if (key === 'Up') setCursor(Math.max(cursor - 1, 0));
    if (key === 'Down' && cursor + 1 < items.length) setCursor(cursor + 1);
    if (key === 'Enter') items[cursor]?.onPress();
  });
  if (!items.length) return <div className="middle">{ifEmpty}</div>;
  return (
    <div className="menu">
      {items.map(({ label, note, icon: Icon, onPress }, place) => (
        <button
          key={place}
          type="button"
          aria-current={place === cursor}
          ref={place === cursor ? keepInView : undefined}
          onClick={onPress}
        >
          {Icon && <Icon size={20} />}
          <span>{label}</span>
          <small>{note}</small>
        </button>
      ))}
    </div>
  );
}
