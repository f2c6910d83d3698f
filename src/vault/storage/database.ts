import { createQueue } from '../queue';
import { pendingMigration } from './schema';
import type { DatabaseFile, Sql } from '../../services/storage';

type SqlWork<Result> = (sql: Sql) => Promise<Result>;

/** One connection behind a queue, so that no query can land inside another caller's transaction. */
export interface Database {
  read<Result>(work: SqlWork<Result>): Promise<Result>;
  /** Runs the work in one transaction: all of it is stored, or none. */
  write<Result>(work: SqlWork<Result>): Promise<Result>;
  close(): Promise<void>;
}

export async function openDatabase(file: DatabaseFile): Promise<Database> {
  const connection = await file.open();
  try {
    // Without these, erased entries and old wrapped keys would linger in free pages or in the WAL.
    await connection.exec('PRAGMA secure_delete = ON; PRAGMA journal_mode = DELETE;');
    const migration = await pendingMigration(connection);
    if (migration) await inTransaction(connection, (sql) => sql.exec(migration));
  } catch (error) {
    await connection.close();
    throw error;
  }

  const enqueue = createQueue();
  return {
    read: (work) => enqueue(() => work(connection)),
    write: (work) => enqueue(() => inTransaction(connection, work)),
    close: () => enqueue(() => connection.close()),
  };
}

async function inTransaction<Result>(sql: Sql, work: SqlWork<Result>): Promise<Result> {
  await sql.exec('BEGIN');
  try {
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and then this ROLLBACK fails.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
