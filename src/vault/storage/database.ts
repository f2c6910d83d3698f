import { connect, inTransaction, isCorruption, NotMigratedError, type Writing } from './connect';
import { concludeRepair, REPAIRED_FILE, setAside, VAULT_FILE } from './fileNames';
import { createQueue } from '../../lib/queue';
import type { Databases, Sql, SqlConnection } from '../../services/storage';
import { openSalvage } from '../repair/salvage';

/** Nothing is written to a damaged file. The vault has to be repaired first. */
export class VaultDamagedError extends Error {
  override name = 'VaultDamagedError';
}

/**
 * One connection behind a queue, so that no query can land inside another caller's transaction.
 * While the file is damaged or cannot be migrated, reads go to a copy of its rows in memory.
 */
export interface Database {
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Runs the work in one transaction: all of it is stored, or none. */
  write<Result>(work: Writing<Result>): Promise<Result>;
  /** Looks at every page for damage that no query has met yet. It does so once. */
  check(): Promise<void>;
  isDamaged(): boolean;
  /** Goes on with a fresh file that `fill` has filled, and sets the old one aside. */
  rebuild<Result>(fill: (from: Sql, to: Sql) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** The file is opened by the first query. */
export function createDatabase(databases: Databases, onDamage?: () => void): Database {
  const enqueue = createQueue();
  let connection: SqlConnection | null = null;
  let isDamaged = false;
  let isChecked = false;
  let awaitsMigration = false;

  async function open(): Promise<SqlConnection> {
    if (isDamaged) return openSalvage(databases);
    await concludeRepair(databases);
    return connect(databases, VAULT_FILE).catch((error: unknown) => {
      if (!(error instanceof NotMigratedError)) throw error;
      awaitsMigration = true;
      return openSalvage(databases);
    });
  }

  /** The next read opens whatever then stands for the vault. */
  async function letGo(): Promise<void> {
    await connection?.close();
    connection = null;
    awaitsMigration = false;
  }

  async function noteDamage(): Promise<void> {
    await letGo();
    isDamaged = true;
    onDamage?.();
  }

  async function read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    try {
      connection ??= await open();
      return await work(connection);
    } catch (error) {
      if (isDamaged || !isCorruption(error)) throw error;
      await noteDamage();
      return read(work);
    }
  }

  async function write<Result>(work: Writing<Result>): Promise<Result> {
    // There may be room for the migration by now.
    if (awaitsMigration) await letGo();
    return read(async (sql) => {
      if (isDamaged) throw new VaultDamagedError();
      if (awaitsMigration) throw new NotMigratedError();
      return inTransaction(sql, work);
    });
  }

  async function check(): Promise<void> {
    if (isChecked) return;
    const [row] = await read((sql) =>
      sql.all<{ integrity_check: string }>('PRAGMA integrity_check(1)'),
    );
    if (row?.integrity_check !== 'ok') await noteDamage();
    isChecked = !awaitsMigration;
  }

  async function rebuild<Result>(fill: (from: Sql, to: Sql) => Promise<Result>): Promise<Result> {
    await concludeRepair(databases);
    try {
      const fresh = await connect(databases, REPAIRED_FILE);
      const filling = inTransaction(fresh, async (to) => {
        // From the pages themselves, since SQLite can misread a file without any error.
        const from = await openSalvage(databases);
        return fill(from, to).finally(from.close);
      });
      const result = await filling.finally(fresh.close);
      await letGo();
      await setAside(databases);
      isDamaged = false;
      return result;
    } finally {
      // If this fails, opening the file does it.
      await concludeRepair(databases).catch(() => undefined);
    }
  }

  return {
    read: (work) => enqueue(() => read(work)),
    write: (work) => enqueue(() => write(work)),
    check: () => enqueue(check),
    isDamaged: () => isDamaged,
    rebuild: (fill) => enqueue(() => rebuild(fill)),
    close: () => enqueue(async () => connection?.close()),
  };
}
