import { Tokenizer, type Tokens } from 'marked';

const MAX_NESTING = 8;

const BOLD = /^\*\*(?!\s|\*\*)([^]{1,2000}?)\*\*(?!\*)|^__(?![\s_])([^_]+)__(?!\w)/;
const ITALIC =
  /^\*(?![\s*])((?:[^*]|\*\*[^*]+\*\*){1,2000})(?<!\s)\*(?![\w(*])|^_(?![\s{])([^_]+)(?<!\s)_(?![\w{])/;
const LINK =
  /^(?:!\[([^[\]]*)\]\(|\[([^[\]]+)\]\((?:[a-z]{3,}:|www\.|[/#]))(?:[^()\n]|\([^()\n]*\))*\)/;

/**
 * Markdown as tutors write it. A mark that could be arithmetic or a comparison stays in the text,
 * and nothing becomes HTML, a picture or an address to open.
 */
export class ReadingTokenizer extends Tokenizer {
  private depth = 0;

  override html = none;
  override tag = none;
  override def = none;
  override reflink = none;
  override autolink = none;
  override url = none;
  /** A line of dashes under a sum is a rule, and does not make the sum a heading. */
  override lheading = none;

  override heading(source: string): Tokens.Heading | undefined {
    return /^ *# of /.test(source) ? undefined : super.heading(source);
  }

  /** A quotation ends with its last marked line. */
  override blockquote(source: string): Tokens.Blockquote | undefined {
    const marked = /^(?: {0,3}>.*\n?)+/.exec(source)?.[0];
    return marked ? this.nested(() => super.blockquote(marked)) : undefined;
  }

  override list(source: string): Tokens.List | undefined {
    return this.nested(() => super.list(source));
  }

  /** Markdown drops the cells that have no heading, so the header is widened to the longest row. */
  override table(source: string): Tokens.Table | undefined {
    const table = super.table(source);
    if (!table) return undefined;
    const [header = '', dashes = '', ...rows] = table.raw
      .trim()
      .split('\n')
      .map((row) => row.trim().replace(/^\||\|$/g, ''));
    const columns = rows.reduce((most, row) => Math.max(most, row.split(/(?<!\\)\|/).length), 0);
    const missing = columns - table.header.length;
    if (missing <= 0) return table;
    if (missing > table.header.length) return undefined;
    const lines = [header + '| '.repeat(missing), dashes + '|-'.repeat(missing), ...rows];
    const widened = super.table(lines.map((line) => `|${line}|`).join('\n'));
    return widened && { ...widened, raw: table.raw };
  }

  /** The backslashes of TeX that was never closed are part of its source. */
  override escape(source: string): Tokens.Escape | undefined {
    return /^\\[$%&#*_`|~<>.+-]/.test(source) ? super.escape(source) : undefined;
  }

  override link(source: string): Tokens.Link | undefined {
    const match = LINK.exec(source);
    return match ? { type: 'link', href: '', ...this.enclosed(match) } : undefined;
  }

  /** Unlike CommonMark, this leaves `2*3*4` alone and closes `**答案：**是`. */
  override emStrong(
    source: string,
    _masked: string,
    before = '',
  ): Tokens.Em | Tokens.Strong | undefined {
    const followsOperand = /[\w)\]^*]/.test(before);
    const bold = followsOperand && /^(?:_|\*\*[\w(-])/.test(source) ? null : BOLD.exec(source);
    if (bold) return this.nested(() => ({ type: 'strong', ...this.enclosed(bold) }));
    const italic = followsOperand ? null : ITALIC.exec(source);
    return italic ? this.nested(() => ({ type: 'em', ...this.enclosed(italic) })) : undefined;
  }

  /** A single tilde means "about". */
  override del(source: string): Tokens.Del | undefined {
    const match = /^~~(?!\s)([^~]+)~~/.exec(source);
    return match ? { type: 'del', ...this.enclosed(match) } : undefined;
  }

  /** Without marked's search for e-mail addresses, which is quadratic. */
  override inlineText(source: string): Tokens.Text {
    const text = /^(?:`+|\*+|_+|\\\\|[^])[^\\`*_~![]*/.exec(source)?.[0] ?? source;
    return { type: 'text', raw: text, text };
  }

  private enclosed(match: RegExpExecArray): Omit<Tokens.Em, 'type'> {
    const text = match[1] ?? match[2] ?? '';
    return { raw: match[0], text, tokens: this.lexer.inlineTokens(text) };
  }

  private nested<T>(read: () => T): T | undefined {
    if (this.depth === MAX_NESTING) return undefined;
    this.depth++;
    const token = read();
    this.depth--;
    return token;
  }
}

function none(): undefined {
  return undefined;
}
