import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { splitMath } from './math';

const tex = String.raw;
const formulas = (text: string) => splitMath(text).flatMap((s) => (s.kind === 'math' ? s.tex : []));

describe('splitMath', () => {
  test.each([
    [tex`Take \(k=4\).`, ['k=4']],
    ['\\[\nk^2=16\n\\]', ['k^2=16']],
    ['$$a+b$$ and $ c + d $ and $e$$f$', ['a+b', 'c + d', 'e', 'f']],
    ['Pens cost $5 and $10, so $2x+5=15$.', ['2x+5=15']],
    [tex`It costs $\$5$ or \$6, and $7$ is odd.`, [tex`\$5`, '7']],
    ['价格是$5，另一个是$x$。', ['x']],
    [
      tex`\begin{aligned}3y&=12\\y&=4\end{aligned}`,
      [tex`\begin{aligned}3y&=12\\y&=4\end{aligned}`],
    ],
    [tex`\[a\\[2pt]b\]`, [tex`a\\[2pt]b`]],
    [tex`$\ce{2Mg + O2 -> 2MgO}$`, [tex`\ce{2Mg + O2 -> 2MgO}`]],
    [tex`$a \neq 0,\ \nabla f$`, [tex`a \neq 0,\ \nabla f`]],
    [tex`So it is \boxed{\frac{1}{2}}.`, [tex`\boxed{\frac{1}{2}}`]],
    [tex`About 5 \times 10^{-3} metres (\Delta L)`, [tex`5 \times 10^{-3}`, tex`\Delta L`]],
    [tex`First \(\frac{x}{2} and then \(y\).`, ['y']],
    ['$$x+1\n\nThen we have $$y$$', ['y']],
  ])('finds the math of %j', (text, expected) => {
    expect(formulas(text)).toEqual(expected);
  });

  test.each([
    'She pays **$3.20** and keeps $6.80.',
    'From $5-$10, or $20 + $30 = $50',
    'Il paie 5$ et 10$ puis 3 $ ou 4 $.',
    'Price ($) | Cost ($)',
    'Set $HOME and $PATH',
    'In code, `$x$` is text',
    '```\n\\(x\\)\n```',
    tex`C:\times\new`,
    tex`Never closed: \(\frac{1}{2} + x`,
    tex`Never closed: $\frac{1}{2} + x`,
  ])('finds no math in %j', (text) => {
    expect(splitMath(text)).toEqual([{ kind: 'text', text }]);
  });

  test('tells display math from math in a sentence', () => {
    const segments = splitMath(tex`$a$\(b\)\[c\]$$d$$`);
    expect(segments.map((s) => s.kind === 'math' && s.display)).toEqual([false, false, true, true]);
  });

  test('keeps an environment whole when another of its kind is inside', () => {
    const nested = tex`\begin{matrix}\begin{matrix}1\end{matrix}&2\end{matrix}`;
    expect(formulas(nested)).toEqual([nested]);
  });

  test('loses no character of any text', () => {
    const marks = tex`$ $$ \( \) \[ \] \ { } ^{ \frac \pi \begin{cases} \end{cases} 5 x and`;
    const unit = fc.constantFrom(...marks.split(' '), ' ', '\n', '`', '```');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (text) => {
        const parts = splitMath(text).map((s) => (s.kind === 'math' ? s.source : s.text));
        expect(parts.join('')).toBe(text);
        expect(parts).not.toContain('');
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
