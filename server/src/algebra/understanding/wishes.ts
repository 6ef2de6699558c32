import { decline } from '../declined';
import { precisionInWords } from '../rules/decimals';
import type { Wishes } from '../task';
import { EXCLUDED, phrase } from './wording';

const ANSWER =
  '(?:(?:your|the|its|each|all) )?(?:final )?(?:answers?|results?|solutions?|solution set|it) ';
const PUT = `(?:(?:and )?(?:express|expressing|write|writing|give|giving|leave|leaving|state|put|enter) ${ANSWER}|and (?:express|write) |${ANSWER}(?:should|must) (?:be|contain|have) )?`;
const AS = `${PUT}(?:as|to|into|in) (?:an? )?`;
const IN = `${PUT}(?:in|into|to|as|using) (?:an? |the |its )?`;
const BY = '(?:(?:by using|by|using|use|with|via) (?:the )?(?:method of )?)';
const ROUND = `(?:(?:and )?(?:round|rounding|give|giving) ${ANSWER}|(?:and )?round(?:ed)? )?(?:correct )?to `;

const COUNTS = ['', 'one', 'two', 'three', 'four'];
const PLACES = ['(?:whole number|integer)', 'tenth', 'hundredth', 'thousandth', 'ten thousandth'];

/** Clauses that may stand anywhere in a question. An empty wish is one that every answer meets. */
const CLAUSES: [string, Wishes][] = [
  [
    `${BY}(?:factori[sz]ing|factoring|factori[sz]ation|zero (?:product|factor) (?:property|rule)) (?:method )?(?:to(?= solve) )?|factor(?:i[sz]e)? (?:and|to)(?= solve) `,
    { method: 'factoring' },
  ],
  [`${BY}?quadratic formula (?:to(?= solve| find) )?`, { method: 'the quadratic formula' }],
  [
    `${BY}?complet(?:ing|e) the square (?:method )?(?:to(?= solve) )?`,
    { method: 'completing the square' },
  ],
  [
    `${BY}(?:(?:taking |extracting )?square roots|square root (?:property|method)) (?:to(?= solve) )?`,
    { method: 'square roots' },
  ],
  [`${BY}(?:elimination|addition) (?:method )?(?:to(?= solve) )?`, { method: 'elimination' }],
  [`${BY}substitution (?:method )?(?:to(?= solve) )?`, { method: 'substitution' }],
  [`${BY}(?:polynomial )?long division (?:to(?= divide| find) )?`, { method: 'long division' }],
  [`${BY}synthetic division (?:to(?= divide| find) )?`, { method: 'synthetic division' }],
  [`${AS}(?:(?:common|simplified|reduced|single|improper) )*fraction `, { form: 'fraction' }],
  [`${AS}mixed (?:number|fraction) `, { form: 'mixed number' }],
  [`${AS}percent(?:age)? `, { form: 'percent' }],
  [`${IN}scientific (?:notation|form) `, { form: 'scientific' }],
  [
    `${IN}(?:decimal(?: notation| form| number)?|standard notation|ordinary number) `,
    { form: 'decimal' },
  ],
  [`(?:${IN}|(?:and )?(?:give|use) )interval notation `, { form: 'interval' }],
  [`${AS}(?:single logarithm|(?:simplified )?complex number) `, {}],
  ['^(?:in|for) the following (?:exercises|problems) ', {}],
  [`${ANSWER}should be a polynomial in standard form |to create an equivalent expression `, {}],
  ['assume (?:that )?no denominator (?:is|equals) zero ', {}],
  [`${BY}slope formula (?:to(?= find the slope) )`, {}],
  [
    `${IN}(?:slope intercept form(?: slope intercept)?|form slope intercept) `,
    { lineForm: 'slope-intercept' },
  ],
  [`${IN}point slope form `, { lineForm: 'point-slope' }],
  [`${IN}(?:(?:standard )?form a plus bi|a plus bi(?: form)?) `, {}],
  [`${IN}(?:standard form(?: standard)?|form standard) `, { lineForm: 'standard' }],
  ...PLACES.map((place, places): [string, Wishes] => [
    `${ROUND}(?:the nearest ${place}${places ? `|(?:${COUNTS[places]}|${places}) (?:decimal places?|d ?p)` : ''}) `,
    { places },
  ]),
  ...[1, 2, 3, 4].map((places): [string, Wishes] => [
    `${ROUND}(?:${COUNTS[places]}|${places}) (?:significant (?:figures?|digits?)|sig figs?|s ?f) `,
    { places, significant: true },
  ]),
  [`(?<!^)(?:and |then )*${EXCLUDED}`, { excluded: 'too' }],
  [
    '(?:over|in|among) the (?:reals|real numbers|set of real numbers) |real (?=solutions?|roots?|zeros|values?|numbers? <L>)',
    { numbers: 'real' },
  ],
  [
    '(?:over|in|among) the complex numbers |(?:real (?:and|or) )?(?:complex|imaginary) (?=solutions?|roots?|zeros)',
    { numbers: 'complex' },
  ],
  [
    'assum(?:e|ing) (?:that )?(?:all |the )*(?:variables|letters) (?:are|represent) (?:positive|non ?negative) (?:real )?(?:numbers )?',
    { positiveLetters: true },
  ],
  [
    `(?:and |then )+graph (?:${ANSWER})?(?:on (?:a|the) number line )?|(?:graph|show) ${ANSWER}(?:on (?:a|the) number line )?`,
    { graph: true },
  ],
  [
    `${IN}(?:lowest terms|simplest (?:radical |surd )?(?:form|terms)|(?:simplified|exact|surd) form) `,
    {},
  ],
  [
    `${PUT}(?:with |using |use )?(?:only )?positive (?:expon[a-z]+|indices) (?:only )?|${PUT}without negative exponents `,
    {},
  ],
  [
    `(?:and |then |remember to |be sure to )*(?:check|verify) (?:${ANSWER}|for extraneous (?:solutions|roots) )|and check `,
    {},
  ],
  [`(?:and )?(?:simplify|reduce) ${ANSWER}|(?:if|where|when|as far as|as much as) possible `, {}],
  [
    '(?:and |you must )?show(?:ing)? (?:me )?(?:all )?(?:of )?(?:your |the )?(?:clear )?(?:algebraic )?(?:work|working|steps) |step by step |with steps |(?:without (?:using )?|do not use )a calculator ',
    {},
  ],
  [
    '(?:please|pls|plz|thanks|thank you) |(?:can|could) you (?:help me )?|help (?:me )?(?:to |with )?|how (?:do (?:i|you)|to) ',
    {},
  ],
];

const PATTERNS = CLAUSES.map(
  ([source, wishes]) => [phrase(`(?<=^| )(?:${source})`, 'g'), wishes] as const,
);

/** Takes the clauses about method and form out of an outline. Wishes that clash are declined. */
export function takeWishes(outline: string): { rest: string; wishes: Wishes } {
  const wishes: Wishes = {};
  let rest = outline;
  for (const [pattern, wish] of PATTERNS) {
    const shorter = rest.replace(pattern, '');
    if (shorter === rest) continue;
    if (Object.keys(wish).some((key) => key in wishes)) decline('wishes that clash');
    Object.assign(wishes, wish);
    rest = shorter;
  }
  return { rest, wishes };
}

const FORM_NAMES: Record<NonNullable<Wishes['form']>, string> = {
  fraction: 'as a fraction',
  decimal: 'as a decimal',
  'mixed number': 'as a mixed number',
  percent: 'as a percent',
  scientific: 'in scientific notation',
  interval: 'in interval notation',
};

/** The wishes in our words, to follow the rest of the question. */
export function wishesInWords(wishes: Wishes): string {
  const { method, form, lineForm, places, numbers, excluded } = wishes;
  return [
    method && ` by ${method}`,
    numbers && ` among the ${numbers} numbers`,
    form && ` ${FORM_NAMES[form]}`,
    lineForm && ` in ${lineForm} form`,
    places !== undefined && ` to ${precisionInWords(wishes)}`,
    excluded === 'too' && ', and state the excluded values',
  ]
    .filter(Boolean)
    .join('');
}
