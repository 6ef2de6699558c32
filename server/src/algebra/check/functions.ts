import { valuesOf } from './arithmetic';
import { isIdentity } from './derivation';
import type { Equality } from './equalities';
import { readingsOf, readSide, shownNumber, type Side } from './sides';
import { roleAfter } from './wording';

const NAME = String.raw`(?<![a-zA-Z\\])[a-zA-Z](?:'+|\^\{-1\})?`;
const WHOLE_CALL = new RegExp(String.raw`^(${NAME})\(([^()]+)\)$`);
const INNERMOST_BRACKETS = new RegExp(String.raw`(${NAME})?\(([^()]*)\)`, 'g');
const CONDITION = /[<>]|\\[lgn]e|«(?:when|even|odd|otherwise)»|[^¶] «if»|¶«if»/;
const MAX_NESTING = 8;
const MAX_LENGTH = 400;

/** The functions that a question and its solution define, by a rule or by a few values. */
export class Functions {
  /** Null where a name has two rules, or one that may hold for only a part of its inputs. */
  private readonly rules = new Map<string, { letter: string; body: string } | null>();
  private readonly values = new Map<string, string>();
  /** After `y = kx`, `k(4)` is a product. */
  private readonly factors = new Set<string>();

  /** Applies the known functions to both sides, unless the equality is itself a new rule. */
  read(equality: Equality): Equality {
    const right = this.applied(equality.right);
    if (!equality.left) return { ...equality, right };
    const left = this.applied(equality.left);
    const calls = Number(left !== equality.left) + Number(right !== equality.right);
    if (calls > 0 && isIdentity({ left, right })) return { ...equality, left, right };
    if (calls < 2 && this.learnRule(equality, right.letters)) return equality;
    if (/^\w$/.test(left.math)) right.letters.forEach((letter) => this.factors.add(letter));
    // `p(2) = 0` and `f(-x) = f(x)` may be tests that the function fails.
    const mayBeTest =
      left.letters.length > 0
        ? calls === 2
        : right.math === '0' || roleAfter(equality.lead, 'stated') === 'supposed';
    return mayBeTest ? equality : { ...equality, left, right };
  }

  /** `f(2) = 5`, which gives a value of the inverse too. */
  learnValue({ left, right }: Equality): void {
    const [, name = '', written = ''] = WHOLE_CALL.exec(left?.math ?? '') ?? [];
    const [input, output] = [numberIn(written), numberIn(right.math)];
    if (!input || !output || right.isFragment) return;
    this.values.set(`${name}(${input})`, output).set(`${name}^{-1}(${output})`, input);
  }

  /** False for `f(x) = 7`, which is an equation and no rule. */
  private learnRule({ left, right, lead, tail }: Equality, letters: string[]): boolean {
    const [, name, letter = ''] = WHOLE_CALL.exec(left?.math ?? '') ?? [];
    if (!name || !/^[a-z]$/i.test(letter)) return false;
    const around = `${lead.slice(-24)}${right.text}${tail.replace(/=.*/, '')}`;
    if (right.isFragment || right.readings.length === 0 || CONDITION.test(around))
      this.rules.set(name, this.rules.get(name) ?? null);
    if (!letters.includes(letter)) return false;
    const isOnly = !this.rules.has(name) && !right.math.includes(`${name}(`);
    this.rules.set(name, isOnly ? { letter, body: this.expanded(right.math) } : null);
    return true;
  }

  /** The side as it is written, but read with each known function applied. */
  private applied(side: Side): Side {
    const math = this.expanded(side.math);
    if (math === side.math) return side;
    const { readings, letters } = readSide([math]);
    return readings.length > 0 ? { ...side, readings, letters } : side;
  }

  /** Works from the inside out. Brackets that are done are written ⟨ ⟩ meanwhile. */
  private expanded(written: string): string {
    let math = written;
    for (let depth = 0; depth < MAX_NESTING && math.length <= MAX_LENGTH; depth++) {
      math = math.replace(INNERMOST_BRACKETS, (_, name: string = '', input: string) => {
        const output = name && this.outputOf(name, withBrackets(input));
        return output
          ? `⟨${output.replace(/\(/g, '⟨').replace(/\)/g, '⟩')}⟩`
          : `${name}${this.factors.has(name) ? '*' : ''}⟨${input}⟩`;
      });
    }
    return math.includes('(') || math.length > MAX_LENGTH ? written : withBrackets(math);
  }

  private outputOf(name: string, input: string): string | undefined {
    const rule = this.rules.get(name);
    if (!rule) return this.values.size > 0 ? this.values.get(`${name}(${numberIn(input)})`) : '';
    return rule.body.replace(/\\[a-z]+|[a-z]{3,}|ln|_\w|[a-z]/gi, (token) =>
      token === rule.letter ? `{(${input})}` : token,
    );
  }
}

function withBrackets(math: string): string {
  return math.replace(/⟨/g, '(').replace(/⟩/g, ')');
}

function numberIn(math: string): string | null {
  const [amount] = valuesOf(readingsOf(math));
  return amount?.im === 0 ? shownNumber(amount.re) : null;
}
