import * as v from 'valibot';

import { openDatabase, type Database } from './database';
import { readSlot } from './slots';
import { vaultMetaSchema, type VaultMeta } from '../../security/vaultMeta';
import type { DatabaseFile, Sql } from '../../services/storage';

interface VaultFile {
  database: Database;
  meta: VaultMeta | null;
}

export async function openVaultFile(file: DatabaseFile): Promise<VaultFile> {
  const database = await openDatabase(file);
  try {
    return { database, meta: await database.read(readVaultMeta) };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Null only when there is no vault. Damage throws, so that nobody starts a new vault over it. */
export async function readVaultMeta(sql: Sql): Promise<VaultMeta | null> {
  const stored = await readSlot(sql, 'meta');
  if (stored !== null) return v.parse(vaultMetaSchema, stored);

  const entries = await sql.all('SELECT id FROM entries LIMIT 1');
  if (entries.length > 0) throw new Error('The vault has entries but no keys');
  return null;
}
