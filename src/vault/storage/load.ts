import { readNewestRows } from './entryRows';
import { openEntry, type SealedEntry } from './sealedEntry';
import type { OpenVault } from './transaction';
import { forEachInSlices, pause } from '../../lib/slices';
import type { Entry } from '../entry';

const FIRST_SCREENFUL = 14;
const PAGE = 50;
/** The list is drawn again at each batch, which takes longer than a slice of decrypting. */
const BATCH_INTERVAL_MS = 500;

export interface Batch {
  entries: Entry[];
  damagedIds: string[];
}

/** Decrypts the live entries newest first: one screenful at once, then the rest in slices. */
export async function loadEntries(
  { database, key }: OpenVault,
  onBatch: (batch: Batch) => void,
): Promise<void> {
  let batch: Batch = { entries: [], damagedIds: [] };
  let deliveredAt = 0;

  function open(row: SealedEntry): void {
    const version = openEntry(key, row);
    if (version) batch.entries.push(version.entry);
    else batch.damagedIds.push(row.id);
  }

  function deliver(): void {
    key.assertUnlocked();
    onBatch(batch);
    batch = { entries: [], damagedIds: [] };
    deliveredAt = performance.now();
  }

  function deliverIfDue(): void {
    key.assertUnlocked();
    if (performance.now() - deliveredAt >= BATCH_INTERVAL_MS) deliver();
  }

  let rows: SealedEntry[] = [];
  for (let limit = FIRST_SCREENFUL; ; limit = PAGE) {
    const last = rows.at(-1);
    rows = await database.read((sql) => readNewestRows(sql, limit, last));
    await forEachInSlices(rows, open, limit === FIRST_SCREENFUL ? deliver : deliverIfDue);
    if (rows.length < limit) return deliver();
    await pause();
  }
}

/** The order that `loadEntries` delivers in, and that the list keeps. */
export function newestFirst(a: Entry, b: Entry): number {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? -1 : 1;
  return a.id > b.id ? -1 : 1;
}
