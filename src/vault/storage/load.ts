import { readNewestRows } from './entryRows';
import { openEntry, type EntryVersion, type SealedEntry } from './sealedEntry';
import type { OpenVault } from './transaction';
import { pause } from '../../lib/slices';
import type { Entry } from '../model/entry';

const FIRST_SCREENFUL = 14;
const PAGE = 100;
/** A list is drawn again at each delivery, which takes longer than decrypting a page. */
const DELIVERY_INTERVAL_MS = 500;

export interface LoadedRow {
  id: string;
  /** Null when the row is damaged. */
  version: EntryVersion | null;
}

export interface Page<Item> {
  items: Item[];
  isLast: boolean;
}

/** Decrypts the live entries, newest first. */
export function loadEntries(
  { database, key }: OpenVault,
  deliver: (rows: LoadedRow[]) => void,
): Promise<void> {
  let last: SealedEntry | undefined;

  async function nextPage(limit: number): Promise<Page<LoadedRow>> {
    const rows = await database.read((sql) => readNewestRows(sql, limit, last));
    const items = await Promise.all(
      rows.map(async (row) => ({ id: row.id, version: await openEntry(key, row) })),
    );
    key.assertUnlocked();
    last = rows.at(-1);
    return { items, isLast: rows.length < limit };
  }

  return loadInPages(nextPage, deliver);
}

/** Fills a list: one screenful at once, then the rest a page at a time. */
export async function loadInPages<Item>(
  nextPage: (limit: number) => Promise<Page<Item>>,
  deliver: (items: Item[]) => void,
): Promise<void> {
  let waiting: Item[] = [];
  let deliveredAt = -Infinity;

  for (let limit = FIRST_SCREENFUL; ; limit = PAGE) {
    const { items, isLast } = await nextPage(limit);
    waiting.push(...items);
    if (isLast) return deliver(waiting);

    if (performance.now() - deliveredAt >= DELIVERY_INTERVAL_MS) {
      deliver(waiting);
      waiting = [];
      deliveredAt = performance.now();
    }
    await pause();
  }
}

/** The order that `loadEntries` delivers in, and that the list keeps. */
export function newestFirst(a: Entry, b: Entry): number {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? -1 : 1;
  return a.id > b.id ? -1 : 1;
}

/** Joins two lists that are each newest first. A save then need not sort the whole vault. */
export function mergeNewestFirst(some: Entry[], others: Entry[]): Entry[] {
  const merged: Entry[] = [];
  let [a, b] = [0, 0];
  for (;;) {
    const one = some[a];
    const other = others[b];
    if (!one || !other) return merged.concat(some.slice(a), others.slice(b));
    if (newestFirst(one, other) < 0) {
      merged.push(one);
      a += 1;
    } else {
      merged.push(other);
      b += 1;
    }
  }
}
