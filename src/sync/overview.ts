import { readOldVaultIds } from './oldSpaces';
import { countServerBlobs, countUnsyncedRows, type UnsyncedCounts } from './syncRows';
import { readSyncState, readVaultId, type SyncState } from './syncState';
import { hasNewerPassword, type VaultKeys, type VaultMeta } from '../security/vaultMeta';
import type { Sql } from '../services/storage';

/** The part of sync's state that the user answers. */
export type SyncNotices = Pick<
  SyncState,
  'copyIds' | 'isRescueCodeKept' | 'suggestedCutOff' | 'wasUnlinked'
>;

/** What the database can tell the user about sync, with no request. */
export interface SyncOverview extends SyncNotices, UnsyncedCounts {
  hasSpace: boolean;
  /** A cut-off has not yet erased the space that it left. */
  isCuttingOff: boolean;
  isOutOfStep: boolean;
  mayHoldFiles: boolean;
  unreadable: number;
  /** Set while a password that was changed on another device has not been typed here. */
  newerMeta: VaultMeta | null;
}

export const NO_SPACE: SyncOverview = {
  copyIds: [],
  isRescueCodeKept: false,
  suggestedCutOff: null,
  wasUnlinked: false,
  waiting: 0,
  tooLarge: 0,
  noRoom: 0,
  hasSpace: false,
  isCuttingOff: false,
  isOutOfStep: false,
  mayHoldFiles: false,
  unreadable: 0,
  newerMeta: null,
};

export async function readOverview(sql: Sql, { key, meta }: VaultKeys): Promise<SyncOverview> {
  const state = await readSyncState(sql);
  const { copyIds, isRescueCodeKept, pulledMeta, suggestedCutOff, wasUnlinked } = state;
  const notices = { ...NO_SPACE, copyIds, isRescueCodeKept, suggestedCutOff, wasUnlinked };
  if ((await readVaultId(sql, key)) === null) return notices;
  return {
    ...notices,
    ...(await countUnsyncedRows(sql)),
    hasSpace: true,
    isCuttingOff: (await readOldVaultIds(sql, key)).length > 0,
    isOutOfStep: state.unmatchedChecksum !== null,
    mayHoldFiles: state.mayHoldFiles,
    unreadable: await countServerBlobs(sql, 'unreadable'),
    newerMeta: pulledMeta && hasNewerPassword(pulledMeta, meta) ? pulledMeta : null,
  };
}
