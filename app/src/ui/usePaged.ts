import { useMemo, useState } from 'react';

const PAGE = 200;

interface Paged<Item> {
  data: Item[];
  onEndReached: () => void;
  onEndReachedThreshold: number;
}

/**
 * Props that hand a `List` its items a page at a time. Each row that the list measures makes it
 * place all later ones again, which with thousands of them costs as much as drawing the row.
 */
export function usePaged<Item>(items: readonly Item[]): Paged<Item> {
  const [count, setCount] = useState(PAGE);
  const data = useMemo(() => items.slice(0, count), [items, count]);
  return { data, onEndReached: () => setCount(data.length + PAGE), onEndReachedThreshold: 3 };
}
