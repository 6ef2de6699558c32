import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSearch } from './search';

const table = (rows: any[] = []) =>
  new Map(
    rows.map((row, index) => [
      row.id ?? `${index}`,
      { id: `${index}`, createdAt: index, courseId: null, ...row },
    ]),
  );
const tablesOf = (rows: Record<string, any[]>) => ({
  questions: table(rows.questions),
  explanations: table(rows.explanations),
  courses: table(rows.courses),
  notes: table(rows.notes),
});
const ids = (rows: { id: string }[]) => rows.map(({ id }) => id);
const finds = (query: string, typedText: string) =>
  createSearch().questions(tablesOf({ questions: [{ typedText }] }), query).length === 1;

test.each([
  ['derivee', 'Dérivée'],
  ['函数', '求二次函数的顶点'],
  ['100%', 'Is 100% of it left?'],
  ['100%', '$100\\%$'],
  ['x^2', 'Solve $x^{2} - 9 = 0$'],
  ['x^2-9', 'x² − 9 = 0'],
  ['X²', 'x^2'],
  ['3/4', '\\(\\frac{3}{4}\\)'],
  ['2x + 3', '2x+3=11'],
  ['STRASSE', 'Die Straße'],
  ['οδος', 'ΟΔΟΣΤΡΩΜΑ'],
  [' blue  sky ', 'Why is the sky blue?'],
  ['ohm’s', "Ohm's law"],
])('"%s" finds "%s"', (query, text) => expect(finds(query, text)).toBe(true));

test.each([
  ['100%', '1000 metres'],
  ['x^2', 'x + 2'],
  ['a.c', 'abc'],
  ['sky green', 'Why is the sky blue?'],
  ['frac', '$\\frac{1}{2}$'],
])('"%s" does not find "%s"', (query, text) => expect(finds(query, text)).toBe(false));

const answer = { hint: '', steps: ['Use osmosis'], concise: '', writtenBy: 'model' };
const tables = tablesOf({
  courses: [{ id: 'bio', name: 'Biology' }],
  notes: [{ id: 'note', courseId: 'bio', text: 'Osmosis is in the exam' }],
  questions: [
    { id: 'photo', recognisedText: 'A cell swells', status: 'saved', source: 'calculator' },
    { id: 'answered', typedText: 'A cell shrinks', courseId: 'bio', status: 'explained' },
    { id: 'sampled', typedText: 'Rome', status: 'explained' },
  ],
  explanations: [
    { id: 'answered', ...answer },
    { id: 'sampled', ...answer, writtenBy: 'sample' },
  ],
});

test.each([
  ['cell', {}, ['answered', 'photo']],
  ['osmosis', {}, ['answered']],
  ['biology cell', {}, ['answered']],
  ['cell', { courseId: null }, ['photo']],
  ['', { source: 'calculator' }, ['photo']],
  ['', { status: 'saved' }, ['photo']],
  ['', { hasExplanation: true }, ['sampled', 'answered']],
] as const)('"%s" with the filters %j lists %j', (query, filters, listed) => {
  expect(ids(createSearch().questions(tables, query, filters))).toEqual(listed);
});

test('a note is found as itself, within the course filter', () => {
  expect(ids(createSearch().notes(tables, 'exam'))).toEqual(['note']);
  expect(createSearch().notes(tables, 'exam', { courseId: null })).toEqual([]);
  expect(createSearch().questions(tables, 'exam')).toEqual([]);
});

test('a query right after a start finds the newest at once, and the rest once they are prepared', async () => {
  const term = tablesOf({ questions: Array(1000).fill({ typedText: 'Dérivée' }) });
  const search = createSearch();
  const early = search.questions(term, 'de');
  expect([early[0]?.id, early.length < 1000, search.isPrepared()]).toEqual(['999', true, false]);
  await search.prepare(term);
  expect(search.questions(term, 'der')).toHaveLength(1000);
  expect(search.isPrepared()).toBe(true);
});

test('after any edits, a search that has been in use agrees with a new one', async () => {
  const text = fc.constantFrom('a', 'b', 'ab');
  const edit = fc.record({
    name: fc.constantFrom('questions', 'explanations'),
    ids: fc.array(fc.nat(40).map(String), { maxLength: 50, size: 'max' }),
    text: fc.option(text),
    createdAt: fc.nat(2),
    queries: fc.array(fc.constantFrom('', 'a', 'b', 'ab', 'a b', 'ab c', 'bio')),
  });
  const property = fc.asyncProperty(fc.array(edit), async (edits) => {
    const search = createSearch();
    let now = tables;
    await search.prepare(now);
    for (const { name, ids, text, createdAt, queries } of edits) {
      now = { ...now, [name]: new Map(now[name]) };
      for (const id of ids) {
        if (text) now[name].set(id, { id, createdAt, typedText: text, steps: [text] });
        else now[name].delete(id);
      }
      for (const query of queries)
        expect(search.questions(now, query)).toEqual(createSearch().questions(now, query));
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 40 });
});
