import { hash, randomBytes, randomInt } from 'node:crypto';

/** Too long to guess, so a plain SHA-256 is enough to store it. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function sha256(text: string): Buffer {
  return hash('sha256', text, 'buffer');
}

/** A code for a person to type. */
export function newCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
