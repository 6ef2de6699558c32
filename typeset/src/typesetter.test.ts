import { describe, expect, test } from 'vitest';
import { createTypesetter } from './typesetter';

const tex = String.raw;
const typesetter = createTypesetter();
const typeset = async (tex: string, display = false) =>
  (await typesetter.typeset([{ tex, display }]))[0];
const svgOf = async (tex: string) =>
  (await typeset(tex))!.pieces.map((piece) => piece.svg).join('');

describe('the typesetter', () => {
  test.each([
    tex`\begin{aligned}3y&=12\\y&=4\end{aligned}`,
    tex`\begin{align*}a&=b\tag{1}\label{a}\\c&=d\end{align*}`,
    tex`\left(\begin{array}{c|c}1&2\\\hline 3&4\\5&6\\7&8\end{array}\right)`,
    tex`\ce{2Mg + O2 -> 2MgO}`,
    tex`\ce{N2 + 3H2 <=> 2NH3}`,
    tex`\mathbb{R}\mathcal{L}\mathscr{F}\mathfrak{g}\boldsymbol{v}\therefore\checkmark\square`,
    tex`\boxed{\cancel{2}x}\color{red}90\degree`,
    tex`9.8\text{ m/s^2}, 3\text{ \mu m}, \text{R&D costs $5}`,
    tex`a &= b \\ &= c`,
  ])('draws %s as paths in the current colour', async (source) => {
    expect(await svgOf(source)).toMatch(
      /^(<svg [^>]+>(<path [^>]*"currentColor"[^>]+>)+<\/svg>)+$/,
    );
  });

  test('parts a long sum into pieces that fit a small phone, with gaps between them', async () => {
    const sum = 'a^9+9a^8b+36a^7b^2+84a^6b^3+126a^5b^4+126a^4b^5+84a^3b^6+36a^2b^7+9ab^8+b^9';
    for (const display of [false, true]) {
      const [first, ...rest] = (await typeset(sum, display))!.pieces;
      expect(first!.gapBefore).toBe(0);
      expect(rest).toHaveLength(9);
      for (const piece of rest) {
        expect(piece.width).toBeLessThan(5);
        expect(piece.gapBefore).toBeCloseTo(4 / 18);
      }
    }
  });

  test('marks the pieces that begin inside brackets', async () => {
    const { pieces } = (await typeset('2(x-1)+[y-3]=4'))!;
    expect(pieces.map((piece) => piece.inBrackets)).toEqual([false, true, false, true, false]);
  });

  test('measures how far a formula reaches below the baseline', async () => {
    const depth = async (source: string, display = false) =>
      (await typeset(source, display))!.pieces[0]!.depth;
    expect(await depth('x')).toBeCloseTo(0, 1);
    expect(await depth(tex`\frac12`)).toBeCloseTo(0.35, 1);
    expect(await depth(tex`\frac12`, true)).toBeCloseTo(0.69, 1);
  });

  test.each(['面积', 'площадь', 'مساحة المثلث', 'क्षेत्रफल', 'área'])(
    'keeps the words %s whole',
    async (words) => {
      expect(await svgOf(`S=\\text{${words}}`)).toContain(`>${words}</text>`);
    },
  );

  test('keeps markup in a formula inert', async () => {
    expect(await svgOf(tex`\text{я</text><script>}`)).not.toContain('<script');
  });

  test.each([
    tex`\frac{1}{`,
    tex`\nosuchcommand`,
    tex`\href{https://example.com}{x}`,
    tex`\require{html}`,
    tex`\style{color:red}{x}`,
    tex`\def\a{\a\a}\a`,
  ])('refuses %s, and typesets its neighbour', async (source) => {
    const results = await typesetter.typeset([source, 'x'].map((tex) => ({ tex, display: false })));
    expect(results).toMatchObject([null, { spoken: 'x' }]);
  });

  test.each([
    ['size', tex`\rule{9999em}{9999em}`],
    ['length', 'x+'.repeat(3000)],
    ['depth', `${'{'.repeat(2400)}x${'}'.repeat(2400)}`],
    ['expansion', tex`\ce{${'H2'.repeat(2400)}}`],
    ['columns', tex`\begin{array}{*{99999999}{c}}x\end{array}`],
  ])('refuses a formula of unbounded %s', async (_, source) => {
    expect(await typeset(source)).toBeNull();
  });

  test('draws nested bold once', async () => {
    expect(await svgOf(tex`\pmb{\pmb{\pmb{x}}}`)).toBe(await svgOf(tex`\boldsymbol{x}`));
  });

  test.each([tex`\DeclareMathOperator{\sin}{cos}`, tex`\renewcommand{\sin}{2}`, tex`\let\sin\cos`])(
    'lets nothing of %s reach the next formula',
    async (definition) => {
      const before = await svgOf(tex`\sin x`);
      await typeset(definition);
      expect(await svgOf(tex`\sin x`)).toBe(before);
    },
  );

  test.each([
    ['x^2-3=y_1', 'x squared minus 3 equals y sub 1'],
    [
      tex`\frac{x+1}{2}\le\sqrt{3}`,
      'the fraction x plus 1 over 2, end fraction is at most the square root of 3',
    ],
    [tex`\int_0^1 e^{x}`, 'the integral from 0 to 1 of e to the power x'],
    [tex`\sin 30^\circ`, 'sine 30 degrees'],
    [tex`50% \times 8`, '50 percent times 8'],
    [tex`\ce{2Mg + O2 -> 2MgO}`, '2 Mg plus O sub 2 yields 2 MgO'],
  ])('reads %s aloud', async (source, spoken) => {
    expect((await typeset(source))!.spoken).toBe(spoken);
  });
});
