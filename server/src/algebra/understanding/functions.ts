import { equation, has, letter, lettersIn, substitute, type Expr } from '../math/expr';
import { alike } from '../math/tex';
import { formula, say, type Text } from '../math/text';
import { tidy } from '../math/tidy';
import { single } from './equations';
import { valuesIn } from './substitutions';
import { GIVEN, wording, type Match, type Request } from './wording';

const RULE =
  '(?:if |for |consider )?(?:function (?:<L> )?(?:is )?(?:defined (?:by|as) )?)?(?<rule><F> )';
const FIND = '(?:find|evaluate|find and simplify|simplify) (?:value of )?(?<value><V> )';

interface Definition {
  name: string;
  input: string;
  rule: Expr;
  written: Text;
}

function ofFunction(read: (fn: Definition, match: Match) => Request | null) {
  return (match: Match): Request | null => {
    const [{ fn }, rule] = [match.outline, match.one('rule')];
    if (!fn || has(rule, 'relation') || lettersIn(rule).join() !== fn.letter) return null;
    const written = formula`${fn.name}(${fn.letter})=${rule}`;
    return read({ name: fn.name, input: fn.letter, rule, written }, match);
  };
}

const applying = ofFunction(({ name, input, rule, written }, { all }) => {
  const value = all('value').map(tidy)[0] ?? valuesIn(all('input'))?.get(input);
  if (!value || alike(value, letter(input))) return null;
  const given = new Map([[input, value]]);
  const reading = say`Find ${formula`${name}\left(${value}\right)`} for ${written}`;
  if (!has(value, 'letter')) return { goal: 'simplify', start: rule, given, reading };
  const setUp = {
    say: say`Replace every ${letter(input)} in the rule by ${value}.`,
    gist: 'substitute',
    hint: 'Put the whole input, in brackets, wherever the rule has its letter.',
  };
  return { goal: 'simplify', start: substitute(rule, given), setUp, reading };
});

const reaching = ofFunction(({ name, input, rule, written }, { one, all }) => {
  const output = one('output');
  const request = single(equation(rule, output), all('unknown').flatMap(lettersIn));
  const call = formula`${name}(${input})`;
  const setUp = {
    say: say`Put the rule in place of ${call}.`,
    gist: 'write an equation',
    hint: 'The output is given, and the input is wanted. Set the rule equal to the output.',
  };
  const reading = say`Solve ${formula`${name}(${input})=${output}`} for ${written}`;
  return request && { ...request, setUp, reading };
});

export const FUNCTION_WORDINGS = [
  wording(`(?:evaluate function (?:${GIVEN}value )?)?${RULE}${FIND}`, applying),
  wording(`${RULE}(?<value><V> )`, applying),
  wording(`${FIND}${RULE}`, applying),
  wording(`(?:evaluate|find value of) ${RULE}${GIVEN}(?<input><Q> )`, applying),
  wording(
    `${RULE}(?:solve (?:for |equation )?|find (?:value of )?(?<unknown><L> )if )(?<output><O> )`,
    reaching,
  ),
];
