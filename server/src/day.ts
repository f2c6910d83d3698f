/** A day in UTC, as `YYYY-MM-DD`. */
export type Day = string;

export interface Clock {
  now(): Date;
}

const DAY_MS = 24 * 60 * 60 * 1000;

export function dayOf(time: Date): Day {
  return time.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function daysBefore(time: Date, days: number): Day {
  return dayOf(new Date(time.getTime() - days * DAY_MS));
}

export function secondsUntilNextDay(time: Date): number {
  return Math.ceil((DAY_MS - (time.getTime() % DAY_MS)) / 1000);
}
