import { forEachInSlices } from '../../lib/slices';
import type { VaultKey } from '../../security/vaultKey';
import type { Sql } from '../../services/storage';
import { tombstoneOf, type Entry } from '../model/entry';
import { forEachBatch } from '../storage/batches';
import { selectSealed, writeEntryRows } from '../storage/entryRows';
import { writeKeptRow, type KeptRow } from '../storage/keptVersions';
import { openEntry, sealEntry } from '../storage/sealedEntry';

/**
 * Copies the entries and kept versions that decrypt. A lost entry's newest kept version takes its
 * place, with its old `edits`, so that a later one from sync replaces it. Gives those entries.
 */
export async function copyReadable(
  from: Sql,
  to: Sql,
  key: VaultKey,
  mayHaveBeenLive: (id: string) => boolean,
): Promise<Entry[]> {
  const copiedIds = new Set<string>();
  await forEachBatch(await selectSealed(from, 'SELECT * FROM entries'), async (rows) => {
    const versions = await Promise.all(rows.map((row) => openEntry(key, row)));
    const readable = rows.filter((_, index) => versions[index]);
    await writeEntryRows(to, readable);
    for (const { id } of readable) copiedIds.add(id);
  });

  const refilled: Entry[] = [];
  const kept = await selectSealed<KeptRow>(from, 'SELECT * FROM keptVersions ORDER BY number DESC');
  await forEachInSlices(kept, async (row) => {
    const version = await openEntry(key, row);
    if (!version) return;
    if (copiedIds.has(row.id)) return writeKeptRow(to, row);

    copiedIds.add(row.id);
    if (mayHaveBeenLive(row.id)) {
      await writeEntryRows(to, [row]);
      refilled.push(version.entry);
    } else {
      const tombstone = await sealEntry(key, { ...version, entry: tombstoneOf(version.entry) });
      await writeEntryRows(to, [tombstone]);
      await writeKeptRow(to, row);
    }
  });
  return refilled;
}
