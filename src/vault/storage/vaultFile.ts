import * as v from 'valibot';

import type { SqlTransaction } from './connect';
import { createDatabase, type Database } from './database';
import { eraseSetAside, setAside } from './fileNames';
import { clearSlot, readSlot, writeSlot } from './slots';
import { readStoredMeta, writeStoredMeta } from './storedMeta';
import type { VaultMeta } from '../../security/vaultMeta';
import type { Databases } from '../../services/storage';

/** The open database, and the VaultMeta that it last committed. */
export interface VaultFile {
  database: Database;
  /** Null while the file holds no vault. */
  meta(): VaultMeta | null;
  writeMeta(sql: SqlTransaction, meta: VaultMeta): Promise<void>;
  /** Erases what was set aside before the password or key changed, since the old one opens it. */
  dropOutdatedSetAside(): Promise<void>;
}

/** A file that has lost its keys is set aside, so that no new vault is written over it. */
export async function openVaultFile(
  databases: Databases,
  onDamage: () => void,
): Promise<VaultFile> {
  const database = createDatabase(databases, onDamage);
  try {
    const { meta, hasBothCopies } = await database.read(readStoredMeta);
    if (meta && !hasBothCopies) {
      // On a full disk one copy has to do until the next start.
      await database.write((sql) => writeStoredMeta(sql, meta)).catch(() => undefined);
    }
    if (meta || (await isUnused(database))) return vaultFileOf(databases, database, meta);
  } catch (error) {
    await database.close();
    throw error;
  }

  await database.close();
  await setAside(databases);
  return vaultFileOf(databases, createDatabase(databases, onDamage), null);
}

function vaultFileOf(
  databases: Databases,
  database: Database,
  stored: VaultMeta | null,
): VaultFile {
  let committed = stored;
  return {
    database,
    meta: () => committed,
    async writeMeta(sql, meta) {
      sql.onCommit(() => (committed = meta));
      await writeStoredMeta(sql, meta);
      if (committed) await writeSlot(sql, 'hasNewKeys', true);
    },
    async dropOutdatedSetAside() {
      if (!(await database.read((sql) => readSlot(sql, 'hasNewKeys', v.boolean())))) return;
      await eraseSetAside(databases);
      await database.write((sql) => clearSlot(sql, 'hasNewKeys'));
    },
  };
}

async function isUnused(database: Database): Promise<boolean> {
  const query = 'SELECT id FROM entries UNION ALL SELECT id FROM keptVersions LIMIT 1';
  const rows = await database.read((sql) => sql.all(query));
  return rows.length === 0 && !database.isDamaged();
}
