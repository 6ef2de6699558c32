import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formulasOf, linesOf } from './blocks';
import { parseReading } from './parse';
import { plainText } from './plainText';

const tex = String.raw;
const spansOf = (text: string) => linesOf(parseReading(text)).flat();
const marked = (text: string, mark: 'bold' | 'italic') =>
  spansOf(text).flatMap((span) => (span.kind === 'text' && span[mark] ? span.text : []));

describe('parseReading', () => {
  test('hides the marks of headings, emphasis, lists, quotations and rules', () => {
    const text = '## Plan\nA **bold** *idea*\n\n---\n3. one\n   * two\n\n> three';
    const kinds = parseReading(text).map((block) => block.kind);
    expect(kinds).toEqual(['heading', 'paragraph', 'rule', 'list', 'quote']);
    expect(plainText(text)).toBe('Plan\nA bold idea\n3. one\n• two\nthree');
  });

  test('shows two prices, one of them bold', () => {
    const text = 'She pays **$3.20** and keeps $6.80.';
    expect(plainText(text)).toBe('She pays $3.20 and keeps $6.80.');
    expect(marked(text, 'bold')).toEqual(['$3.20']);
  });

  test('makes no italics of subscripts, conjugates or products', () => {
    const text = tex`$\bar{v}_{1}+\bar{v}_{2}$, $z^*w^*$ and 2*3*4`;
    expect(marked(text, 'italic')).toEqual([]);
    expect(formulasOf(parseReading(text))).toHaveLength(2);
    expect(plainText(text)).toContain('2*3*4');
  });

  test.each([
    'C# and problem #4',
    '# of apples = 5',
    '2**3 + 4**2 and 2 ** 3 and (a)*(b)*(c)',
    'x_1 + y_1 fills the blank ____',
    'about ~5 or ~6',
    '\\begin{aligned}x&=1\\\\\ny&=',
    'if a<b and b>c',
    '[2+3](4) and [1]: note',
    '<script>alert(1)</script>',
    tex`\href{https://example.com}{here}`,
    'a slot \ue0000\ue001 of our own',
  ])('leaves %j as it is', (text) => {
    expect(plainText(text)).toBe(text);
  });

  test('leaves code as it is', () => {
    expect(plainText('`2**3` and `**a**`\n```py\n# $x$ **b**\n```')).toBe(
      '2**3 and **a**\n# $x$ **b**',
    );
  });

  test.each(['**答案：**是', '**Answer:**$x$', '**Step 1: **Add', '    * **Indented** item'])(
    'closes the bold of %j',
    (text) => {
      expect(marked(text, 'bold')).toHaveLength(1);
      expect(plainText(text)).not.toContain('*');
    },
  );

  test('keeps the words of a link or a picture, and not its address', () => {
    const text = '![a graph](https://example.com/a.png) and [more](javascript:alert(1))';
    expect(plainText(text)).toBe('a graph and more');
  });

  test.each(['$|x-1|$', '|x-1|'])('keeps the absolute value %s in one cell', (cell) => {
    expect(plainText(`| f | y |\n|---|---|\n| ${cell} | 2 |`)).toBe('f\ty\n|x-1|\t2');
  });

  test('keeps cells that have no heading', () => {
    expect(plainText('|a|b|\n|-|-|\n|1|2|3|')).toBe('a\tb\t\n1\t2\t3');
  });

  test('shows the source of math that is never closed, and reads the rest', () => {
    expect(plainText(tex`Take \(\frac{a}{b} and **go**`)).toBe(tex`Take \(\frac{a}{b} and go`);
  });

  test('sets display math apart, with the full stop after it', () => {
    expect(parseReading('So\n\\[\nk^2=16\n\\]. Then')).toMatchObject([
      { kind: 'paragraph', spans: [{ text: 'So' }] },
      { kind: 'math', tex: tex`k^2=16\text{.}`, display: true },
      { kind: 'paragraph', spans: [{ text: 'Then' }] },
    ]);
  });

  test('reads a formula on several lines of a quotation', () => {
    expect(formulasOf(parseReading('> $$\n> x=1\n> $$'))).toMatchObject([{ tex: 'x=1' }]);
  });

  test('reads entities, line breaks and scripts written as HTML', () => {
    expect(plainText('H<sub>2</sub>O &lt; 3<br>AT&T')).toBe('H_2O < 3\nAT&T');
  });

  test('loses no word and leaks no slot, whatever marks surround them', () => {
    const marks = ['*', '**', '_', '# ', '> ', '- ', '1. ', '|', '|-|', '~~', '[', ']', '<', '`x`'];
    const unit = fc.constantFrom(...marks, ' word ', ' word ', ' $y$ ', '\n', '\n\n', '    ');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), (text) => {
        fc.pre(!text.includes('~~~'));
        const shown = plainText(text);
        expect(shown.match(/word|y/g)).toEqual(text.match(/word|y/g));
        expect(shown).not.toMatch(/[\ue000\ue001]/);
      }),
      { seed: 2, numRuns: 1500 },
    );
  });

  // At this length a quadratic parser runs into the test's time limit, or out of stack.
  test.each(['$', '$1 ', '*', '*a ', '_', '[', '[a](', '>', '>     ', '\\(', '`', '|'])(
    'reads a flood of %j',
    (mark) => {
      expect(plainText(`${mark.repeat(300_000 / mark.length)}\nend`)).toContain('end');
    },
  );
});

test('plainText writes math as a student would type it', () => {
  expect(plainText(tex`$\frac{x^{2}+1}{3} \times \sqrt{2} \le 2\frac{1}{2}\pi\text{ cm}$`)).toBe(
    '(x^2+1)/3 × √2 ≤ 2 1/2π cm',
  );
});
