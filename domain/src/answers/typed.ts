import { isWithinLimits } from './brackets';
import { withPlainSymbols } from './symbols';

const FUNCTIONS = 'arcsin|arccos|arctan|sinh|cosh|tanh|sin|cos|tan|sec|csc|cot|log|ln|exp|gcd';
/** The words that are math when typed without a backslash. */
export const MATH_NAMES = `${FUNCTIONS}|sqrt|cbrt|abs|pi|theta`;

const TOKEN = new RegExp(
  [
    String.raw`\\(?:text[a-z]*|mbox|mathrm|operatorname|ce|begin|end)\s*\{[^{}]*\}`,
    String.raw`\\[a-z]+|\\.`,
    String.raw`\d+(?:\{,\}\d+)*(?:\.\d*\\overline\{\d+\}|\.\d+)?|\.\d+`,
    String.raw`<=|>=|=<|=/=|!=|\+/-|\*\*`,
    String.raw`\b(?:or|and|infinity|inf)\b|${MATH_NAMES}|\S`,
  ].join('|'),
  'gi',
);

const SPELLINGS: Record<string, string> = {
  '<=': '\\le',
  '>=': '\\ge',
  '=<': '\\le',
  '!=': '\\ne',
  '=/=': '\\ne',
  '+/-': '\\pm',
  '**': '^',
  '*': '\\cdot',
  '%': '\\%',
  '#': '\\#',
  $: '\\$',
  or: '\\text{ or }',
  and: '\\text{ and }',
  inf: '\\infty',
  infinity: '\\infty',
  ...Object.fromEntries(MATH_NAMES.split('|').map((name) => [name, `\\${name}`])),
};

const FUNCTION = new RegExp(String.raw`^\\(?:${FUNCTIONS})$`);
const OPERAND = /^(?:\.?\d|\p{L}|\\(?:[dt]?frac|binom|pi|theta|alpha|beta|infty|mathrm)\b)/u;
const CLOSER = /^[)\]}]$/;

interface Piece {
  tex: string;
  /** Typed with a space before it. */
  spaced: boolean;
  operand: boolean;
  /** What stands within its brackets, where a fraction bar or an exponent makes them needless. */
  inside?: string;
}

interface TypedOptions {
  /** Reads `1/2x` as 1/(2x), as people often mean it, and not as a half of x. */
  wideDenominators?: boolean;
}

/** Turns math as typed on a phone into TeX. What already is TeX keeps its meaning. */
export function typedToTex(typed: string, options: TypedOptions = {}): string {
  if (!isWithinLimits(typed)) return typed;
  const text = withNumbersMarked(withPlainSymbols(typed))
    .replace(/\\(?:left|right)(?![a-z])\.?/g, '')
    .replace(/(\\[dt]?frac)\s*(\d)\s*(\w)/g, '$1{$2}{$3}')
    .replace(/\blog(\d+)\(/gi, 'log_$1(')
    .replace(/(\d)!=/g, '$1! =');
  const tokens = [...text.matchAll(TOKEN)].map(({ 0: token, index }): Piece => {
    const tex = SPELLINGS[token.toLowerCase()] ?? token;
    return { tex, spaced: /\s/.test(text.charAt(index - 1)), operand: OPERAND.test(tex) };
  });
  return new Reader(tokens, options).sequence(null);
}

function withNumbersMarked(text: string): string {
  const apart = (list: string): string => list.replace(/,/g, ', ');
  const marked = text
    .replace(/(?<![\d)])[([{]\s*-?[\d./]+,[\d./]+\s*[)\]}]/g, apart)
    .replace(/(?<![\d._]|\d,)[1-9]\d{0,2}(?:[, ]\d{3})+(?!,?\d)/g, (number, at: number) =>
      // `2 100/300` is a mixed number.
      number.includes(' ') && text[at + number.length] === '/'
        ? number
        : number.replace(/[, ]/g, '{,}'),
    )
    .replace(/[\d.]+(?:,[\d.]+){2,}|\d\.\d+,\d|\d,\d+\.\d/g, apart)
    .replace(/(\d\.\d+|\b1|\d(?=e\d))e\+?(-?\d+)/gi, '$1\\times 10^{$2}')
    .replace(/(\d) x (?=\d)|(\d)x(?=10\^)/gi, '$1$2 \\times ');
  // In `x+y=3,2x-y=0` the comma parts two equations.
  return marked.split('=').length > 2 ? marked : marked.replace(/(\d),(?=\d)/g, '$1{,}');
}

function joined(pieces: readonly Piece[]): string {
  return pieces
    .map(({ tex, spaced }, index) => {
      const before = pieces[index - 1]?.tex;
      if (before === undefined) return tex;
      if (spaced && /^[\d.]+$/.test(before) && /^\d/.test(tex)) return `\\ ${tex}`;
      if (/\d$/.test(before) && tex.startsWith('\\frac')) return tex;
      return spaced || (/^[a-z]/i.test(tex) && /\\[a-z]+$/i.test(before)) ? ` ${tex}` : tex;
    })
    .join('');
}

function bare(pieces: readonly Piece[]): string {
  return (pieces.length === 1 ? pieces[0]?.inside : undefined) ?? joined(pieces);
}

/** How many of the first pieces touch each other, as the factors of `2xy` do. */
function touching(pieces: readonly Piece[]): number {
  const end = pieces.findIndex((piece, index) => !piece.operand || (index > 0 && piece.spaced));
  return end < 0 ? pieces.length : end;
}

class Reader {
  constructor(
    private readonly rest: Piece[],
    private readonly options: TypedOptions,
  ) {}

  sequence(until: RegExp | null): string {
    const pieces: Piece[] = [];
    while (this.rest.length > 0 && !until?.test(this.peek())) pieces.push(this.withScripts());
    // Tight slashes bind first, so `3/4 / 1/2` divides two fractions.
    return joined(this.withFractions(this.withFractions(pieces, false), true));
  }

  private peek(): string {
    return this.rest[0]?.tex ?? '';
  }

  private take(): Piece {
    return this.rest.shift() ?? { tex: '', spaced: false, operand: false };
  }

  private withFractions(pieces: Piece[], spaced: boolean): Piece[] {
    const done: Piece[] = [];
    for (let piece = pieces.shift(); piece; piece = pieces.shift()) {
      const between = done[done.length - 1]?.operand && pieces[pieces[0]?.tex === '-' ? 1 : 0];
      if (piece.tex !== '/' || (piece.spaced && !spaced) || !between || !between.operand) {
        done.push(piece);
        continue;
      }
      let start = done.length - 1;
      while (!done[start]?.spaced && done[start - 1]?.operand) start--;
      const above = done.splice(start);
      const below = pieces.splice(0, pieces.indexOf(between));
      below.push(...pieces.splice(0, this.options.wideDenominators ? touching(pieces) : 1));
      const tex = `\\frac{${bare(above)}}{${bare(below)}}`;
      done.push({ tex, spaced: above[0]?.spaced ?? false, operand: true });
    }
    return done;
  }

  private withScripts(): Piece {
    const piece = this.atom();
    const scripts = this.scripts();
    return scripts ? { ...piece, tex: piece.tex + scripts, inside: undefined } : piece;
  }

  private scripts(): string {
    let tex = '';
    while (/^(?:[_^!']|\\%)$/.test(this.peek())) {
      const mark = this.take().tex;
      if (mark === '^') tex += `^{${this.exponent()}}`;
      else tex += mark === '_' ? `_{${bare(this.argument())}}` : mark;
    }
    return tex;
  }

  private exponent(): string {
    const argument = this.argument();
    if (this.peek() !== '^') return bare(argument);
    this.take();
    return `${joined(argument)}^{${this.exponent()}}`;
  }

  /** One operand with its sign, or nothing while it has yet to be typed. */
  private argument(): Piece[] {
    const sign = /^[-+]$/.test(this.peek()) ? [this.take()] : [];
    return /^[)\]}=^_]?$/.test(this.peek()) ? sign : [...sign, this.atom()];
  }

  private atom(): Piece {
    const token = this.take();
    const operand = (tex: string): Piece => ({ tex, spaced: token.spaced, operand: true });
    if (/^[([{]$/.test(token.tex)) return this.group(token);
    if (token.tex === '|' && this.rest.some(({ tex }) => tex === '|')) {
      const inside = this.sequence(/^[|)\]}]$/);
      return operand(`|${inside}${this.peek() === '|' ? this.take().tex : ''}`);
    }
    if (token.tex === '\\abs') return operand(`|${bare(this.argument())}|`);
    if (token.tex === '\\cbrt') return operand(`\\sqrt[3]{${bare(this.argument())}}`);
    if (token.tex === '\\sqrt') {
      const index = this.peek() === '[' ? this.atom().tex : '';
      return operand(`\\sqrt${index}{${bare(this.argument())}}`);
    }
    if (FUNCTION.test(token.tex)) return operand(this.call(token));
    let { tex } = token;
    while (/^\\[a-z]/i.test(token.tex) && this.peek() === '{') tex += `{${bare([this.atom()])}}`;
    return { ...token, tex: tex === '}' ? '\\}' : tex };
  }

  private call(name: Piece): string {
    const pieces = [{ ...name, tex: name.tex + this.scripts() }];
    if (/^[([{|]$/.test(this.peek())) return joined([...pieces, this.atom()]);
    while (this.rest[0]?.operand && (pieces.length === 1 || !this.rest[0].spaced)) {
      pieces.push(this.withScripts());
    }
    return joined(pieces);
  }

  private group({ tex: opener, spaced }: Piece): Piece {
    const inside = this.sequence(CLOSER);
    const closer = this.take().tex;
    const isSet = /,(?!\})/.test(inside);
    const tex =
      opener === '{' && !isSet
        ? `{${inside}}`
        : `${opener.replace('{', '\\{')}${inside}${closer.replace('}', '\\}')}`;
    const isTall = opener !== '{' && /[)\]]/.test(closer) && /\\[dt]?frac/.test(inside);
    return {
      tex: isTall ? `\\left${opener}${inside}\\right${closer}` : tex,
      inside,
      spaced,
      operand: true,
    };
  }
}
