import { readOldVaultIds } from './oldSpaces';
import { countServerBlobs, countUnsyncedRows, type UnsyncedCounts } from './syncRows';
import { readSyncState, readVaultId, type SyncState } from './syncState';
import { hasNewerPassword, type VaultKeys, type VaultMeta } from '../security/vaultMeta';
import type { Sql } from '../services/storage';

/** The part of sync's state that the user answers. */
export type SyncNotices = Pick<
  SyncState,
  'copyIds' | 'isRescueCodeKept' | 'suggestsCutOff' | 'wasUnlinked'
>;

/** What the database can tell the user about sync, with no request. */
export interface SyncOverview extends SyncNotices, UnsyncedCounts {
  hasSpace: boolean;
  /** A cut-off has not yet erased the space that it left. */
  isCuttingOff: boolean;
  unreadable: number;
  /** Set while a password that was changed on another device has not been typed here. */
  newerMeta: VaultMeta | null;
}

export const NO_SPACE: SyncOverview = {
  copyIds: [],
  isRescueCodeKept: false,
  suggestsCutOff: false,
  wasUnlinked: false,
  waiting: 0,
  tooLarge: 0,
  noRoom: 0,
  hasSpace: false,
  isCuttingOff: false,
  unreadable: 0,
  newerMeta: null,
};

export async function readOverview(sql: Sql, { key, meta }: VaultKeys): Promise<SyncOverview> {
  const { copyIds, isRescueCodeKept, pulledMeta, suggestsCutOff, wasUnlinked } =
    await readSyncState(sql);
  const notices = { ...NO_SPACE, copyIds, isRescueCodeKept, suggestsCutOff, wasUnlinked };
  if ((await readVaultId(sql, key)) === null) return notices;
  return {
    ...notices,
    ...(await countUnsyncedRows(sql)),
    hasSpace: true,
    isCuttingOff: (await readOldVaultIds(sql, key)).length > 0,
    unreadable: await countServerBlobs(sql, 'unreadable'),
    newerMeta: pulledMeta && hasNewerPassword(pulledMeta, meta) ? pulledMeta : null,
  };
}
