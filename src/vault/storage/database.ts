import { pendingMigration } from './schema';
import { createQueue } from '../../lib/queue';
import type { DatabaseFile, Sql } from '../../services/storage';

export interface SqlTransaction extends Sql {
  /** For keeping memory in step with the disk: it runs after the commit, before any queued work. */
  onCommit(listener: () => void): void;
}

type Writing<Result> = (sql: SqlTransaction) => Promise<Result>;

/** One connection behind a queue, so that no query can land inside another caller's transaction. */
export interface Database {
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Runs the work in one transaction: all of it is stored, or none. */
  write<Result>(work: Writing<Result>): Promise<Result>;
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

async function inTransaction<Result>(sql: Sql, work: Writing<Result>): Promise<Result> {
  const listeners: (() => void)[] = [];
  let result: Result;
  await sql.exec('BEGIN');
  try {
    result = await work({ ...sql, onCommit: (listener) => void listeners.push(listener) });
    await sql.exec('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back already, and then this ROLLBACK fails.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
  for (const listener of listeners) listener();
  return result;
}
