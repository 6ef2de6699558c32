import { z } from 'zod';
import { id, typedName } from './fields';
import { writeRule, type Collection, type WriteOf } from './writes';

export const WORD_LENGTH = 40;
export const WORDS_PER_ACCOUNT = 2000;

export const word = typedName(WORD_LENGTH, 'Enter a word.');

export interface SuggestionWord {
  id: string;
  word: string;
  useCount: number;
}

/** Words with the same key are one word. Writes name a word by its text, as two phones may add it. */
export function wordKey(text: string): string {
  return text.toUpperCase().toLowerCase();
}

export function findWord(
  words: ReadonlyMap<string, SuggestionWord>,
  text: string,
): SuggestionWord | undefined {
  const key = wordKey(text);
  return [...words.values()].find((saved) => wordKey(saved.word) === key);
}

/** Most used first, then by the alphabet. */
export function rankWords(words: Iterable<SuggestionWord>): SuggestionWord[] {
  return [...words].sort(
    (a, b) => b.useCount - a.useCount || (wordKey(a.word) < wordKey(b.word) ? -1 : 1),
  );
}

/** Without letter case and accents, for matching what is typed. */
export function loosely(text: string): string {
  return wordKey(text.normalize('NFKD'))
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ς', 'σ');
}

export interface Suggestion {
  word: string;
  /** What was typed, with its end completed to the word. */
  completed: string;
}

const SUGGESTIONS_SHOWN = 8;
const LETTER = /[\p{L}\p{M}]/u;
/** Thai, Japanese and Chinese, where a word can start at any character. */
const UNSPACED = /[\u0e00-\u0e7f\u3040-\u9fff]/;

/** Gives the words that continue a text, most used first. Between two words, any word does. */
export function createSuggester(words: Iterable<SuggestionWord>): (typed: string) => Suggestion[] {
  const ranked = rankWords(words).map(({ word }) => ({ word, key: loosely(word) }));
  return (typed) => {
    const ends = wordStarts(typed).map((start) => ({ start, key: loosely(typed.slice(start)) }));
    const suggestions: Suggestion[] = [];
    for (const { word, key } of ranked) {
      const end = ends.find((candidate) => key.startsWith(candidate.key));
      if (!end) continue;
      const completed = typed.slice(0, end.start) + withCapitalOf(typed.slice(end.start), word);
      if (completed !== typed) suggestions.push({ word, completed });
      if (suggestions.length === SUGGESTIONS_SHOWN) break;
    }
    return suggestions;
  };
}

/** Earliest first, so that "chain r" is completed as a whole. */
function wordStarts(typed: string): number[] {
  const starts: number[] = [];
  for (let at = Math.max(0, typed.length - WORD_LENGTH); at < typed.length; at++) {
    if (!LETTER.test(typed.charAt(at - 1)) || UNSPACED.test(typed.charAt(at))) starts.push(at);
  }
  return /\S/.test(typed.slice(-1)) ? starts : [...starts, typed.length];
}

/** A sentence keeps its capital, and a word such as "pH" its own spelling. */
function withCapitalOf(begun: string, word: string): string {
  const capital = begun.charAt(0) !== begun.charAt(0).toLowerCase();
  return capital && word === word.toLowerCase()
    ? word.charAt(0).toUpperCase() + word.slice(1)
    : word;
}

interface Tables {
  words: Map<string, SuggestionWord>;
}

const lane = (args: { word: string }): string => `word ${wordKey(args.word)}`;

export const wordWrites = {
  'word.add': writeRule({
    args: z.object({ id, word }),
    lane,
    describe: (args) => ({ title: 'New suggestion word', text: args.word }),
    apply(args, { words }: Tables) {
      if (!findWord(words, args.word)) words.set(args.id, { ...args, useCount: 0 });
    },
  }),
  'word.use': writeRule({
    args: z.object({ word }),
    lane,
    describe: (args) => ({ title: 'Used suggestion word', text: args.word }),
    apply(args, { words }: Tables) {
      const saved = findWord(words, args.word);
      if (saved) words.set(saved.id, { ...saved, useCount: saved.useCount + 1 });
    },
  }),
  'word.delete': writeRule({
    args: z.object({ word }),
    lane,
    describe: (args) => ({ title: 'Deleted suggestion word', text: args.word }),
    deletes: true,
    apply(args, { words }: Tables) {
      const saved = findWord(words, args.word);
      if (saved) words.delete(saved.id);
    },
  }),
};

const words: Collection<SuggestionWord, WriteOf<typeof wordWrites>> = {
  resend: (mine, theirs) => (theirs ? [] : [{ type: 'word.add', args: mine }]),
};

export const wordCollections = { words };
