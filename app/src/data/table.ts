/** Past this many, copying the changes again and again costs more than merging them once. */
const MOST_RECENT = 200;

/**
 * Rows by id, in a map whose copies cost the same at any size: they share the bulk of the rows,
 * which is never altered, and each has its own few recent changes on top.
 */
export class Table<Row> implements Map<string, Row> {
  readonly [Symbol.toStringTag] = 'Table';
  size: number;
  private bulk: Map<string, Row>;
  /** Undefined is a row that was removed. */
  private recent = new Map<string, Row | undefined>();

  private addNext: (() => boolean) | undefined;

  /** A copy of `rows`. A plain map is shared, and must not be altered afterwards. */
  constructor(rows = new Map<string, Row>()) {
    this.size = rows.size;
    this.bulk = rows;
    if (rows instanceof Table) {
      const original = rows as Table<Row>;
      this.bulk = original.recent.size > MOST_RECENT ? original.merged() : original.filled();
      this.recent = new Map(original.recent);
    }
  }

  /**
   * A table that will have `size` rows. `addNext` puts one more in `rows`, or returns false. Its
   * owner may call it in spare time, and the table's first use does the rest.
   */
  static filling<Row>(rows: Map<string, Row>, size: number, addNext: () => boolean): Table<Row> {
    const table = new Table(rows);
    table.size = size;
    table.addNext = addNext;
    return table;
  }

  /** The ids whose row differs between two tables. Quick where one is a recent copy of the other. */
  static differences<Row>(a: ReadonlyMap<string, Row>, b: ReadonlyMap<string, Row>): string[] {
    if (a === b) return [];
    if (!a.size) return [...b.keys()];
    const related = a instanceof Table && b instanceof Table && a.bulk === b.bulk;
    const [inA, inB]: [ReadonlyMap<string, unknown>, ReadonlyMap<string, unknown>] = related
      ? [a.recent, b.recent]
      : [a, b];
    const ids: string[] = [];
    inA.forEach((row, id) => row !== b.get(id) && ids.push(id));
    inB.forEach((row, id) => !inA.has(id) && row !== a.get(id) && ids.push(id));
    return ids;
  }

  get(id: string): Row | undefined {
    return (this.recent.has(id) ? this.recent : this.filled()).get(id);
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  set(id: string, row: Row): this {
    if (!this.has(id)) this.size++;
    this.recent.set(id, row);
    return this;
  }

  delete(id: string): boolean {
    if (!this.has(id)) return false;
    this.size--;
    this.recent.set(id, undefined);
    return true;
  }

  clear(): void {
    for (const id of this.keys()) this.delete(id);
  }

  keys(): MapIterator<string> {
    return this.merged().keys();
  }

  values(): MapIterator<Row> {
    return this.merged().values();
  }

  entries(): MapIterator<[string, Row]> {
    return this.merged().entries();
  }

  [Symbol.iterator](): MapIterator<[string, Row]> {
    return this.entries();
  }

  forEach(visit: (row: Row, id: string, rows: Map<string, Row>) => void): void {
    this.merged().forEach(visit);
  }

  private filled(): Map<string, Row> {
    while (this.addNext?.());
    this.addNext = undefined;
    return this.bulk;
  }

  /** Whoever walks every row can afford one native copy, and then walks at a `Map`'s own speed. */
  private merged(): Map<string, Row> {
    if (!this.recent.size) return this.filled();
    const rows = new Map(this.filled());
    this.recent.forEach((row, id) => (row === undefined ? rows.delete(id) : rows.set(id, row)));
    this.recent = new Map();
    return (this.bulk = rows);
  }
}
