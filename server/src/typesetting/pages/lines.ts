import type { Span } from '@sqo/domain/reading/blocks';
import { runsRightToLeft } from '@sqo/domain/reading/direction';
import { blank, type Box, type Frame, row } from './boxes';
import { type Word, wordsOf } from './words';

/** Breaks a paragraph into lines, each as wide as its words. */
export function wrap(spans: readonly Span[], frame: Frame): Box[] {
  const lines: Word[][] = [];
  let line: Word[] = [];
  const endLine = (): void => {
    lines.push(line);
    line = [];
  };

  for (const phrase of unbreakable(wordsOf(spans, frame, runsRightToLeft(spans)))) {
    const parts = widthOf(phrase) > frame.width ? phrase.map((word) => [word]) : [phrase];
    for (const part of parts) {
      if (line.length && widthOf(part) && widthOf([...line, ...part]) > frame.width) endLine();
      line.push(...part);
    }
    if (phrase.at(-1)?.lineBreak === 'required') endLine();
  }
  if (line.length) endLine();
  return lines.map((words) => row(leftToRight(withGaps(words))));
}

function unbreakable(words: Word[]): Word[][] {
  const phrases: Word[][] = [[]];
  for (const word of words) {
    phrases.at(-1)?.push(word);
    if (word.lineBreak !== 'never') phrases.push([]);
  }
  return phrases;
}

type Directed = Pick<Word, 'box' | 'level'>;

/** A line's words with the gaps between them, and none after the last that shows. */
function withGaps(words: Word[]): Directed[] {
  const last = words.findLastIndex((word) => word.box.width > 0);
  return words.flatMap((word, index) =>
    index < last ? [word, { box: blank(word.gapAfter), level: word.level }] : [word],
  );
}

function widthOf(words: Word[]): number {
  return withGaps(words).reduce((sum, { box }) => sum + box.width, 0);
}

/** Unicode's rule L2: each run of a deeper level is turned around within the run that holds it. */
function leftToRight(items: Directed[], level = 0): Box[] {
  const runs: Directed[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (item.level > level && run?.[0] && run[0].level > level) run.push(item);
    else runs.push([item]);
  }
  if (level % 2) runs.reverse();
  return runs.flatMap((run) =>
    run[0]?.level === level ? [run[0].box] : leftToRight(run, level + 1),
  );
}
