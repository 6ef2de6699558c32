import { clause } from './wording';

// Books say one thing in many ways. The patterns are written for one way, which is made here.

/** Words that never change what is asked. */
const PADDING = [
  'if (?:any|they exist)|hence or otherwise',
  '(?:each|all|both) of|the|an?(?! value| solution| possible)|(?<=is )a|this(?: one(?! step))?|these|each|every|all|any|both(?! side)|missing|your|its?|them',
  'following|below|given(?: that)?|(?:as )?indicated|specified|shown|proposed|described',
  'fully|completely|algebraically|simultaneously|exactly|mentally|then|also|now|(?<=by )first',
  '(?:be|make) sure (?:to|you)|remember to|you must|(?:expressed|written)(?= as| in)',
  'please|pl[sz]|thanks|thx|thank you',
].join('|');

/** Each word, and what it stands for. Plurals are included. */
const SYNONYMS = {
  find: 'find out|determine|calculate|compute|(?:work|figure) out|write down|state|give|giving|identify|specify|obtain|get(?= <L>)|list(?= excluded| restric)|what (?:is|are)|how much is',
  write:
    'writing|express(?:ing)?|re ?write|put|convert|change(?! subject)|turn|enter|type|leave|leaving|complete(?= equation)',
  using: '(?:by )?(?:using|applying)|use|apply|follow|via|by means of',
  if: 'when(?:ever)?|where(?:ver)?|(?:such|so) that|for which(?! value)|suppose(?: that)?|let',
  that: 'which(?! value| number)',
  'do not': "don['’]?t",
  assume: 'assum(?:e|ing)(?: that)?',
  check: 'verify|checking',
  show: 'showing',
  round: 'round(?:ed|ing)?(?: off)?|approximate',
  solve: 'solving',
  simplify: 'simplifying',
  expand: 'expanding|multiply(?:ing)? out',
  combine: 'combining|collect(?:ing)?',
  remove: 'removing|open|clear(?:ing)?(?= bracket| parenth| fraction| decimal)',
  rationalize: 'rationali[sz](?:e|ing)',
  factor: 'factori[sz]e|take(?= out)|resolve into factor',
  factored: 'factori[sz]ed',
  factoring: 'factori[sz](?:ing|ation)',
  through:
    '(?:pass(?:es|ing)?|go(?:es|ing)?) (?:through|thru)|thru|contain(?:ing)?(?!s? only| positive| no)|join(?:ing)?|connecting|determined by',
  answer: '(?:final |exact )(?:answer|result)|result|ans',
  solution: 'solution set|set of solution|exact solution',
  value:
    '(?:set of |range of |possible )+value(?=s? (?:of|for) <L>)|(?:exact|numerical|value or) value',
  variable: 'unknown(?: variable)?|letter|pronumeral',
  undefined: 'not defined',
  calculation: 'computation',
  bracket: 'parenthes[ei]s',
  exponent: 'indices|index|expontent',
  radical: 'surd',
  slope: 'gradient',
  equation: 'eqn?',
  formula: 'formulae',
  line: 'straight line',
  perpendicular: 'perp',
  percent: 'percentage|per cent|%',
  gcf: 'hcf|(?:greatest |highest )?common (?:monomial )?factor(?: gcf)?',
  lcd: '(?:least|lowest) common denominator(?: lcd)?',
  'multiplied by': 'times',
};

const PADDED = clause(`(?:${PADDING}) `);
const REWORDINGS = Object.entries(SYNONYMS).map(
  ([word, source]) => [clause(`(?:${source})s? `), `${word} `] as const,
);

/** "work out each of the following products " becomes "find product ". */
export function inBasicWords(text: string): string {
  return REWORDINGS.reduce(
    (words, [pattern, word]) => words.replace(pattern, word),
    text.replace(PADDED, ''),
  )
    .replace(/ies /g, 'y ')
    .replace(/(?<=zero)es |(?<=[a-z]{3})(?<![siu]|doe)s /g, ' ');
}
