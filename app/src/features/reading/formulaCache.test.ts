import type { Formula } from '@sqo/domain/formulas';
import { expect, test } from 'vitest';
import { createFormulaCache } from './formulaCache';

const inline = (tex: string) => ({ tex, display: false });

function setUp(svg = '<svg/>') {
  const typesetter = {
    batches: [] as string[][],
    down: false,
    async typeset(formulas: readonly Formula[]) {
      if (this.down) throw new Error('The page is gone');
      this.batches.push(formulas.map(({ tex }) => tex));
      const pieces = [{ svg, width: 1, height: 1, depth: 0, gapBefore: 0 }];
      return formulas.map(({ tex }) => (tex === 'invalid' ? null : { pieces, spoken: tex }));
    },
  };
  return { typesetter, cache: createFormulaCache(typesetter) };
}

test('what is asked for in one tick is typeset in one batch, each formula once', async () => {
  const { typesetter, cache } = setUp();
  await Promise.all([cache.load([inline('a'), inline('b')]), cache.load([inline('b')])]);
  expect(typesetter.batches).toEqual([['a', 'b']]);
});

test('a formula is known at once the next time, also if it is invalid', async () => {
  const { cache } = setUp();
  const formulas = [inline('a'), inline('invalid')];
  await cache.load(formulas);
  const known = cache.known([...formulas, { tex: 'a', display: true }]);
  expect([...known.values()]).toMatchObject([{ spoken: 'a' }, null]);
});

test('a failure of the typesetter is not remembered', async () => {
  const { typesetter, cache } = setUp();
  typesetter.down = true;
  expect([...(await cache.load([inline('a')])).values()]).toEqual([null]);
  expect(cache.known([inline('a')]).size).toBe(0);
});

test('the oldest formulas are forgotten, but a large batch still arrives whole', async () => {
  const { cache } = setUp('x'.repeat(3_000_000));
  const formulas = ['a', 'b', 'c'].map(inline);
  expect((await cache.load(formulas)).size).toBe(3);
  expect([...cache.known(formulas).values()]).toMatchObject([{ spoken: 'b' }, { spoken: 'c' }]);
});
