import { latestReadingOf, parseDate } from './dates';
import { namesExpiry } from './labels';
import { forEachInSlices } from '../../lib/slices';
import { shownField, type Entry, type Field } from '../model/entry';
import { fieldWithRole } from '../model/roles';
import { templateOf, type TemplateName } from '../model/templates';

/** Memberships and software licences are in the category Other. */
const EXPIRING_CATEGORIES = ['card', 'idDocument', 'other'] as const;

/**
 * These take long to renew. Each has its months of warning for when its date of issue is unknown.
 * Many borders want six left on a passport, which the first release stored as a plain ID document.
 */
const SLOW_TO_RENEW: Partial<Record<TemplateName, number>> = {
  passport: 6,
  idDocument: 6,
  idCard: 2,
  drivingLicence: 2,
};
const WARNING_MONTHS = { shortest: 1, longest: 6 };
const WARNING_SHARE_OF_LIFE = 0.1;

const REMINDER_HOUR = 9;
/** iOS keeps no more pending notifications than this. */
const MAX_REMINDERS = 64;

export type ExpiringCategory = (typeof EXPIRING_CATEGORIES)[number];
export type ExpiryStatus = 'valid' | 'soon' | 'expired';

export interface Expiry {
  status: ExpiryStatus;
  /**
   * The last good day as `YYYY-MM-DD`, or the last good month as `YYYY-MM`. Null when it may not be
   * shown or sorted by, because its field is hidden or it can be read two ways.
   */
  date: string | null;
}

export interface ReminderTime {
  at: Date;
  category: ExpiringCategory;
  status: 'soon' | 'expired';
}

interface Timeline {
  category: ExpiringCategory;
  date: Expiry['date'];
  /** The local midnight at which each status begins, in milliseconds. */
  soon: number;
  expired: number;
}

/** Weak, so that an entry's dates go when the entry does, as on an edit or a lock. */
const timelines = new WeakMap<Entry, Timeline | null>();

/** Null unless the entry is of a category that expires, and has a readable expiry date. */
export function expiryOf(entry: Entry, now: Date): Expiry | null {
  const timeline = timelineOf(entry);
  if (!timeline) return null;
  const { date, soon, expired } = timeline;
  if (now.getTime() < soon) return { status: 'valid', date };
  return { status: now.getTime() < expired ? 'soon' : 'expired', date };
}

/** The template's expiry field, or else a hand-made date whose label says that it is one. */
export function expiryFieldOf(entry: Entry): Field | undefined {
  return fieldWithRole(entry, 'expiry') ?? entry.fields.find(isHandMadeExpiry);
}

function isHandMadeExpiry({ kind, role, value, label }: Field): boolean {
  return kind === 'date' && role === undefined && value !== '' && namesExpiry(label);
}

/** The coming mornings on which a status changes, soonest first. */
export async function reminderTimes(entries: readonly Entry[], now: Date): Promise<ReminderTime[]> {
  // This runs after every change, so the reminders that many cards share are worked out once.
  const distinct = new Map<string, Timeline>();
  await forEachInSlices(entries, (entry) => {
    const timeline = timelineOf(entry);
    if (timeline)
      distinct.set(`${timeline.category} ${timeline.soon} ${timeline.expired}`, timeline);
  });

  const coming = new Map<string, ReminderTime>();
  await forEachInSlices([...distinct.values()], (timeline) => {
    for (const time of remindersOf(timeline)) if (time.at > now) coming.set(sortKeyOf(time), time);
  });
  const soonest = [...coming.keys()].sort().slice(0, MAX_REMINDERS);
  return soonest.flatMap((key) => coming.get(key) ?? []);
}

/** Orders the reminders of one morning too, so that the entries' own order makes no difference. */
function sortKeyOf({ at, category, status }: ReminderTime): string {
  return `${at.toISOString()} ${category} ${status}`;
}

function remindersOf(timeline: Timeline): ReminderTime[] {
  return (['soon', 'expired'] as const).map((status) => {
    const at = new Date(timeline[status]);
    at.setHours(REMINDER_HOUR);
    return { at, category: timeline.category, status };
  });
}

function timelineOf(entry: Entry): Timeline | null {
  if (!timelines.has(entry)) timelines.set(entry, readTimeline(entry));
  return timelines.get(entry) ?? null;
}

function readTimeline(entry: Entry): Timeline | null {
  const category = EXPIRING_CATEGORIES.find((expiring) => expiring === entry.category);
  if (!category || entry.deleted) return null;
  const field = expiryFieldOf(entry);
  if (!field) return null;
  const certainDate = parseDate(field.value);
  // By its later reading, nothing is called expired while it may still be good.
  const date = certainDate ?? latestReadingOf(field.value);
  if (date === null) return null;

  const { year, month, day } = partsOf(date);
  // A card is good through its month, even when its date names a day.
  const expired =
    category === 'card' || day === undefined
      ? new Date(year, month + 1, 1)
      : new Date(year, month, day + 1);
  const soon = monthsBefore(expired, warningMonthsOf(entry, date));
  const shownDate = shownField(field).hidden ? null : certainDate;
  return { category, date: shownDate, soon: soon.getTime(), expired: expired.getTime() };
}

/** What is renewed every year must not be "expiring" for half of it. */
function warningMonthsOf(entry: Entry, expiry: string): number {
  const { shortest, longest } = WARNING_MONTHS;
  const usual = SLOW_TO_RENEW[templateOf(entry)];
  if (usual === undefined) return shortest;
  const issueField = fieldWithRole(entry, 'issuedOn');
  const issuedOn = issueField && parseDate(issueField.value);
  if (!issuedOn || issuedOn >= expiry) return usual;

  const months = Math.round(monthsBetween(issuedOn, expiry) * WARNING_SHARE_OF_LIFE);
  return Math.min(Math.max(months, shortest), longest);
}

/** dayjs does the same, but too slowly for every entry of a large vault. */
function monthsBefore(day: Date, months: number): Date {
  const [year, month] = [day.getFullYear(), day.getMonth() - months];
  const daysInMonth = new Date(year, month + 1, 0).getDate();
  return new Date(year, month, Math.min(day.getDate(), daysInMonth));
}

function monthsBetween(start: string, end: string): number {
  const [from, to] = [partsOf(start), partsOf(end)];
  return (to.year - from.year) * 12 + to.month - from.month;
}

/** The month counts from 0, as `Date` takes it. */
function partsOf(date: string): { year: number; month: number; day?: number } {
  const [year = 0, month = 0, day] = date.split('-').map(Number);
  return { year, month: month - 1, day };
}
