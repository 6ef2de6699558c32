import type { z } from 'zod';

/** One kind of change that a phone can queue. */
export interface WriteRule<Schema extends z.ZodType = z.ZodType, Tables = never> {
  args: Schema;
  /** Writes of one lane keep their order: a later one waits behind one that failed. */
  lane(args: z.output<Schema>): string;
  /** Names the write, with what was typed, in the list of unsent work. */
  describe(args: z.output<Schema>): { title: string; text?: string | null };
  /** The photo to upload first: the id of its upload, and the path that it will have. */
  photo?(args: z.output<Schema>, userId: string): { id: string; path: string } | null;
  /** It deletes its record, so failed writes before it in the lane no longer matter. */
  deletes?: true;
  /** How the phone shows the write until the server confirms it. Rows are replaced, not changed. */
  apply(args: z.output<Schema>, tables: Tables, userId: string): void;
}

export function writeRule<Schema extends z.ZodType, Tables>(
  rule: WriteRule<Schema, Tables>,
): WriteRule<Schema, Tables> {
  return rule;
}

export type WriteOf<Rules extends Record<string, WriteRule>> = {
  [Type in keyof Rules]: { type: Type; args: z.input<Rules[Type]['args']> };
}[keyof Rules];

/** One kind of record that a phone keeps. */
export interface Collection<Row extends { id: string }, Write = never> {
  /** The photo whose thumbnail the phone keeps for as long as it keeps the row. */
  imagePath?(row: Row): string | null;
  /** The writes that give a server restored from a backup what only this phone still has. */
  resend?(mine: Row, theirs: Row | undefined): Write[];
}

/** Sets the fields of `changes` that are not undefined, if the row exists. */
export function patchRow<Row extends { id: string }>(
  table: Map<string, Row>,
  changes: NoInfer<Partial<Row>> & { id: string },
): void {
  const row = table.get(changes.id);
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  if (row) table.set(row.id, { ...row, ...Object.fromEntries(given) });
}
