import { namedFiles, type FileClient } from './fileClient';
import type { Listing } from './fileSpace';
import { pull } from './pull';
import { countServerBlobs, countUnsyncedRows } from './syncRows';
import { readSyncState } from './syncState';
import { takeFiles } from './takeFiles';

/** Deletes the files that no live entry names, and unlists them. False when that has to wait. */
export async function deleteUnnamedFiles(client: FileClient, listing: Listing): Promise<boolean> {
  const candidates = unnamedAmong(client, [...listing.keys()]);
  if (candidates.length === 0) return true;
  if (!(await knowsEveryEntry(client))) return false;

  // Undo or a restore may want a file back, and the server's copy may be the only one.
  const unsaved = await takeFiles(client, await client.keptAmong(candidates));
  const dispensable = candidates.filter((id) => !unsaved.some((file) => file.id === id));

  // An entry is stored before its files, so a pull after the listing finds any that names one.
  const unnamed = await client.betweenRuns(async () => {
    await pull(client, 'changes');
    const ids = unnamedAmong(client, dispensable);
    return (await knowsEveryEntry(client)) ? ids : null;
  });
  if (!unnamed) return false;

  for (const id of unnamed) {
    // The user may have restored its entry meanwhile.
    if (namedFiles(client).some((file) => file.id === id)) continue;
    await client.fileSpace.remove(id);
    listing.delete(id);
  }
  return unsaved.length === 0;
}

function unnamedAmong(client: FileClient, ids: string[]): string[] {
  const named = new Set(namedFiles(client).map(({ id }) => id));
  return ids.filter((id) => !named.has(id));
}

/** True when this device shows just the entries that its last pull found on the server. */
async function knowsEveryEntry({ isEveryRowReadable, read }: FileClient): Promise<boolean> {
  if (!(await isEveryRowReadable())) return false;
  return read(
    async (sql) =>
      (await countUnsyncedRows(sql))?.waiting === 0 &&
      (await countServerBlobs(sql, 'damaged')) === 0 &&
      (await countServerBlobs(sql, 'unreadable')) === 0 &&
      (await readSyncState(sql)).unmatchedChecksum === null,
  );
}
