import type { ChildProcess } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { afterAll, expect, test } from 'vitest';
import { createAlgebra } from './algebra';

// With no time limit to speak of, only the limits on size can decline the monsters below.
const algebra = createAlgebra(10 * 60_000);
afterAll(() => algebra.close());

test('questions asked at once, before the child process has started, each get their own answer', async () => {
  const solutions = await Promise.all(['2x=8', 'Who was Euler?', '3x=9'].map(algebra.solve));
  expect(solutions.map((solution) => solution?.finalAnswer)).toEqual(['x=4', undefined, 'x=3']);
});

test('monsters are declined by their size, and the next question is answered', async () => {
  const monsters = [
    '9^{9^{9}}',
    '(x+y+z)^{500}',
    `${'('.repeat(5000)}1${')'.repeat(5000)}`,
    'x^{99999999}-x=0',
    '(2*10^3)^99999999',
    Array(110).fill('(x+1)').join('*'),
  ];
  expect(await Promise.all(monsters.map(algebra.solve))).toEqual(monsters.map(() => null));
  expect(await algebra.solve('1+1')).toMatchObject({ finalAnswer: '2' });
});

test('work that outlasts the time limit is declined', async () => {
  const hasty = createAlgebra(0);
  try {
    expect(await hasty.solve('3x+2y-z=4, 2x-3y+4z=8, 5x+y+2z=13')).toBeNull();
  } finally {
    await hasty.close();
  }
});

test('it closes even after Ctrl-C has ended its child', async () => {
  const spawned = new Promise<ChildProcess>((resolve) =>
    subscribe('child_process', (news: any) => resolve(news.process)),
  );
  const interrupted = createAlgebra();
  await interrupted.warm();
  const child = await spawned;
  child.kill('SIGINT');
  await once(child, 'exit');
  await expect(interrupted.close()).resolves.toBeUndefined();
});
