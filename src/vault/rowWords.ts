import type { TFunction } from 'i18next';

import { shownFields, type Entry } from './model/entry';
import { fieldWithRole } from './model/roles';
import { summaryOf } from './summary';
import { bareCardNumber } from './values/cards';
import { codesOf } from './values/codeSplits';
import { isFullDate } from './values/dates';
import { expiryOf, type Expiry } from './values/expiry';
import { monthOnCard } from './values/fieldText';
import { hasCodes, remainingCodes } from './values/recoveryCodes';
import { formatDate, formatMonth } from '../i18n/formatDates';

/** At least eight digits stay hidden. Of a short number, four would give too much away. */
const LAST_FOUR = /^\d{8,}(\d{4})$/;

/** All that a row's words depend on, beside its entry. */
export interface Wording {
  t: TFunction;
  language: string;
  today: Date;
  showsLastFour: boolean;
}

export interface ExpiryWarning {
  status: 'soon' | 'expired';
  label: string;
}

/** What follows the entry's kind in its row, such as "Tom Reed" or "7 of 10 left". May be empty. */
export function rowDetailOf(
  entry: Entry,
  { t, showsLastFour }: Pick<Wording, 't' | 'showsLastFour'>,
): string {
  const lastFour = showsLastFour ? lastFourOf(entry) : null;
  return codeTallyOf(entry, t) ?? [summaryOf(entry), lastFour].filter(Boolean).join(' ');
}

/** Null unless the entry has expired, or soon will. */
export function expiryWarningOf(
  entry: Entry,
  { t, language, today }: Pick<Wording, 't' | 'language' | 'today'>,
): ExpiryWarning | null {
  const expiry = expiryOf(entry, today);
  if (!expiry || expiry.status === 'valid') return null;

  const { status, date } = expiry;
  return { status, label: expiryInWords({ status, date, category: entry.category }, t, language) };
}

/** Such as "Expired 08/26". An entry's row and its finding say the same. */
export function expiryInWords(
  {
    status,
    date,
    category,
  }: Pick<ExpiryWarning, 'status'> & Pick<Expiry, 'date'> & Pick<Entry, 'category'>,
  t: TFunction,
  language: string,
): string {
  if (date === null) return t(`expiry.${status}`);
  const written = category === 'card' ? monthOnCard(date) : dateInWords(date, language);
  return t(`expiry.dated.${status}`, { date: written });
}

/** `date` is `YYYY-MM-DD` or `YYYY-MM`. */
export function dateInWords(date: string, language: string): string {
  return isFullDate(date) ? formatDate(date, language) : formatMonth(date, language);
}

function codeTallyOf(entry: Entry, t: TFunction): string | null {
  const blocks = shownFields(entry).filter(hasCodes);
  if (blocks.length === 0) return null;
  const remaining = blocks.flatMap(remainingCodes).length;
  return t('codes.left', { remaining, total: blocks.flatMap(codesOf).length });
}

function lastFourOf(entry: Entry): string | null {
  const number = fieldWithRole(entry, 'cardNumber');
  const digits = number && LAST_FOUR.exec(bareCardNumber(number.value))?.[1];
  return digits ? `••\u00a0${digits}` : null;
}
