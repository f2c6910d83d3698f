import { readNewestRows } from './entryRows';
import { openEntry, type EntryVersion, type SealedEntry } from './sealedEntry';
import type { OpenVault } from './transaction';
import { pause } from '../../lib/slices';
import type { Entry } from '../model/entry';

const FIRST_SCREENFUL = 14;
const PAGE = 100;
/** The list is drawn again at each batch, which takes longer than decrypting a page. */
const BATCH_INTERVAL_MS = 500;

export interface Batch {
  versions: EntryVersion[];
  damagedIds: string[];
}

/** Decrypts the live entries newest first: one screenful at once, then the rest a page at a time. */
export async function loadEntries(
  { database, key }: OpenVault,
  onBatch: (batch: Batch) => void,
): Promise<void> {
  let batch: Batch = { versions: [], damagedIds: [] };
  let deliveredAt = -Infinity;
  let last: SealedEntry | undefined;

  for (let limit = FIRST_SCREENFUL; ; limit = PAGE) {
    const rows = await database.read((sql) => readNewestRows(sql, limit, last));
    const versions = await Promise.all(rows.map((row) => openEntry(key, row)));
    batch.versions.push(...versions.filter((version) => version !== null));
    batch.damagedIds.push(...rows.filter((_, index) => !versions[index]).map(({ id }) => id));
    key.assertUnlocked();
    if (rows.length < limit) return onBatch(batch);
    last = rows.at(-1);

    if (performance.now() - deliveredAt >= BATCH_INTERVAL_MS) {
      onBatch(batch);
      batch = { versions: [], damagedIds: [] };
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
