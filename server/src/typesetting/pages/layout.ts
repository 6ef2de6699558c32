import {
  type Block,
  BULLET,
  linesOf,
  type ListItem,
  type Span,
  type Table,
} from '@sqo/domain/reading/blocks';
import { runsRightToLeft } from '@sqo/domain/reading/direction';
import { blank, type Box, type Frame, row, stacked } from './boxes';
import { wrap } from './lines';

/** A line across the frame, or the pixels of space between two. */
export type Strip = Box | number;

/** Lists within lists stop moving in where less than this many em would be left. */
const NARROWEST = 8;
/** A formula of so few lines stays on one page. */
const LINES_KEPT_TOGETHER = 3;
const SHARE_BEFORE = { left: 0, center: 0.5, right: 1 };

/** Each block is laid out only when its strips are asked for. */
export function layOutBlocks(blocks: readonly Block[], frame: Frame): Iterable<Strip> {
  return spaced(blocks, layOutBlock, frame);
}

function* spaced<Part>(
  parts: readonly Part[],
  layOut: (part: Part, frame: Frame) => Iterable<Strip>,
  frame: Frame,
): Iterable<Strip> {
  for (const [index, part] of parts.entries()) {
    if (index) yield Math.round(frame.fontSize / 3);
    yield* layOut(part, frame);
  }
}

function layOutBlock(block: Block, frame: Frame): Iterable<Strip> {
  switch (block.kind) {
    case 'paragraph':
      return paragraph(block.spans, frame);
    case 'heading':
      return paragraph(
        block.spans.map((span) => ({ ...span, bold: true })),
        frame,
      );
    case 'math': {
      const lines = wrap([block], frame).map((line) => aligned(line, frame.width, 'center'));
      return lines.length <= LINES_KEPT_TOGETHER ? [stacked(lines)] : lines;
    }
    case 'code':
      return paragraph([{ kind: 'text', text: block.text }], frame);
    case 'list':
      return spaced(block.items, listItem, frame);
    case 'quote':
      return listItem({ marker: '“', blocks: block.blocks }, frame);
    case 'table':
      return grid(block, frame) ?? layOutBlock(asList(block), frame);
    case 'rule':
      return [rule(frame.width)];
  }
}

function paragraph(spans: readonly Span[], frame: Frame): Box[] {
  const side = runsRightToLeft(spans) ? 'right' : 'left';
  return wrap(spans, frame).map((line) => aligned(line, frame.width, side));
}

function aligned(box: Box, width: number, side: keyof typeof SHARE_BEFORE): Box {
  const before = (width - box.width) * SHARE_BEFORE[side];
  return row([blank(before), box, blank(width - box.width - before)]);
}

function rule(width: number): Box {
  return {
    width,
    height: 5,
    baseline: 2,
    draw: (canvas, x, y) => canvas.fillRect(x, y + 2, width, 1),
  };
}

function* listItem({ marker, blocks }: ListItem, frame: Frame): Iterable<Strip> {
  const rightToLeft = runsRightToLeft(linesOf(blocks).flat());
  const text = rightToLeft ? `\u200f${marker}\u200f` : marker;
  const label = row(wrap([{ kind: 'text', text, bold: true }], frame));
  const margin = Math.ceil(label.width + frame.fontSize / 3);
  const width = frame.width - margin;
  if (width < NARROWEST * frame.fontSize || !blocks.length) {
    yield label;
    yield* layOutBlocks(blocks, frame);
    return;
  }
  let beside = aligned(label, margin, rightToLeft ? 'right' : 'left');
  for (const strip of layOutBlocks(blocks, { ...frame, width })) {
    if (typeof strip === 'number') {
      yield strip;
      continue;
    }
    // Beside several lines of working, the marker belongs at the top and not on their baseline.
    if (strip.baseline > 2 * frame.fontSize) beside.baseline = strip.baseline;
    yield row(rightToLeft ? [strip, beside] : [beside, strip]);
    beside = blank(margin);
  }
}

/** Undefined unless every cell fits on one line, and every row across the frame. */
function grid({ align, rows }: Table, frame: Frame): Strip[] | undefined {
  const wrapped = rows.map((cells) => cells.map((cell) => wrap(cell, frame)));
  const cells = wrapped.map((line) => line.map(row));
  const widths = align.map((_, column) =>
    Math.max(...cells.map((line) => line[column]?.width ?? 0)),
  );
  const [header, ...body] = cells.map((line) =>
    row(
      line.flatMap((cell, column) => [
        blank(column && frame.fontSize),
        aligned(cell, widths[column] ?? 0, align[column] ?? 'left'),
      ]),
    ),
  );
  const fits =
    header && header.width <= frame.width && wrapped.flat().every((lines) => lines.length <= 1);
  return fits ? [header, rule(header.width), ...body] : undefined;
}

/** A wide table becomes a list of its rows, with each cell after its heading. */
function asList({ rows: [header = [], ...body] }: Table): Block {
  const entry = (cell: Span[], column: number): Block => {
    const heading = body.length ? (header[column] ?? []) : [];
    const spans: Span[] = heading.length
      ? [...heading, { kind: 'text', text: ': ' }, ...cell]
      : cell;
    return { kind: 'paragraph', spans };
  };
  const rows = body.length ? body : [header];
  return {
    kind: 'list',
    items: rows.map((cells) => ({ marker: BULLET, blocks: cells.map(entry) })),
  };
}
