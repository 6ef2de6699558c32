import { decline } from '../declined';
import { say } from '../math/text';
import { precisionInWords } from '../rules/decimals';
import type { Form, Method, Wishes } from '../task';
import { withoutHabits, withoutReminders } from './rubric';
import { ANSWER, AS, BY, clause, EXCLUDED, PUT } from './wording';

const ROUND = `(?:(?:and )?(?:round|find|write) ${ANSWER}|(?:and )?round )?(?:correct |accurate )?to `;
const COUNTS = ['', 'one', 'two', 'three', 'four'];
const PLACES = [
  '(?:whole number|integer|(?:whole )?percent(?<=percent .*))',
  'tenth',
  'hundredth',
  'thousandth',
  'ten thousandth',
];

const METHODS: Record<Method, string> = {
  factoring: `${BY}(?:factoring|(?:zero product|zero factor|null factor) (?:property|rule|law|principle)) |factor (?:and|to)(?= solve) `,
  'the quadratic formula': `${BY}?quadratic formula |(?<=solve .*)${BY}formula (?!<Q> .*<Q>)`,
  'completing the square': `${BY}?complet(?:ing|e) square `,
  'square roots': `${BY}(?:taking |extracting |finding )?square root (?:property |principle )?`,
  elimination: `${BY}(?:(?:addition or )?elimination|addition|linear combination) (?!property|and \\w+ property)`,
  substitution: `${BY}substitution `,
  'long division': `(?:${BY}|perform )?(?:polynomial )?long division `,
  'synthetic division': `(?:${BY}|perform )?synthetic division `,
  'a common base': `${BY}(?:finding )?(?:like|common|same) base `,
  logarithms: `${BY}(?:taking )?(?:logarithm|log) (?!property|rule|law)`,
};

const FORMS: Record<Form, string> = {
  fraction: `${AS}(?:integer or )?(?:(?:common|simplified|reduced|single|improper) )*fraction (?!or |mixed|whole)|write integer or (?:simplified )?fraction `,
  'mixed number': `${AS}(?:(?:fraction|whole|number|integer|or|as) )*mixed (?:number|numeral|fraction) `,
  percent: `${AS}percent (?!of )`,
  scientific: `${AS}(?:scientific (?:notation|form)|standard exponent form) `,
  decimal: `${AS}(?:decimal(?: notation| form| number)?|standard notation|ordinary number|usual form) `,
  interval: `(?:${AS}|(?:and )?(?:find|using) )interval notation `,
  'ordered pair': `${AS}(?:ordered (?:pair|triple)|coordinate(?: pair)?) `,
  power: `${AS}(?:single (?:power|exponent)|(?<=as )power(?! form| notation)|(?:exponent|exponential|power) (?:form|notation)|(?:rational|fractional) exponent) (?!of |to )`,
  radical: `${AS}radical (?:form |notation |expression )?(?!property|rule|law)`,
};

/** Special products, which the rules spot among letters but not among plain numbers. */
const IDENTITY = [
  '(?:(?:appropriate|suitable|special|binomial|perfect|trinomial|sum|difference|product|conjugate|two|square|cube|of|and|or) )*(?:identity|pattern) ',
  '(?:(?:sum|difference|sum or difference) of (?:two )?(?:square|cube)|special (?:product|factoring)) (?:formula )?',
  'distributive (?:property|law) |binomial theorem ',
  '(?:foil|grouping(?: term)?|ac|splitting middle term) (?:method )?',
].join('|');

/** Clauses that may stand anywhere in a question. */
const CLAUSES: [string, Wishes][] = [
  ...entriesOf(METHODS).map(([method, source]): [string, Wishes] => [
    `(?:${source})(?:method )?(?:to (?=solve|find|divide))?`,
    { method },
  ]),
  [`${BY}(?:${IDENTITY})(?:to )?`, { identity: true }],
  ...entriesOf(FORMS).map(([form, source]): [string, Wishes] => [
    `(?:${source})(?!coefficient)`,
    { form },
  ]),
  [
    `${ANSWER}should be polynomial in standard form |${AS}(?:trinomial|polynomial) (?!form|long)`,
    { expanded: true },
  ],
  ...(['slope-intercept', 'point-slope', 'standard', 'general'] as const).map(
    (lineForm): [string, Wishes] => {
      const name = `${lineForm.replace('-', ' ')} `;
      return [
        `(?:${AS})?(?:${name}form (?:${name}|of (?=equation))?|form ${name}|${name}(?=equation))(?!rectangular)`,
        { lineForm },
      ];
    },
  ),
  ...PLACES.map((place, places): [string, Wishes] => [
    `${ROUND}(?:nearest ${place}(?: place| of percent)?${places ? `|${place} place|(?:${COUNTS[places]}|${places}) decimal(?: place)?` : ''}) `,
    { places },
  ]),
  ...[1, 2, 3, 4].map((places): [string, Wishes] => [
    `${ROUND}(?:${COUNTS[places]}|${places}) significant (?:figure|digit) `,
    { places, significant: true },
  ]),
  [`(?<!^)(?:and )?${EXCLUDED}`, { excluded: 'too' }],
  [
    '(?:over|in|among) (?:set of )?real (?:number )?|real (?=solution|root|zero|value|(?:number )?<L>)',
    { numbers: 'real' },
  ],
  [
    '(?:over|in|among) (?:set of )?complex number (?:system )?|(?:real (?:and|or) )?(?:complex|imaginary) (?=solution|root|zero)',
    { numbers: 'complex' },
  ],
  [
    'assume variable (?:are|is|represent) (?:positive|non ?negative) (?:real )?(?:number |value )?',
    { positiveLetters: true },
  ],
  ['using absolute value (?:sign|symbol|bar|notation) ', { positiveLetters: false }],
  [
    `${PUT}(?:with |using )?(?:only )?positive exponent (?:only )?|${PUT}(?:without|with no|no|(?:and )?eliminate|do not(?: write)?) (?:using )?(?:zero or )?negative exponent (?:in answer )?`,
    { positiveExponents: true },
  ],
  [
    `(?:and )?(?:(?<=and |solve .*)graph (?:${ANSWER})?|graph ${ANSWER}|(?:show|represent|illustrate|sketch|draw|plot) (?:${ANSWER})?(?=on number line))(?:on number line )?`,
    { graph: true },
  ],
];

const PATTERNS = CLAUSES.map(([source, wishes]) => [clause(source), wishes] as const);

function entriesOf<Key extends string>(table: Record<Key, string>): [Key, string][] {
  return Object.entries(table) as [Key, string][];
}

/** Takes the clauses about method and form out of an outline. Wishes that clash are declined. */
export function takeWishes(outline: string, known: Wishes): { rest: string; wishes: Wishes } {
  const wishes = { ...known };
  let rest = withoutReminders(outline);
  for (const [pattern, wish] of PATTERNS) {
    const shorter = rest.replace(pattern, '');
    if (shorter === rest) continue;
    if (Object.keys(wish).some((key) => key in wishes)) decline('wishes that clash');
    Object.assign(wishes, wish);
    rest = shorter;
  }
  if (outline.includes('remainder')) wishes.method ??= 'long division';
  return { rest: withoutHabits(rest), wishes };
}

const FORM_NAMES: Record<Form, string> = {
  fraction: 'as a fraction',
  decimal: 'as a decimal',
  'mixed number': 'as a mixed number',
  percent: 'as a percent',
  scientific: 'in scientific notation',
  interval: 'in interval notation',
  'ordered pair': 'and list the values in order',
  power: 'as a single power',
  radical: 'in radical form',
};

/** The wishes in our words, to follow the rest of the question. */
export function wishesInWords(wishes: Wishes): string {
  const { method, form, lineForm, places, numbers, excluded, template } = wishes;
  return [
    method && ` by ${method}`,
    numbers && ` among the ${numbers} numbers`,
    template ? say` in the form ${template}`('fractions') : form && ` ${FORM_NAMES[form]}`,
    lineForm && ` in ${lineForm} form`,
    places !== undefined && ` to ${precisionInWords(wishes)}`,
    excluded === 'too' && ', and state the excluded values',
  ]
    .filter(Boolean)
    .join('');
}
