import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Table } from './table';

const id = fc.nat(400).map(String);
const copy = fc.record({
  of: fc.nat(),
  edits: fc.array(fc.tuple(id, fc.option(fc.nat(2))), { maxLength: 200, size: 'max' }),
  walked: fc.boolean(),
});

test('copies of copies hold what plain maps would, and know how they differ', () => {
  const property = fc.property(fc.array(copy), (copies) => {
    const versions = [{ table: new Table<number>(), plain: new Map<string, number>() }];
    for (const { of, edits, walked } of copies) {
      const original = versions[of % versions.length];
      const [table, plain] = [new Table(original.table), new Map(original.plain)];
      for (const [id, row] of edits) {
        if (row === null) expect(table.delete(id)).toBe(plain.delete(id));
        else [table, plain].forEach((rows) => rows.set(id, row));
      }
      if (walked) expect([...table.keys()]).toHaveLength(plain.size);

      const other = versions.at(-1);
      const ids = [...new Set([...plain.keys(), ...other.plain.keys()])].sort();
      expect(ids.map((id) => table.get(id))).toEqual(ids.map((id) => plain.get(id)));
      expect(table.size).toBe(plain.size);
      expect(Table.differences(other.table, table).sort()).toEqual(
        ids.filter((id) => plain.get(id) !== other.plain.get(id)),
      );
      versions.push({ table, plain });
    }
    for (const { table, plain } of versions) expect([...table].sort()).toEqual([...plain].sort());
  });
  fc.assert(property, { seed: 4, numRuns: 30 });
});

test.each([
  ['looked up', (table) => table.get('c'), 3],
  ['walked', (table) => [...table.values()], [1, 2, 3]],
  ['copied', (table) => [...new Table(table).set('c', 4).values()], [1, 2, 4]],
])('a table that is still filling has all its rows when it is %s', (_, use, expected) => {
  const rows = new Map([['a', 1]]);
  const addNext = () => rows.size < 3 && Boolean(rows.set('abc'[rows.size], rows.size + 1));
  const table = Table.filling(rows, 3, addNext);
  expect([table.size, rows.size]).toEqual([3, 1]);
  expect(use(table)).toEqual(expected);
});
