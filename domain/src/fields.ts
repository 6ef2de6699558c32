import { z } from 'zod';

export const id = z.uuid().toLowerCase();

export const time = z.int().min(0).max(Date.UTC(9999, 0)).describe('Milliseconds since 1970.');

export function withCommas(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** NUL and half of a surrogate pair, neither of which PostgreSQL can store. */
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

/** Text that a person typed or pasted. With `ifEmpty`, that message refuses a blank one. */
export function typedText(max: number, ifEmpty?: string): z.ZodString {
  const text = z
    .string()
    .overwrite((value) => value.replace(UNSTORABLE, '').replace(/\r\n?/g, '\n').trim())
    .max(max, `Use at most ${withCommas(max)} characters.`);
  return ifEmpty ? text.min(1, ifEmpty) : text;
}

/** Like `typedText`, on one line with single spaces. */
export function typedName(max: number, ifEmpty: string): z.ZodString {
  return typedText(max, ifEmpty).overwrite((value) => value.normalize().replace(/\s+/g, ' '));
}
