import type { Entry, Field } from '../vault/model/entry';
import { parseDate } from '../vault/values/dates';
import { namesBirthDate } from '../vault/values/labels';
import { readRegionalDate } from '../vault/values/typedDates';

/** The PINs that people make of the entry's dates of birth. */
export function birthDatePinsIn(entry: Entry): string[] {
  return entry.fields.filter(holdsBirthDate).flatMap((field) => pinsFrom(dateIn(field) ?? ''));
}

function holdsBirthDate({ role, label }: Field): boolean {
  return role === undefined ? namesBirthDate(label) : role === 'birthDate';
}

/** An imported 03/04/1985 may be either way round, and gives much the same PINs in both cases. */
function dateIn({ value, valueChangedAt }: Field): string | null {
  const typing = { order: 'dayFirst', role: 'birthDate', now: new Date(valueChangedAt) } as const;
  return parseDate(value) ?? readRegionalDate(value, typing);
}

function pinsFrom(date: string): string[] {
  const [yyyy, mm, dd] = date.split('-');
  if (!yyyy || !mm || !dd) return [];
  const [m, d] = [String(Number(mm)), String(Number(dd))];

  const withYear = [yyyy, yyyy.slice(2)].flatMap((year) => [
    ...[dd + mm, mm + dd, d + m, m + d, mm].map((start) => start + year),
    ...[mm + dd, m + d, mm].map((end) => year + end),
  ]);
  return [yyyy, dd + mm, mm + dd, ...withYear];
}
