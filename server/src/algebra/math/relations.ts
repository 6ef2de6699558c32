import {
  casesOf,
  every,
  has,
  isEquation,
  mentions,
  relation,
  type Expr,
  type Relation,
  type Sign,
} from './expr';
import { fromTerm, term, termsOf, type Term } from './terms';
import { distinct } from './tex';

const REVERSED: Partial<Record<Sign, Sign>> = {
  '<': '>',
  '>': '<',
  '\\le': '\\ge',
  '\\ge': '\\le',
};

export const reversed = (sign: Sign): Sign => REVERSED[sign] ?? sign;
export const swapped = ({ args, sign }: Relation): Relation =>
  relation(args[1], reversed(sign), args[0]);
export const isBelow = (sign: Sign): boolean => sign === '<' || sign === '\\le';
export const isStrict = (sign: Sign): boolean => sign === '<' || sign === '>';

/** The part of a term that holds the unknown: `x^2` in `3ax^2`. */
export function unknownPartOf({ powers }: Term, unknown: string): Expr | null {
  const own = powers.filter(({ base }) => mentions(base, unknown));
  return own.length ? fromTerm(term(1, own)) : null;
}

/** The different forms in which the unknown appears, which tell what kind of equation this is. */
export function unknownPartsOf(line: Expr, unknown: string): Expr[] {
  return distinct(line.args.flatMap(termsOf).flatMap((each) => unknownPartOf(each, unknown) ?? []));
}

export function isLinearIn(line: Expr, unknown: string): boolean {
  const parts = unknownPartsOf(line, unknown);
  return parts.length === 1 && parts[0]?.op === 'letter';
}

/** Whether the unknown stands alone in every case of the line. */
export function isSolved(line: Expr, unknown: string): boolean {
  if (line.op === 'or' || line.op === 'and')
    return line.args.every((each) => isSolved(each, unknown));
  if (line.op !== 'relation' && line.op !== 'between') return line.op === 'verdict';
  const place = line.op === 'between' ? 1 : 0;
  return line.args.every((side, at) =>
    at === place ? side.op === 'letter' && side.name === unknown : !mentions(side, unknown),
  );
}

/** The numbers that a solved equation gives for its unknown. */
export function rootsOf(line: Expr, unknown: string): Expr[] | null {
  const valueIn = (each: Expr): Expr | null =>
    isEquation(each) && isSolved(each, unknown) && !has(each.args[1], 'letter', 'plusMinus')
      ? each.args[1]
      : null;
  return every(casesOf(line).map(valueIn));
}
