import dayjs, { type Dayjs } from 'dayjs';

import { isFullDate, parseDate } from './dates';
import { forEachInSlices } from '../../lib/slices';
import type { Entry } from '../model/entry';
import { fieldWithRole } from '../model/roles';

/** Memberships and software licences are in the category Other. */
const WARNING_MONTHS = { card: 1, idDocument: 6, other: 1 };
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

interface Expiring {
  category: ExpiringCategory;
  dateText: string;
}

interface Timeline {
  date: string;
  /** The local midnight at which each status begins. */
  soon: Dayjs;
  expired: Dayjs;
}

/** Null unless the entry is of a category that expires, and has a readable expiry date. */
export function expiryOf(entry: Entry, now: Date): Expiry | null {
  const expiring = asExpiring(entry);
  const timeline = expiring && timelineOf(expiring);
  if (!timeline) return null;
  const { date, soon, expired } = timeline;
  if (soon.isAfter(now)) return { status: 'valid', date };
  return { status: expired.isAfter(now) ? 'soon' : 'expired', date };
}

/** The coming mornings on which a status changes, soonest first. */
export async function reminderTimes(entries: readonly Entry[], now: Date): Promise<ReminderTime[]> {
  // This runs after every change, so a date that many cards share is worked out once.
  const expiring = entries.map(asExpiring).filter((item) => item !== null);
  const byDate = new Map(expiring.map((item) => [`${item.category} ${item.dateText}`, item]));

  const coming = new Map<string, ReminderTime>();
  await forEachInSlices([...byDate.values()], (item) => {
    for (const time of remindersOf(item)) if (time.at > now) coming.set(sortKeyOf(time), time);
  });
  const soonest = [...coming.keys()].sort().slice(0, MAX_REMINDERS);
  return soonest.flatMap((key) => coming.get(key) ?? []);
}

/** Orders the reminders of one morning too, so that the entries' own order makes no difference. */
function sortKeyOf({ at, category, status }: ReminderTime): string {
  return `${at.toISOString()} ${category} ${status}`;
}

function remindersOf(expiring: Expiring): ReminderTime[] {
  const timeline = timelineOf(expiring);
  if (!timeline) return [];
  return (['soon', 'expired'] as const).map((status) => ({
    at: timeline[status].hour(REMINDER_HOUR).toDate(),
    category: expiring.category,
    status,
  }));
}

function timelineOf({ category, dateText }: Expiring): Timeline | null {
  const date = parseDate(dateText);
  if (date === null) return null;

  const unit = category === 'card' || !isFullDate(date) ? 'month' : 'day';
  // Unlike `new Date`, dayjs reads a bare date as local time.
  const expired = dayjs(date).startOf(unit).add(1, unit);
  return { date, soon: expired.subtract(WARNING_MONTHS[category], 'month'), expired };
}

function asExpiring(entry: Entry): Expiring | null {
  const { category } = entry;
  if (entry.deleted || !canExpire(category)) return null;
  return { category, dateText: fieldWithRole(entry, 'expiry')?.value ?? '' };
}

function canExpire(category: string): category is ExpiringCategory {
  return Object.keys(WARNING_MONTHS).includes(category);
}
