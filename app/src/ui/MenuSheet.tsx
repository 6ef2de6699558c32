import type { ReactElement, ReactNode } from 'react';
import type { Glyph } from './Icon';
import { ListRow } from './ListRow';
import { Rows } from './Rows';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  onPress: () => void;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** True or false makes the item one of several choices. */
  selected?: boolean;
  danger?: boolean;
  /** A string is the reason, such as "Offline". */
  disabled?: boolean | string;
}

interface MenuSheetProps {
  title: string;
  /** `false` leaves an item out. */
  items: readonly (MenuItem | false)[];
  onClose: () => void;
}

/** Actions or choices. Picking one closes the sheet first. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {(closeThen) => (
        <Rows>
          {items
            .filter((item) => item !== false)
            .map(({ label, onPress, ...row }, index) => (
              <ListRow
                {...row}
                key={index}
                title={label}
                kind={row.selected === undefined ? 'button' : 'radio'}
                onPress={() => closeThen(onPress)}
              />
            ))}
        </Rows>
      )}
    </Sheet>
  );
}
