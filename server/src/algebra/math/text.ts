import Fraction from 'fraction.js';
import { num, type Expr } from './expr';
import { tex, type Notation } from './tex';

/** Markdown with math in it. Its numbers are written the way that the question writes them. */
export type Text = (notation: Notation) => string;

type Part = string | Text | Expr | Fraction | number | bigint;

function write(part: Part, notation: Notation, wrap: (math: string) => string): string {
  if (typeof part === 'string') return part;
  if (typeof part === 'function') return part(notation);
  const isValue = part instanceof Fraction || typeof part !== 'object';
  return wrap(tex(isValue ? num(part) : part, notation));
}

const inline = (math: string): string => `\\(${math}\\)`;

export const displayed = (math: string): string => `\\[${math}\\]`;

/** A sentence. Strings go in as words; expressions and numbers go in as math. */
export function say(words: TemplateStringsArray, ...parts: Part[]): Text {
  return (notation) => String.raw(words, ...parts.map((part) => write(part, notation, inline)));
}

/** One inline formula, written as TeX around its parts. */
export function formula(source: TemplateStringsArray, ...parts: Part[]): Text {
  return (notation) =>
    inline(String.raw(source, ...parts.map((part) => write(part, notation, String))));
}

/** Ends a sentence with a formula that is too tall or too long to stand within it. */
export function formulaBelow(source: TemplateStringsArray, ...parts: Part[]): Text {
  return (notation) =>
    `\n${displayed(String.raw(source, ...parts.map((part) => write(part, notation, String))))}`;
}

export function capitalised(text: Text): Text {
  return (notation) => text(notation).replace(/^./, (first) => first.toUpperCase());
}

/** "a, b and c" */
export function listed(parts: Part[], last = ' and '): Text {
  return (notation) => {
    const items = parts.map((part) => write(part, notation, inline));
    return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(last);
  };
}

/** "a, b, then c", with anything that follows itself said once. */
export function inTurn(parts: (string | Text)[]): Text {
  return (notation) => {
    const items = parts.map((part) => write(part, notation, inline));
    return listed(
      items.filter((item, at) => item !== items[at - 1]),
      ', then ',
    )(notation);
  };
}
