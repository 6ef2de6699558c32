/** Thrown wherever a question turns out to be one that the rules cannot answer for certain. */
export class Declined extends Error {}

export function decline(reason: string): never {
  throw new Declined(reason);
}
