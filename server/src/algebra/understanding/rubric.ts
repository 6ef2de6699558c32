import { ANSWER, AS, BY, clause, LETTERS, phrase, PUT } from './wording';

// What a question may say that any solution of ours meets.

const anyOf = (...words: string[]): string => `(?:(?:${words.join('|')}) )*`;

/** These are taken out before the wishes, as "check by substitution" names no method. */
const REMINDERS = [
  `(?<!^)(?:and )?check ${anyOf('answer|solution|work|for|to eliminate|extraneous|root|by substitution|by substituting|by multiplying|(?:in|into) original equation')}`,
  '(?:and )?(?:eliminate|reject|discard|(?<=solve .*)find) extraneous (?:solution|root) ',
  `(?:and )?(?:show|explain|justify) ${anyOf('me|clear|algebraic|full|necessary')}(?:work|working|step|reasoning) ${anyOf('out|clearly|of working')}|step by step |and explain $|with (?:step|work|working) `,
  `(?<=form (?:general|standard) )if ${LETTERS}are integer (?:to be found )?`,
  `(?:${PUT}with|write) remainder (?:as fraction|in fraction form) `,
  '(?:without|do not|no) (?:using )?calculator |by hand ',
  '(?:can|could) you help (?:me )?|help (?:me )?|for me |see example <E> ',
  '^(?:in|for) (?:exercise|problem|question) (?:<E> (?=[a-z]))?|^translate and (?=solve)',
  '(?:if|as) (?:possible|necessary|needed|appropriate|required|applicable|you can) |as (?:far|much) as possible ',
  `(?:and )?(?:do not|without) (?:round (?:${ANSWER})?|using mixed (?:number|fraction) )`,
];

/** Without a word about simplifying, "the product rule" is likely to be that of calculus. */
const LAW_NAMES = anyOf(
  '(?:product|quotient|power)(?! rule (?<!simplify .*)(?!of|for|to simplify))',
  'exponent|zero|negative|radical|log|logarithm|one to one|commutative|associative',
  'addition|subtraction|multiplication|division|and|or|of|to',
);
const TOOLS = [
  `${LAW_NAMES}(?:property|rule|law|definition) (?:(?:of|for) (?:exponent|radical|square root|logarithm|equality|inequality) )?`,
  '(?:appropriate |suitable |best |most convenient |algebraic )?method (?:of choice |you (?:like|prefer|choose|want) )?(?!of )',
  'order of operation |[bp][eio][dm]{2}a |inverse operation |lcd |(?:point )?slope formula |conjugate ',
  '(?:remove (?:fraction|decimal)|(?:expand|remove) bracket(?= .*<Q>)) (?:first )?',
  // For a pair of equations, cross-multiplication is another method altogether.
  '(?<!<Q> .*<Q> .*)cross (?:multiplying|multiplication|product) (?:property )?(?!.*<Q> .*<Q>)',
].join('|');

/** Without one of these, a law is to be applied once: "rewrite using the commutative property". */
const TO_THE_END =
  '(?:simplify|evaluate|solve|find|multiply|divide|add|subtract|condense|rationalize|single) ';

/** Forms that every answer has, and laws that the rules use wherever they apply. */
const HABITS = [
  `(?:(?<=${TO_THE_END}.*)|(?=.*${TO_THE_END}))${BY}(?:${TOOLS})(?:to )?`,
  `(?:and |(?<!^))(?:simplify|reduce) ${ANSWER}`,
  `${AS}(?:lowest term|(?:simplest|simplified|reduced) (?:radical )?(?:form|term)|exact form) `,
  `${AS}(?:single (?:logarithm|log)|logarithm of single quantity|(?:simplified )?complex number) `,
  `${AS}(?:(?:standard )?form rectangular|rectangular(?: form)?) (?:if ${LETTERS}are real (?:number )?)?`,
  `${PUT}with rational denominator |(?:to )?(?:create|write) equivalent expression `,
];

/** No sentence made of these can ask for another quantity, or narrow down the solutions. */
const ADVICE = phrase(
  `(?<=\\. )${anyOf(
    'write|using|simplify|reduce|rationalize(?: denominator)?|combine like term|(?:find|circle|box) (?:answer|solution)',
    'answer|solution|resulting(?: expression)?|polynomial|(?:reduce|simplify) (?:fraction|radical)|exact number|value',
    'exact|simplified|reduced|must|should|be|is|are|you|may|to|and|or|in|as|that',
    'remove perfect square from (?:inside|under) (?:square root|radical)',
    '(?:with no|without|do not write) radical in denominator',
    'using repeating decimal|from (?:least|smallest) to (?:greatest|largest)|in space provided',
    'if there (?:is|are) (?:more than one|multiple)|separate(?: multiple)?|(?:with |by )?comma(?: separated list)?',
    '(?:if (?:there (?:is|are) |(?:equation |system )?has )?)?no solution|say so|so find',
    'assume (?:no denominator (?:is|equal)|(?:denominator|variable) (?:are|is|represent) (?:not|non)) ?(?:equal to )?zero(?: real)?(?: number)?',
  )}\\. `,
  'g',
);

function without(sources: string[]): (text: string) => string {
  const patterns = sources.map(clause);
  return (text) => patterns.reduce((rest, pattern) => rest.replace(pattern, ''), text);
}

export const withoutReminders = without(REMINDERS);
export const withoutHabits = without(HABITS);

/** The words as they stand, and then without the later sentences that only say how to answer. */
export function readingsOf(text: string): string[] {
  return [text, `${text}. `.replace(ADVICE, '')].map((each) => each.replace(/^to |\. /g, ''));
}
