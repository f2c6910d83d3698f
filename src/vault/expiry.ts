import dayjs, { type Dayjs } from 'dayjs';

import { parseDate } from './dates';
import type { Entry } from './entry';
import { fieldWithRole } from './templates';

const WARNING_MONTHS = { card: 1, idDocument: 6 };
const REMINDER_HOUR = 9;
/** iOS keeps no more pending notifications than this. */
const MAX_REMINDERS = 64;

export type ExpiringCategory = keyof typeof WARNING_MONTHS;
export type ExpiryStatus = 'valid' | 'soon' | 'expired';

export interface Expiry {
  status: ExpiryStatus;
  /** The last good day as `YYYY-MM-DD`, or the last good month as `YYYY-MM`. */
  date: string;
}

export interface ReminderTime {
  at: Date;
  category: ExpiringCategory;
  status: 'soon' | 'expired';
}

interface Timeline {
  category: ExpiringCategory;
  date: string;
  /** The local midnight at which each status begins. */
  soon: Dayjs;
  expired: Dayjs;
}

/** Null unless the entry is a card or document with a readable expiry date. */
export function expiryOf(entry: Entry, now: Date): Expiry | null {
  const timeline = timelineOf(entry);
  if (!timeline) return null;
  const { date, soon, expired } = timeline;
  if (soon.isAfter(now)) return { status: 'valid', date };
  return { status: expired.isAfter(now) ? 'soon' : 'expired', date };
}

/** The coming mornings on which a status changes, soonest first. */
export function reminderTimes(entries: readonly Entry[], now: Date): ReminderTime[] {
  // This runs after every change, so a date that many cards share is worked out once.
  const live = entries.filter((entry) => !entry.deleted);
  const byDate = new Map(live.map((entry) => [`${entry.category} ${expiryText(entry)}`, entry]));
  const coming = [...byDate.values()].flatMap(remindersOf).filter(({ at }) => at > now);
  const distinct = new Map(
    coming.map((time) => [`${time.at.getTime()} ${time.category} ${time.status}`, time]),
  );
  return [...distinct.values()]
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_REMINDERS);
}

function remindersOf(entry: Entry): ReminderTime[] {
  const timeline = timelineOf(entry);
  if (!timeline) return [];
  return (['soon', 'expired'] as const).map((status) => ({
    at: timeline[status].hour(REMINDER_HOUR).toDate(),
    category: timeline.category,
    status,
  }));
}

function timelineOf(entry: Entry): Timeline | null {
  const { category } = entry;
  if (entry.deleted || (category !== 'card' && category !== 'idDocument')) return null;
  const date = parseDate(expiryText(entry));
  if (date === null) return null;

  // Unlike `new Date`, dayjs reads a bare date as local time.
  const unit = date.length === 'YYYY-MM'.length ? 'month' : 'day';
  const expired = dayjs(date).add(1, unit);
  return { category, date, soon: expired.subtract(WARNING_MONTHS[category], 'month'), expired };
}

function expiryText(entry: Entry): string {
  return fieldWithRole(entry, 'expiry')?.value ?? '';
}
