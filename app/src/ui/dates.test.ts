import { expect, test } from 'vitest';
import { calendarDate, dayName, timeAgo } from './dates';

const local = (time: string) => new Date(time).getTime();
const now = local('2027-01-01T00:10');

test('days follow the calendar and not the hours that have passed', () => {
  expect(dayName(local('2026-12-31T23:55'), now)).toBe('Yesterday');
  expect(dayName(local('2027-01-01T23:55'), now)).toBe('Today');
  expect(dayName(local('2027-01-02T00:00'), now)).toBe('Tomorrow');
});

test('a date names its year only when that is not this one', () => {
  expect(calendarDate(local('2026-12-20T12:00'), now)).toContain('2026');
  expect(calendarDate(local('2027-03-20T12:00'), now)).not.toContain('2027');
});

test('a moment from a clock that runs ahead reads as just now', () => {
  expect(timeAgo(now + 90_000, now)).toBe('Just now');
  expect(timeAgo(now - 200_000, now)).toBe('3 min ago');
});
