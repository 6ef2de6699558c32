import { decline } from '../declined';
import { SMALL_TALK } from './typing';

const LABELS = [
  String.raw`(?:question|problem|exercise|example|try it|practice|q|no|ex)\.? ?#?\d+(?:\.\d+)*[a-z]?[.):]?\s`,
  String.raw`(?:question|problem|exercise|example|directions|instructions|q|(?:part|section|task) \w|task|warm[- ]up|do now|your turn|try it|practice|review|homework|bonus|challenge):`,
  String.raw`\d\d?(?: +(?=solve|simplify|expand|factor|work out|make|find|write|evaluate|calculate|\([a-h]\) )|\.? ?\([a-h]\)\s+(?=[a-z]{4}|\$))`,
  String.raw`\d\d?(?:\.\d\d?){1,2} (?=solve|simplify|expand|factor|calculate|determine)`,
  String.raw`#\d+[.):]?\s`,
  String.raw`\d{1,3}[a-z]?(?:\.?\)|\.\s)`,
  String.raw`\(?(?:[a-h]|i{1,3}|iv|vi{0,3})\)\s|[a-h](?:\.\s| (?=\$))|[ⓐ-ⓩ①-⑳]`,
  String.raw`\(\d{1,3}\)\s(?=[a-z]{4}|\$|\\[([])`,
];
const NUMBERING = String.raw`(?:(?:${LABELS.join('|')})\s*){1,3}(?![-+]\s|[*/=^<>\s])`;
/** An exercise's number comes first, or on a worksheet after the instruction. */
const LABEL = new RegExp(
  String.raw`^((?:\$+|\\[([])\s*(?:\\text(?:bf)? ?\{ ?|(?=\S+ *\\q?quad)))?${NUMBERING}`,
  'i',
);
const LABEL_AFTER_INSTRUCTION = new RegExp(
  String.raw`^((?:[^(=<>+*/^]|\\\([a-z]\\\)|\b[a-z] ?= ?-?\d)*?(?:[a-z]{3} *\n|(?:[a-z]{2}|\$|\\\)| [a-z])[.:]\s(?!\(\w\) *\())\s*)${NUMBERING}`,
  'i',
);
/** In `a) 2x = 8 b) 3y = 9` the second label would pass for a factor. */
const TWO_PARTS =
  /(?:^|[:.\n]|[a-z]{3} )\s*\(?(?:[a-g]|i+)[).]\s[^]*[\w)$,;](?<!for|find)\s+\(?(?:[b-h]|ii+)[).]\s+\S/i;
const EMPHASIS =
  /(?<![\w)])(?:\*\*(?=\S)([^*\n]+)\*\*|\*([a-z]{4}[a-z .:]*)\*)(?![\w(])|^\\textbf\{([^{}]*)\}/gim;
/** A bullet is told from a minus sign by the word or the math delimiter that follows it. */
const LINE_MARKER = /^ *(?:#+ |• ?|[-*>] +(?=\$|\\\(|[A-Z][a-z]{3,}[ :]))/gm;
const BLANK =
  /(?<== ?\$? ?)(?:(?:\\?_|\\l?dots ?){2,}|\\square|\\boxed\{ ?\}|[□☐])|(?<=\$ )(?:\\?_){3,}\s*$/g;
const MARKS =
  /\*?[([](?:total (?:for question \d+ is )?)?\d+ (?:marks?|points?|pts?)[)\]]\*?|(?<=[\w$).])(?:\s+\[\d\]|\s*\n\(\d\))\s*$/gi;
/** An exam paper's line to write on, which may name what it wants: `x = .......` */
const ANSWER_LINE =
  /^ *(?:answer:? *)?(?:(?:\$|\\\()?([a-z])\$? ?= ?(?:\$|\\\))? *)?(?:\\?[._…]){5,} *$|^(?:answer|solution): *$/gim;
const EQUATION_NUMBER =
  /(?:[ \t.…-]*[ \t.…]|\\q?quad ?)\(([123]|i{1,3})\)(?=[ \t]*(?:\$+|\\[)\]]|\\\\.*|\\end.*)?[ \t]*$)|\\tag\{([123])\}/gm;
const OPTIONAL_PLURAL = /(?<=[a-z]{4})(?<!sqrt)\(s\)/g;

/** The exercise without what a page puts around it: its number, its marks, bold type. */
export function withoutLayout(question: string): string {
  if (TWO_PARTS.test(question)) decline('two exercises');
  const plain = question
    .replace(/\r/g, '')
    .replace(EMPHASIS, '$1$2$3')
    .replace(LINE_MARKER, '')
    .replace(MARKS, '')
    .replace(OPTIONAL_PLURAL, 's')
    .replace(SMALL_TALK, '')
    .replace(ANSWER_LINE, (_, wanted?: string) => (wanted ? `find ${wanted}` : ''))
    .replace(BLANK, '?')
    .trim()
    .replace(LABEL, '$1')
    .replace(LABEL_AFTER_INSTRUCTION, '$1');
  return withoutEquationNumbers(plain);
}

function withoutEquationNumbers(text: string): string {
  const numbers = [...text.matchAll(EQUATION_NUMBER)].map(([, number, tag]) => number ?? tag);
  return /^(1,2(,3)?|i,ii(,iii)?)$/.test(numbers.join()) ? text.replace(EQUATION_NUMBER, '') : text;
}
