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
