import { createTitleOrder } from './titleOrder';
import { chunk } from '../../lib/chunk';
import { groupBy } from '../../lib/groupBy';
import { forEachInSlices } from '../../lib/slices';
import type { Clock } from '../../services/system';
import type { Entry } from '../model/entry';
import { expiryOf } from '../values/expiry';

export const LIST_ORDERS = ['changed', 'title', 'expiry'] as const;
export type ListOrder = (typeof LIST_ORDERS)[number];

const ENTRIES_PER_STEP = 500;
/** As text, this comes after any date. */
const NEVER = 'never';

export interface Sorter {
  /** Takes the entries newest first, which is how equal ones stay. */
  sort(entries: Entry[], order: ListOrder): Entry[];
  /** Does the slow part of a first `sort` ahead of it, without freezing the screen. */
  prepare(entries: Entry[], order: ListOrder): Promise<void>;
}

/** It remembers titles, so it must not outlive a lock. */
export function createSorter(language: string, clock: Pick<Clock, 'now'>): Sorter {
  const titleOrder = createTitleOrder(language);

  function sort(entries: Entry[], order: ListOrder): Entry[] {
    switch (order) {
      case 'changed':
        return entries;
      case 'title':
        return sortByKey(entries, ({ title }) => title, titleOrder.including);
      case 'expiry':
        return sortByExpiry(entries, clock.now());
    }
  }

  return {
    sort,
    prepare: (entries, order) =>
      forEachInSlices(chunk(entries, ENTRIES_PER_STEP), (some) => sort(some, order)),
  };
}

function sortByExpiry(entries: Entry[], now: Date): Entry[] {
  function lastGoodDay(entry: Entry): string {
    // What expires in a month is good until that month's end.
    return expiryOf(entry, now)?.date?.padEnd('YYYY-MM-DD'.length, '-31') ?? NEVER;
  }
  return sortByKey(entries, lastGoodDay, (days) => days.sort());
}

function sortByKey(
  entries: Entry[],
  keyOf: (entry: Entry) => string,
  inOrder: (keys: string[]) => readonly string[],
): Entry[] {
  const byKey = groupBy(entries, keyOf);
  return inOrder([...byKey.keys()]).flatMap((key) => byKey.get(key) ?? []);
}
