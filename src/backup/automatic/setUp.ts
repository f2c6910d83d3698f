import * as v from 'valibot';

import { EMPTY_LEDGER, ledgerSchema, type Ledger, type WrittenBackup } from './ledger';
import { newSubfolderName } from './names';
import {
  freshKdfParameters,
  withPasswordKey,
  type KdfParameters,
} from '../../security/passwordKey';
import type { VaultKey } from '../../security/vaultKey';
import type { VaultKeys } from '../../security/vaultMeta';
import type { Crypto } from '../../services/crypto';
import type { Sql } from '../../services/storage';
import { readSealedSlot, sealValue, writeSealedSlot } from '../../vault/storage/slots';
import type { BackupKey } from '../backupFile';

const storedKeySchema = v.object({ bytes: v.string(), salt: v.string(), iterations: v.number() });

const seriesSchema = v.object({
  subfolder: v.string(),
  /** Derived from the password, which is never stored. */
  key: storedKeySchema,
  /** Goes up with each new password. */
  passwordNumber: v.number(),
  ledger: ledgerSchema,
});

const setUpSchema = v.object({
  ...seriesSchema.entries,
  bookmark: v.string(),
  folderName: v.string(),
  /** The settings have it too, unless the database has been moved to another phone. */
  phoneId: v.string(),
  /** Tells which master password the key is from. Null for a separate password. */
  masterSalt: v.nullable(v.string()),
});

type StoredKey = v.InferOutput<typeof storedKeySchema>;

/** The backups in one subfolder. */
export type Series = v.InferOutput<typeof seriesSchema>;

export type SetUp = v.InferOutput<typeof setUpSchema>;

/** Null when there is none, or it is damaged. */
export async function readSetUp(sql: Sql, key: VaultKey): Promise<SetUp | null> {
  const stored = v.safeParse(setUpSchema, await readSealedSlot(sql, key, 'autoBackup'));
  return stored.success ? stored.output : null;
}

export async function writeSetUp(sql: Sql, key: VaultKey, setUp: SetUp): Promise<void> {
  await writeSealedSlot(sql, await sealValue(key, 'autoBackup', setUp));
}

/** Leaves the rest as it is stored, since the password may have changed during a backup. */
export async function writeLedger(sql: Sql, key: VaultKey, ledger: Ledger): Promise<void> {
  const setUp = await readSetUp(sql, key);
  if (setUp) await writeSetUp(sql, key, { ...setUp, ledger });
}

export async function startSeries(crypto: Crypto, password: string): Promise<Series> {
  const key = await deriveKey(crypto, password, freshKdfParameters(crypto));
  return { subfolder: newSubfolderName(crypto), key, passwordNumber: 1, ledger: EMPTY_LEDGER };
}

export async function withPassword(crypto: Crypto, setUp: SetUp, password: string): Promise<SetUp> {
  const { bytes, iterations, salt } = setUp.key;
  const key = await deriveKey(crypto, password, { iterations, salt: crypto.fromBase64(salt) });
  return key.bytes === bytes ? setUp : { ...setUp, key, passwordNumber: setUp.passwordNumber + 1 };
}

/** Belongs in the transaction that stores `meta`, so that no lock or kill can come between. */
export async function followMasterPassword(
  sql: Sql,
  crypto: Crypto,
  { key, meta }: VaultKeys,
  password: string,
): Promise<void> {
  const setUp = await readSetUp(sql, key);
  if (!setUp?.masterSalt) return;
  const followed = await withPassword(crypto, setUp, password);
  await writeSetUp(sql, key, { ...followed, masterSalt: meta.salt });
}

export function backupsUnderOldPasswords({ ledger, passwordNumber }: Series): WrittenBackup[] {
  return ledger.backups.filter((backup) => backup.passwordNumber !== passwordNumber);
}

/** Lends the series' key to `work` and zeroes it afterwards. */
export function withBackupKey<Result>(
  crypto: Crypto,
  { key }: Series,
  work: (key: BackupKey) => Promise<Result>,
): Promise<Result> {
  const bytes = crypto.fromBase64(key.bytes);
  return work({ ...key, bytes, salt: crypto.fromBase64(key.salt) }).finally(() => bytes.fill(0));
}

function deriveKey(crypto: Crypto, password: string, kdf: KdfParameters): Promise<StoredKey> {
  return withPasswordKey(crypto, password, kdf, (bytes) => ({
    bytes: crypto.toBase64(bytes),
    salt: crypto.toBase64(kdf.salt),
    iterations: kdf.iterations,
  }));
}
