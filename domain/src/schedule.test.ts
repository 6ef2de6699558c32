import fc from 'fast-check';
import { DefaultScheduler, Rating } from 'ts-fsrs';
import { expect, test } from 'vitest';
import { dueOn, inTurn, scheduleOf, standingOf } from './schedule';
import { OUTCOMES, studyCollections, studyWrites } from './study';

const DAY = 86_400_000;
const START = new Date(2030, 0, 10, 21).getTime();
const asked = { typedText: '2x=8', correctedText: null };
const question = { id: 'q', courseId: null, ...asked };
const explanation = { id: 'q', writtenBy: 'algebra', asked, createdAt: START };

function logOf(...entries) {
  const reviewLogs = new Map();
  for (const [day, event] of entries) {
    const args = { questionId: 'q', event, at: START + day * DAY };
    studyWrites['review.log'].apply(args, { reviewLogs }, 'user');
  }
  return reviewLogs.get('q');
}

const after = (...entries) => standingOf(question, explanation, logOf(...entries));
const dueDay = (...entries) => (after(...entries).dueAt - START) / DAY;

test('a question explained in the evening is due from the next morning', () => {
  expect(dueOn([after()], new Date(2030, 0, 10, 23, 59).getTime())).toEqual([]);
  expect(dueOn([after()], new Date(2030, 0, 11, 0, 0).getTime())).toHaveLength(1);
});

test('the more help a review needed, the sooner the question comes back', () => {
  const [unaided, hint, steps, unsolved] = OUTCOMES.map((last) => dueDay([1, 'hint'], [3, last]));
  expect(unaided).toBeGreaterThan(hint);
  expect(hint).toBeGreaterThan(steps);
  expect(steps).toBeGreaterThan(unsolved);
});

test("the dates are those of ts-fsrs's own scheduler", async () => {
  const scheduler = await DefaultScheduler({ version: 'FSRS-6', enableShortTerm: false });
  let card = scheduler.newCard({ now: new Date(START) });
  for (const [day, grade] of [
    [1, Rating.Again],
    [2, Rating.Good],
    [9, Rating.Hard],
    [20, Rating.Easy],
  ])
    ({ card } = scheduler.review({ card, grade, now: new Date(START + day * DAY) }));
  expect(after([1, 'unsolved'], [2, 'hint'], [9, 'steps'], [20, 'unaided']).dueAt).toBe(
    card.dueAt.getTime(),
  );
});

test('a well-known question waits 180 days at most, and one day once it is not solved', () => {
  const known = [1, 9, 80].map((day) => [day, 'unaided']);
  expect(dueDay(...known)).toBe(260);
  expect(dueDay(...known, [260, 'unsolved'])).toBe(261);
});

test('solving a question again the same evening does not lengthen its wait', () => {
  expect(dueDay([1, 'unaided'], [1.125, 'unaided']) - 1.125).toBe(dueDay([1, 'unaided']) - 1);
});

test('a retired question is never due, and comes back with its schedule', () => {
  const retired = after([1, 'hint'], [2, 'retired']);
  expect([dueOn([retired], START + 999 * DAY), inTurn([retired])]).toEqual([[], []]);
  expect(after([1, 'hint'], [2, 'retired'], [9, 'returned'])).toEqual(after([1, 'hint']));
});

test('a new answer is due the next day, whatever came before', () => {
  const again = { ...explanation, createdAt: START + 2 * DAY };
  expect(standingOf(question, again, logOf([1, 'unaided']))).toMatchObject({
    latest: null,
    dueAt: START + 3 * DAY,
  });
});

test.each([
  ['a sample answer', question, { ...explanation, writtenBy: 'sample' }, 0],
  ['an answer to other words', { ...question, typedText: '2x=6' }, explanation, 0],
  ['a question moved to another course', { ...question, courseId: 'c' }, explanation, 1],
])('whether %s is scheduled', (_, saved, answer, count) => {
  const [questions, explanations] = [saved, answer].map((row) => new Map([['q', row]]));
  expect(scheduleOf({ questions, explanations, reviewLogs: new Map() })).toHaveLength(count);
});

test('two logs merge into the same one in either order, also through resending', () => {
  const event = fc.constantFrom(...OUTCOMES, 'retired', 'returned');
  const entries = fc.array(fc.tuple(fc.nat(30), event), { minLength: 1 });
  fc.assert(
    fc.property(entries, entries, (mine, theirs) => {
      const merged = logOf(...mine, ...theirs);
      expect(logOf(...theirs, ...mine, ...mine)).toEqual(merged);
      const reviewLogs = new Map([['q', logOf(...theirs)]]);
      for (const { args } of studyCollections.reviewLogs.resend(logOf(...mine), logOf(...theirs)))
        studyWrites['review.log'].apply(args, { reviewLogs }, 'user');
      expect(reviewLogs.get('q')).toEqual(merged);
      expect(studyCollections.reviewLogs.resend(logOf(...mine), merged)).toEqual([]);
      expect(standingOf(question, explanation, merged).dueAt).toBeGreaterThan(START);
    }),
    { seed: 1 },
  );
});
