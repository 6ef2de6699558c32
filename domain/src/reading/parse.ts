import { decode } from 'html-entities';
import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { type Block, BULLET, type Emphasis, punctuated, type Span, trimSpans } from './blocks';
import { type Lifted, liftMath } from './lift';
import { ReadingTokenizer } from './tokenizer';

type Restore = Lifted['restore'];

/**
 * Reads a tutor's markdown and TeX. Links and pictures are reduced to their words.
 * What a person typed is not markdown: `splitMath` alone reads that.
 */
export function parseReading(text: string): Block[] {
  const { markdown, restore } = liftMath(text.replace(/\r\n?/g, '\n'));
  return toBlocks(lex(markdown), restore);
}

function lex(markdown: string): Token[] {
  return Lexer.lex(markdown, { gfm: true, tokenizer: new ReadingTokenizer() });
}

function toBlocks(tokens: Token[], restore: Restore): Block[] {
  return (tokens as MarkedToken[]).flatMap((token): Block | Block[] => {
    switch (token.type) {
      case 'heading':
        return aroundDisplayMath('heading', toSpans(token.tokens, restore));
      case 'paragraph':
      case 'text':
        return aroundDisplayMath('paragraph', toSpans(token.tokens ?? [token], restore));
      case 'code':
        return codeBlocks(token, restore);
      case 'blockquote':
        return { kind: 'quote', blocks: toBlocks(token.tokens, restore) };
      case 'list':
        return {
          kind: 'list',
          items: token.items.map((item) => ({
            marker: markerOf(item),
            blocks: toBlocks(item.tokens, restore),
          })),
        };
      case 'table':
        return {
          kind: 'table',
          align: token.align.map((side) => side ?? 'left'),
          rows: [token.header, ...token.rows].map((row) =>
            row.map((cell) => toSpans(cell.tokens, restore, cell.header ? { bold: true } : {})),
          ),
        };
      case 'hr':
        return { kind: 'rule' };
      default:
        return [];
    }
  });
}

function markerOf(item: Tokens.ListItem): string {
  if (item.task) return item.checked ? '☑' : '☐';
  return /^ *(\d+[.)])/.exec(item.raw)?.[1] ?? BULLET;
}

function codeBlocks(token: Tokens.Code, restore: Restore): Block[] {
  // Tutors fence their code. What they indent is working.
  if (token.codeBlockStyle) return toBlocks(lex(token.text.replace(/[ \t]+/g, ' ')), restore);
  const text = sourceOf(token.text, restore);
  return token.lang === 'math'
    ? [{ kind: 'math', tex: text, display: true, source: text }]
    : [{ kind: 'code', text }];
}

function sourceOf(part: string, restore: Restore): string {
  return restore(part)
    .map((segment) => (segment.kind === 'math' ? segment.source : segment.text))
    .join('');
}

const EMPHASIS = { strong: { bold: true }, em: { italic: true }, del: { struck: true }, link: {} };

function toSpans(tokens: Token[], restore: Restore, emphasis: Emphasis = {}): Span[] {
  return (tokens as MarkedToken[]).flatMap((token): Span | Span[] => {
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
      case 'link':
        return toSpans(token.tokens, restore, { ...emphasis, ...EMPHASIS[token.type] });
      case 'codespan':
        return { kind: 'text', text: sourceOf(token.text, restore), ...emphasis, code: true };
      case 'br':
        return { kind: 'text', text: '\n' };
      case 'text':
      case 'escape':
        return restore(token.text)
          .flatMap((span) => (span.kind === 'math' ? span : readTypography(span.text)))
          .map((span) => (span.kind === 'math' ? span : { ...span, ...emphasis }));
      default:
        return [];
    }
  });
}

/** The little HTML that tutors use for typography: entities, line breaks and scripts. */
function readTypography(prose: string): Span[] {
  return prose.split(/(<su[bp]>[^<>{}\\$]{1,40}<\/su[bp]>)/).flatMap((part, index): Span[] => {
    if (index % 2) {
      const tex = `{}${part.startsWith('<sup') ? '^' : '_'}{\\mathrm{${part.slice(5, -6)}}}`;
      return [{ kind: 'math', tex, display: false, source: part }];
    }
    const text = decode(part.replace(/<br ?\/?>|\n[ \t]+/g, '\n'), { scope: 'strict' });
    return text ? [{ kind: 'text', text }] : [];
  });
}

function aroundDisplayMath(kind: 'paragraph' | 'heading', spans: Span[]): Block[] {
  const blocks: Block[] = [];
  for (const span of punctuated(spans, (math) => math.display)) {
    const last = blocks.at(-1);
    if (span.kind === 'math' && span.display) blocks.push(span);
    else if (last?.kind === kind) last.spans.push(span);
    else blocks.push({ kind, spans: [span] });
  }
  return blocks.flatMap((block) => {
    if (block.kind !== kind) return block;
    const words = trimSpans(block.spans);
    return words.length ? { kind, spans: words } : [];
  });
}
