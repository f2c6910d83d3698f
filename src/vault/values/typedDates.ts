import dayjs from 'dayjs';

import { isFullDate, parseDate, plainDateText } from './dates';

const PARTS = {
  dayFirst: ['day', 'month', 'year'],
  monthFirst: ['month', 'day', 'year'],
  yearFirst: ['year', 'month', 'day'],
} as const;

export type DateOrder = keyof typeof PARTS;
type DateParts = Record<'day' | 'month' | 'year', string>;

/** How a region writes a date in numbers. */
export interface DateStyle {
  order: DateOrder;
  separator: string;
}

interface Typing {
  order: DateOrder;
  role: string | undefined;
  now: Date;
}

/** How many years from today a two-digit year may lie. Any other field could mean either century. */
const LIKELY_YEARS: Record<string, { back: number; ahead: number }> = {
  birthDate: { back: 100, ahead: 0 },
  issuedOn: { back: 70, ahead: 1 },
  expiry: { back: 30, ahead: 50 },
};

const YEAR_LAST = /^(\d\d?) (\d\d?) (\d\d|\d{4}) ?$/;
const YEAR_LAST_IN_DIGITS = /^(\d\d)(\d\d)(\d\d|\d{4})$/;

/**
 * The day, as `YYYY-MM-DD`, that text with the year last means in a region's order. Null for any
 * other text, which is for `parseDate` to read or refuse.
 */
export function readRegionalDate(text: string, { order, role, now }: Typing): string | null {
  const numbers = numbersOf(text);
  if (!numbers || order === 'yearFirst') return null;
  const [first, second, year] = numbers;
  const monthAndDay = order === 'dayFirst' ? `${second}-${first}` : `${first}-${second}`;
  if (year.length === 4) return parseDate(`${year}-${monthAndDay}`);

  const likely = role && LIKELY_YEARS[role];
  if (!likely) return null;
  const earliest = dayjs(now).subtract(likely.back, 'year');
  const latest = dayjs(now).add(likely.ahead, 'year');
  const dates = ['19', '20', '21'].map((century) => parseDate(`${century}${year}-${monthAndDay}`));
  return dates.find((date) => date && earliest.isBefore(date) && !latest.isBefore(date)) ?? null;
}

/** True for text such as 04/03/29, which would be a real day with all four digits of its year. */
export function lacksCentury(text: string): boolean {
  const numbers = numbersOf(text);
  if (!numbers || parseDate(text)) return false;
  const [first, second, last] = numbers;
  return [
    `20${last}-${second}-${first}`,
    `20${last}-${first}-${second}`,
    `20${first}-${second}-${last}`,
  ].some((date) => parseDate(date) !== null);
}

/** A `YYYY-MM-DD` as a region writes it. Any other text is left as it is. */
export function writeRegionalDate(date: string, style: DateStyle): string {
  if (!isFullDate(date)) return date;
  const [year = '', month = '', day = ''] = date.split('-');
  return joinDateParts({ year, month, day }, style);
}

export function joinDateParts(parts: DateParts, { order, separator }: DateStyle): string {
  return PARTS[order].map((name) => parts[name]).join(separator);
}

function numbersOf(text: string): [string, string, string] | null {
  const plain = plainDateText(text);
  const [, first, second, last] = YEAR_LAST.exec(plain) ?? YEAR_LAST_IN_DIGITS.exec(plain) ?? [];
  return first && second && last ? [first, second, last] : null;
}
