import type { TypesetFormula, Typesetter } from '@sqo/domain/formulas';
import { formulasOf, type Block, type Span, type Table } from '@sqo/domain/reading/blocks';
import type { MathSpan } from '@sqo/domain/reading/math';
import escape from 'escape-html';

const TAGS = [
  ['bold', 'b'],
  ['italic', 'i'],
  ['struck', 's'],
  ['code', 'code'],
] as const;

function mathHtml(
  { source, display }: MathSpan,
  typeset: TypesetFormula | null | undefined,
): string {
  if (!typeset) return escape(source);
  const pieces = typeset.pieces.map(
    ({ svg, width, depth, gapBefore }) =>
      `<span style="width:${width}em;vertical-align:${-depth}em;margin-left:${gapBefore}em">${svg}</span>`,
  );
  const classes = display ? 'math display' : 'math';
  return `<span class="${classes}" dir="ltr" role="img" aria-label="${escape(typeset.spoken)}">${pieces.join('')}</span>`;
}

/** Parsed text as HTML. All that a person or a model wrote is escaped. */
export async function readingHtml(blocks: Block[], typesetter: Typesetter): Promise<string> {
  const formulas = formulasOf(blocks);
  const typeset = await typesetter.typeset(formulas);

  function spanHtml(span: Span): string {
    if (span.kind === 'math') return mathHtml(span, typeset[formulas.indexOf(span)]);
    return TAGS.reduce(
      (html, [mark, tag]) => (span[mark] ? `<${tag}>${html}</${tag}>` : html),
      escape(span.text),
    );
  }

  const inline = (spans: Span[]): string => spans.map(spanHtml).join('');
  const nested = (inner: Block[]): string => inner.map(blockHtml).join('');

  function tableHtml({ rows, align }: Table): string {
    const cell = (spans: Span[], column: number): string =>
      `<td style="text-align:${align[column]}">${inline(spans)}</td>`;
    return `<table>${rows.map((row) => `<tr>${row.map(cell).join('')}</tr>`).join('')}</table>`;
  }

  function blockHtml(block: Block): string {
    switch (block.kind) {
      case 'paragraph':
      case 'heading':
        return `<p class="${block.kind}" dir="auto">${inline(block.spans)}</p>`;
      case 'math':
        return spanHtml(block);
      case 'code':
        return `<pre>${escape(block.text)}</pre>`;
      case 'list':
        return block.items.map((item) => labelled(item.marker, nested(item.blocks))).join('');
      case 'quote':
        return `<blockquote>${nested(block.blocks)}</blockquote>`;
      case 'table':
        return tableHtml(block);
      case 'rule':
        return '<hr>';
    }
  }

  return nested(blocks);
}

/** HTML with a label hanging to its left. */
export function labelled(label: string, html: string): string {
  return `<div class="labelled"><span>${escape(label)}</span><div>${html}</div></div>`;
}
