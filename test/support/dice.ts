import { hash } from 'node:crypto';

/** Choices that are the same for the same seed. */
export interface Dice {
  below(limit: number): number;
  /** Undefined only if there is nothing to pick. */
  pick<T>(items: Iterable<T>): T;
}

export function createDice(seed: string | number): Dice {
  let throws = 0;
  const below = (limit: number): number =>
    hash('md5', `${seed}/${throws++}`, 'buffer').readUInt32BE() % limit;
  return {
    below,
    pick(items) {
      const all = [...items];
      return all[below(all.length)]!;
    },
  };
}
