import { changesBetween, type Change } from './changes';
import type { VaultKey } from '../../security/vaultKey';
import type { Sql } from '../../services/storage';
import { hiddenLike, type Entry } from '../model/entry';
import { readEntryRow } from '../storage/entryRows';
import { openKeptRows, readKeptRowsOf, type KeptVersion } from '../storage/keptVersions';
import { openEntry } from '../storage/sealedEntry';

export interface EarlierVersion extends KeptVersion {
  /** What the next readable version changed. Null when there are not two to compare. */
  changes: Change[] | null;
}

export interface EntryHistory {
  /** The entry as it was when it was deleted. Null while it is live. */
  deletion: KeptVersion | null;
  /** Newest first. */
  earlier: EarlierVersion[];
}

export async function readHistory(sql: Sql, key: VaultKey, id: string): Promise<EntryHistory> {
  const storedRow = await readEntryRow(sql, id);
  const versions = await openKeptRows(key, await readKeptRowsOf(sql, id));

  if (storedRow?.deleted) {
    const [deletion = null, ...older] = versions;
    return { deletion, earlier: compareInTurn(deletion?.entry, older) };
  }
  const present = storedRow && (await openEntry(key, storedRow));
  return { deletion: null, earlier: compareInTurn(present?.entry, versions) };
}

function compareInTurn(
  latest: Entry | null | undefined,
  versions: KeptVersion[],
): EarlierVersion[] {
  const compared: EarlierVersion[] = [];
  let next = latest;
  for (const version of versions) {
    // A field that was hidden later on must not show through its older versions.
    const entry = version.entry && next ? hiddenLike(next, version.entry) : version.entry;
    const changes = entry && next ? changesBetween(entry, next) : null;
    compared.push({ ...version, entry, changes });
    next = entry ?? next;
  }
  return compared;
}
