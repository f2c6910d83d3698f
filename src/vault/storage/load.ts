import { readNewestRows } from './entryRows';
import { openEntry, type EntryVersion, type SealedEntry } from './sealedEntry';
import type { OpenVault } from './transaction';
import { startSlices } from '../../lib/slices';
import type { Entry } from '../model/entry';

const FIRST_SCREENFUL = 14;
const PAGE = 32;
/** The list is drawn again at each batch, which takes longer than a slice of decrypting. */
const BATCH_INTERVAL_MS = 500;

export interface Batch {
  versions: EntryVersion[];
  damagedIds: string[];
}

/** Decrypts the live entries newest first: one screenful at once, then the rest in slices. */
export async function loadEntries(
  { database, key }: OpenVault,
  onBatch: (batch: Batch) => void,
): Promise<void> {
  const slice = startSlices();
  let batch: Batch = { versions: [], damagedIds: [] };
  let deliveredAt = -Infinity;
  let last: SealedEntry | undefined;

  for (let limit = FIRST_SCREENFUL; ; limit = PAGE) {
    const rows = await database.read((sql) => readNewestRows(sql, limit, last));
    for (const row of rows) {
      if (slice.isOver()) await slice.rest();
      const version = openEntry(key, row);
      if (version) batch.versions.push(version);
      else batch.damagedIds.push(row.id);
    }
    key.assertUnlocked();
    if (rows.length < limit) return onBatch(batch);
    last = rows.at(-1);

    if (performance.now() - deliveredAt >= BATCH_INTERVAL_MS) {
      onBatch(batch);
      batch = { versions: [], damagedIds: [] };
      deliveredAt = performance.now();
      await slice.rest();
    }
  }
}

/** The order that `loadEntries` delivers in, and that the list keeps. */
export function newestFirst(a: Entry, b: Entry): number {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? -1 : 1;
  return a.id > b.id ? -1 : 1;
}
