import type { MathSpan, Prose } from './math';

export interface Emphasis {
  bold?: boolean;
  italic?: boolean;
  struck?: boolean;
  code?: boolean;
}

/** Its text is shown as it stands, and `\n` breaks the line. It is never markup. */
export type TextSpan = Prose & Emphasis;
export type Span = TextSpan | MathSpan;

export interface ListItem {
  /** A bullet, or the number as it was written. */
  marker: string;
  blocks: Block[];
}

export interface Table {
  kind: 'table';
  align: ('left' | 'center' | 'right')[];
  /** The first row is the header. Each has a cell for every column. */
  rows: Span[][][];
}

export type Block =
  | { kind: 'paragraph' | 'heading'; spans: Span[] }
  | MathSpan
  | { kind: 'code'; text: string }
  | { kind: 'list'; items: ListItem[] }
  | { kind: 'quote'; blocks: Block[] }
  | Table
  | { kind: 'rule' };

export const BULLET = '•';

/** All that the blocks show, in reading order: one entry for each paragraph, formula or row. */
export function linesOf(blocks: readonly Block[]): Span[][] {
  return blocks.flatMap((block): Span[][] => {
    switch (block.kind) {
      case 'paragraph':
      case 'heading':
        return [block.spans];
      case 'math':
        return [[block]];
      case 'code':
        return [[{ kind: 'text', text: block.text, code: true }]];
      case 'list':
        return block.items.flatMap((item) => {
          const [first = [], ...rest] = linesOf(item.blocks);
          return [[{ kind: 'text', text: `${item.marker} ` }, ...first], ...rest];
        });
      case 'quote':
        return linesOf(block.blocks);
      case 'table':
        return block.rows.map((row) =>
          row.flatMap((cell, column) => (column ? [{ kind: 'text', text: '\t' }, ...cell] : cell)),
        );
      case 'rule':
        return [];
    }
  });
}

export function formulasOf(blocks: readonly Block[]): MathSpan[] {
  return linesOf(blocks).flatMap((line) => line.filter((span) => span.kind === 'math'));
}

/** Without the white space at either end. */
export function trimSpans(spans: readonly Span[]): Span[] {
  return spans.flatMap((span, index): Span[] => {
    if (span.kind === 'math') return [span];
    let text = index === 0 ? span.text.trimStart() : span.text;
    if (index === spans.length - 1) text = text.trimEnd();
    return text ? [{ ...span, text }] : [];
  });
}

/** Moves the punctuation after a formula into it, so that it cannot start the next line. */
export function punctuated(
  spans: readonly Span[],
  takesIt: (math: MathSpan) => boolean = () => true,
): Span[] {
  const markAfter = (index: number): string => {
    const [math, next] = [spans[index], spans[index + 1]];
    if (math?.kind !== 'math' || next?.kind !== 'text' || !takesIt(math)) return '';
    return /^[.,;:?](?=\s|$)/.exec(next.text)?.[0] ?? '';
  };
  return spans.map((span, index) => {
    if (span.kind === 'text')
      return { ...span, text: span.text.slice(markAfter(index - 1).length) };
    const mark = markAfter(index);
    if (!mark) return span;
    // TeX leaves a thin space after a sized bracket.
    const closer = /\\right\s*\\?[)\]}|]\s*$/.test(span.tex) ? '\\!' : '';
    return { ...span, tex: `${span.tex}${closer}\\text{${mark}}`, source: span.source + mark };
  });
}
