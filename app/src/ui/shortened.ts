import { excerpt } from '@sqo/domain/reading/excerpt';
import { plainSpans } from '@sqo/domain/reading/plainText';

/** The first words of a name, where all of it would crowd out what matters more. */
export function shortened(text: string, length: number): string {
  return text.length > length ? plainSpans(excerpt([{ kind: 'text', text }], length)) : text;
}
