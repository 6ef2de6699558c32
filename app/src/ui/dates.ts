/** An ISO date-time, or milliseconds since 1970. */
type Moment = string | number;

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const clock = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const dayAndMonth = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const fullDate = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const nearDays = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** "4:05 PM", or as the phone's region writes it. */
export function timeOfDay(moment: Moment): string {
  return clock.format(new Date(moment));
}

/** "Jan 9", with the year unless it is this one. */
export function calendarDate(moment: Moment, now = Date.now()): string {
  const date = new Date(moment);
  return (date.getFullYear() === new Date(now).getFullYear() ? dayAndMonth : fullDate).format(date);
}

/** "Jan 9 at 4:05 PM". */
export function dateAndTime(moment: Moment, now = Date.now()): string {
  return `${calendarDate(moment, now)} at ${timeOfDay(moment)}`;
}

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function dayName(moment: Moment, now = Date.now()): string {
  return nearDays.get(dayNumber(moment) - dayNumber(now)) ?? calendarDate(moment, now);
}

/** "Just now", "3 min ago", "2 h ago", and from then on the day. */
export function timeAgo(moment: Moment, now = Date.now()): string {
  const elapsed = now - new Date(moment).getTime();
  if (elapsed < MINUTE) return 'Just now';
  if (elapsed < HOUR) return `${Math.floor(elapsed / MINUTE)} min ago`;
  if (elapsed < DAY) return `${Math.floor(elapsed / HOUR)} h ago`;
  return dayName(moment, now);
}

/** Counts days on the phone's calendar, so two moments of one day give the same number. */
export function dayNumber(moment: Moment): number {
  const date = new Date(moment);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY;
}
