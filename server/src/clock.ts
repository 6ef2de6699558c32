/** The time in milliseconds since 1970. Every rule about time reads this, never the database's. */
export interface Clock {
  now(): number;
}

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function dateOn(clock: Clock, offsetMs = 0): Date {
  return new Date(clock.now() + offsetMs);
}

/** A time that a phone reports. Its clock may be wrong, but nothing has happened in the future. */
export function reportedDate(clock: Clock, time: number): Date {
  return new Date(Math.min(time, clock.now()));
}
