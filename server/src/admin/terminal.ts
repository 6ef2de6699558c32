import { InvalidArgumentError } from 'commander';
import { z } from 'zod';

/** Reads an argument or an option with a schema. */
export function reading<T>(schema: z.ZodType<T>): (text: string) => T {
  return (text) => {
    const result = schema.safeParse(text.trim());
    if (!result.success) throw new InvalidArgumentError(result.error.issues[0]?.message ?? '');
    return result.data;
  };
}

export const wholeNumber = z
  .string()
  .regex(/^\d{1,6}$/, 'Give a whole number below a million.')
  .transform(Number);
export const positiveNumber = wholeNumber.refine((count) => count > 0, 'Give at least 1.');

/** A table quotes its strings, so nothing that a user wrote can steer the terminal. */
export function printRows(rows: object[]): void {
  if (rows.length) console.table(rows);
  else console.log('None.');
}
