import type { Space } from './space';
import type { Crypto } from '../services/crypto';
import type { VaultTransaction } from '../vault/storage/transaction';

/** The two ends of a sync: the vault's space on the server, and the vault on this device. */
export interface SyncClient {
  crypto: Crypto;
  space: Space;
  /** Runs the work in one transaction. Rejects once the vault is locked. */
  change<Result>(work: (transaction: VaultTransaction) => Promise<Result>): Promise<Result>;
}
