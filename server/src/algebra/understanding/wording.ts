import { decline } from '../declined';
import type { Expr } from '../math/expr';
import type { Task, Wishes } from '../task';
import type { Outline } from './outline';

/** The part of a task that its wording decides. */
export type Request = Pick<Task, 'goal' | 'reading' | 'start'> &
  Partial<Pick<Task, 'setUp' | 'unknowns' | 'given' | 'line' | 'wishes'>>;

export interface Match {
  /** The words that a named group of the pattern took. */
  words: Record<string, string | undefined>;
  /** The formulas within a named group, and the only one. */
  all: (group: string) => Expr[];
  one: (group: string) => Expr;
  outline: Outline;
  wishes: Wishes;
}

/** A way of asking. Its pattern must account for the whole outline, so that no word goes unread. */
export interface Wording {
  pattern: RegExp;
  read: (match: Match) => Request | null;
}

/**
 * A pattern over an outline, in which every word ends with its space: `(?:find )?slope `.
 * `<E>` stands for the mark of an expression, and `<EL>` for that of an expression or a letter.
 */
export function phrase(source: string, flags?: string): RegExp {
  return new RegExp(source.replace(/<([A-Z]+)>/g, '[$1]\\d+'), flags);
}

/** A phrase that may stand anywhere in an outline. */
export const clause = (source: string): RegExp => phrase(`(?<=^| )(?:${source})`, 'g');

/** Lets a pattern say `a` and `b` for two expressions: `divide a by b `. */
export const withOperands = (source: string): string => source.replace(/\b([ab]) /g, '(?<$1><E>) ');

export function wording(source: string, read: Wording['read']): Wording {
  return { pattern: phrase(`^${source}$`), read };
}

export function requestIn(
  text: string,
  wordings: Wording[],
  outline: Outline,
  wishes: Wishes,
): Request | null {
  for (const { pattern, read } of wordings) {
    const found = pattern.exec(text);
    if (!found) continue;
    const words = found.groups ?? {};
    const all = (group: string): Expr[] =>
      (words[group] ?? '').split(' ').flatMap((mark) => outline.formulas.get(mark) ?? []);
    const request = read({
      words,
      all,
      one: (group) => all(group)[0] ?? decline(`no ${group}`),
      outline,
      wishes,
    });
    if (request) return request;
  }
  return null;
}

export const GIVEN = '(?:if|for|at|with|using) ';
/** Formulas in a row, with or without "and". */
export const RELATIONS = '<Q> (?:(?:and )?<Q> )*';
export const LETTERS = '<L> (?:(?:and )?<L> )*';
export const EXCLUDED =
  'find (?:(?:excluded|restricted|non ?permissible) value|(?:domain )?restriction(?: on variable)?|(?:x )?(?:value|number) (?:of <L> )?that (?:are|must be) excluded(?: from (?:solution|domain))?) ';
export const ANSWER = '(?:answer|solution) ';
export const PUT = `(?:(?:and )?(?:find|write) ${ANSWER}|and write |${ANSWER}(?:should|must) (?:only )?(?:be|contain|have) )?`;
export const AS = `${PUT}(?:as|in|into|to|using|with) `;
export const BY = '(?:(?:by|using|with) (?:method of )?)';
