import * as v from 'valibot';

import { openDatabase, type Database, type SqlTransaction } from './database';
import { readSlot, writeSlot } from './slots';
import { vaultMetaSchema, type VaultMeta } from '../../security/vaultMeta';
import type { DatabaseFile, Sql } from '../../services/storage';

/** The open database, and the VaultMeta that it last committed. */
export interface VaultFile {
  database: Database;
  /** Null while the file holds no vault. */
  meta(): VaultMeta | null;
  writeMeta(sql: SqlTransaction, meta: VaultMeta): Promise<void>;
}

export async function openVaultFile(file: DatabaseFile): Promise<VaultFile> {
  const database = await openDatabase(file);
  let committed = await database.read(readVaultMeta).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });

  return {
    database,
    meta: () => committed,
    writeMeta(sql, meta) {
      sql.onCommit(() => (committed = meta));
      return writeSlot(sql, 'meta', meta);
    },
  };
}

/** Null only when there is no vault. Damage throws, so that nobody starts a new vault over it. */
async function readVaultMeta(sql: Sql): Promise<VaultMeta | null> {
  const stored = await readSlot(sql, 'meta');
  if (stored !== null) return v.parse(vaultMetaSchema, stored);

  const entries = await sql.all('SELECT id FROM entries LIMIT 1');
  if (entries.length > 0) throw new Error('The vault has entries but no keys');
  return null;
}
