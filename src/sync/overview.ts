import { countServerBlobs, countUnsyncedRows } from './syncRows';
import { readSyncState, readVaultId, type SyncState } from './syncState';
import { hasNewerPassword, type VaultKeys, type VaultMeta } from '../security/vaultMeta';
import type { Sql } from '../services/storage';

/** What the database can tell the user about sync, with no request. */
export interface SyncOverview extends Pick<SyncState, 'copyIds' | 'wasUnlinked'> {
  hasSpace: boolean;
  waiting: number;
  unreadable: number;
  /** Set while a password that was changed on another device has not been typed here. */
  newerMeta: VaultMeta | null;
}

export async function readOverview(sql: Sql, { key, meta }: VaultKeys): Promise<SyncOverview> {
  const { copyIds, pulledMeta, wasUnlinked } = await readSyncState(sql);
  const hasSpace = (await readVaultId(sql, key)) !== null;
  return {
    copyIds,
    wasUnlinked,
    hasSpace,
    waiting: hasSpace ? await countUnsyncedRows(sql) : 0,
    unreadable: hasSpace ? await countServerBlobs(sql, 'unreadable') : 0,
    newerMeta: pulledMeta && hasNewerPassword(pulledMeta, meta) ? pulledMeta : null,
  };
}
