import { type MathSpan, type Segment, splitMath } from './math';

const SLOT = /\ue000(\d+)\ue001/;
const SLOT_MARK = /[\ue000\ue001]/g;
const SPACED_TABLE_ROW = /^ *\| .*/gm;
const ABSOLUTE_VALUE = /(?<=[^|])\|(?![\s:|]|-+[:|])([^|]{1,40})(?<![\s\\])\|/g;

export interface Lifted {
  /** The text with a numbered slot for each thing that markdown would damage. */
  markdown: string;
  /** Fills the slots of a part of that text. */
  restore: (part: string) => Segment[];
}

export function liftMath(text: string): Lifted {
  const lifted: Segment[] = [];
  const slot = (segment: Segment): string => `\ue000${lifted.push(segment) - 1}\ue001`;
  const literal = (mark: string): string => slot({ kind: 'text', text: mark });

  const markdown = splitMath(text)
    .map((segment) =>
      segment.kind === 'math' ? slot(unquoted(segment)) : segment.text.replace(SLOT_MARK, literal),
    )
    .join('')
    .replace(SPACED_TABLE_ROW, (row) =>
      row.replace(ABSOLUTE_VALUE, (_, inside: string) => literal('|') + inside + literal('|')),
    );

  return {
    markdown,
    restore: (part) =>
      part.split(SLOT).flatMap((piece, index): Segment | Segment[] => {
        if (index % 2) return lifted[Number(piece)] ?? [];
        return piece ? { kind: 'text', text: piece } : [];
      }),
  };
}

/** A formula on several lines of a quotation has the quotation's mark on each. */
function unquoted(math: MathSpan): MathSpan {
  const [, ...laterLines] = math.source.split('\n');
  if (!laterLines.length || !laterLines.every((line) => /^ *>/.test(line))) return math;
  return { ...math, tex: math.tex.replace(/^ *>/gm, '').trim() };
}
