import type { z } from 'zod';
import { typedText } from './fields';

/** Of room, claim and coupon codes. */
export const CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';

/** A code as somebody typed it. One of the wrong shape is simply not found. */
export function typedCode(ifEmpty: string): z.ZodString {
  return typedText(200, ifEmpty).overwrite((code) =>
    code
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^\p{L}\d]/gu, '')
      .replace(/0/g, 'O')
      .replace(/1/g, 'I'),
  );
}

/** Easier to read out and to copy. */
export function inFours(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
