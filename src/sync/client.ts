import type { Space } from './space';
import type { VaultKey } from '../security/vaultKey';
import type { Sql } from '../services/storage';
import type { VaultTransaction } from '../vault/storage/transaction';

/** The two ends of a sync: the vault's space on the server, and the vault on this device. */
export interface SyncClient {
  key: VaultKey;
  space: Space;
  /** Like `change`, it rejects once the vault is locked. */
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Runs the work in one transaction. */
  change<Result>(work: (transaction: VaultTransaction) => Promise<Result>): Promise<Result>;
}
