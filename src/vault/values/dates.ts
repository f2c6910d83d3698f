import { toAsciiDigits } from './digits';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const YEAR = '(?<year>(?:19|20|21)\\d\\d)';
const MONTH = '(?<month>\\d\\d?|[a-z]{3,9})';
const DAY = '(?<day>\\d\\d?)(?:st|nd|rd|th)?';

/**
 * The ways to write a date, with a space for any separator. Only a card's month and year may
 * leave out the century: in 27/08/31, nothing says which number is the year.
 */
const LAYOUTS = [
  `${YEAR} ${MONTH}(?: ${DAY})? ?`,
  `${DAY} ${MONTH} ${YEAR} ?`,
  `${MONTH}(?: ${DAY})? ${YEAR} ?`,
  `${YEAR} ?[年년] ?${MONTH} ?[月월](?: ?${DAY} ?[日일])?`,
  `${DAY}(?<month>[a-z]{3,9})${YEAR}`,
  `${YEAR}(?<month>\\d\\d)(?<day>\\d\\d)?`,
  `(?<day>\\d\\d)(?<month>\\d\\d)${YEAR}`,
  `(?<month>\\d\\d)(?<day>\\d\\d)${YEAR}`,
  '(?<month>\\d\\d?) (?<year>\\d\\d)',
  '(?<month>\\d\\d)(?<year>\\d\\d)',
].map((layout) => new RegExp(`^${layout}$`));

/** Dates copied from Arabic text carry these invisible marks. */
const DIRECTION_MARKS = /\p{Cf}/gu;
const SEPARATORS = /[\s,./\u2010-\u2015-]+/g;

/** `YYYY-MM-DD` or `YYYY-MM`. Null unless the text can mean exactly one real date. */
export function parseDate(text: string): string | null {
  const [reading = null, ...others] = readingsOf(text);
  return others.length === 0 ? reading : null;
}

/** True for a date such as 03/04/2027, which could be day-first or month-first. */
export function isAmbiguousDate(text: string): boolean {
  return readingsOf(text).length > 1;
}

/** Like `parseDate`, but an ambiguous date gives the later of its readings. */
export function latestReadingOf(text: string): string | null {
  return readingsOf(text).sort().pop() ?? null;
}

/** True for a real day written as `YYYY-MM-DD`. */
export function isFullDate(text: string): boolean {
  return text.length === 'YYYY-MM-DD'.length && parseDate(text) === text;
}

/** In lower case and ASCII digits, with a space for any separator. */
export function plainDateText(text: string): string {
  return toAsciiDigits(text.normalize('NFKC'))
    .replace(DIRECTION_MARKS, '')
    .trim()
    .replace(SEPARATORS, ' ')
    .toLowerCase();
}

function readingsOf(text: string): string[] {
  const plain = plainDateText(text);
  const readings = LAYOUTS.flatMap((layout) => {
    const { year, month, day } = layout.exec(plain)?.groups ?? {};
    return year && month ? (realDate(year, month, day) ?? []) : [];
  });
  return [...new Set(readings)];
}

function realDate(yearText: string, monthText: string, dayText?: string): string | null {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const month = monthNumber(monthText);
  if (month < 1 || month > 12) return null;
  if (dayText === undefined) return `${year}-${twoDigits(month)}`;

  const day = Number(dayText);
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  if (day < 1 || day > lastDay) return null;
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}

/** 0 for a word that names no month. */
function monthNumber(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  return MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

function twoDigits(number: number): string {
  return String(number).padStart(2, '0');
}
