import type { Connection } from './connection';
import { openSpace, type Space } from './space';
import { requireVaultId } from './syncState';
import type { VaultKey } from '../security/vaultKey';
import type { Crypto } from '../services/crypto';
import type { Sql } from '../services/storage';
import { VaultDamagedError } from '../vault/storage/database';
import { type OpenVault, type VaultTransaction } from '../vault/storage/transaction';

/** The two ends of a sync: the vault's space on the server, and the vault on this device. */
export interface SyncClient {
  connection: Connection;
  crypto: Crypto;
  key: VaultKey;
  vaultId: string;
  space: Space;
  /** Like `change`, it rejects once the vault is locked. */
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Runs the work in one transaction. */
  change<Result>(work: (transaction: VaultTransaction) => Promise<Result>): Promise<Result>;
}

/** A client ends with its key, so it cannot carry entries into the space of another vault. */
export async function openSyncClient(
  { crypto, database, key }: OpenVault,
  change: SyncClient['change'],
  connection: Connection,
  signal: AbortSignal,
): Promise<SyncClient> {
  if (database.isDamaged()) throw new VaultDamagedError();
  const vaultId = await database.read((sql) => requireVaultId(sql, key));
  return {
    connection,
    crypto,
    key,
    vaultId,
    space: openSpace(connection, vaultId, signal),
    read: (work) =>
      database.read((sql) => {
        key.assertUnlocked();
        return work(sql);
      }),
    change: (work) =>
      change((transaction) => {
        key.assertUnlocked();
        return work(transaction);
      }),
  };
}
