import dayjs from 'dayjs';

import { text } from './json';

// Times are milliseconds since 1970, and NaN when they cannot be read.

/** Such as "2024-03-05T09:30:00.123456Z", where the zone or the whole time of day may be missing. */
const ISO_TIME = /^\d{4}-\d\d-\d\d(?:[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:\d\d)?)?$/;
/** What `Date`'s own `toString` writes, such as "Tue Mar 05 2024 09:30:00 GMT+0100 (CET)". */
const WRITTEN_BY_DATE = /^\w{3} \w{3} \d\d \d{4} \d\d:\d\d:\d\d GMT[+-]\d{4}/;

/**
 * Reads only the two forms that every engine must. Node would guess at "3/5/2024", while the phone
 * refuses it.
 */
export function parseTime(value: unknown): number {
  const written = text(value).trim();
  if (ISO_TIME.test(written)) return Date.parse(written.replace(' ', 'T'));
  return Date.parse(WRITTEN_BY_DATE.exec(written)?.[0] ?? '');
}

export function fromUnixSeconds(value: unknown): number {
  return Number(text(value)) * 1000;
}

/** As `YYYY-MM-DD`, or null for no real time. */
export function dayInUtc(time: number): string | null {
  return dayjs(time).isValid() ? new Date(time).toISOString().replace(/T.*/, '') : null;
}

/** Like `dayInUtc`, but in the phone's time zone. */
export function localDay(time: number): string | null {
  return dayjs(time).isValid() ? dayjs(time).format('YYYY-MM-DD') : null;
}
