import { pendingMigration } from './schema';
import type { Databases, Sql, SqlConnection } from '../../services/storage';

export interface SqlTransaction extends Sql {
  /** For keeping memory in step with the disk: it runs after the commit, before any queued work. */
  onCommit(listener: () => void): void;
}

export type Writing<Result> = (sql: SqlTransaction) => Promise<Result>;

/** Opens a database and brings it up to this release's version. */
export async function connect(databases: Databases, name: string): Promise<SqlConnection> {
  const connection = await databases.open(name);
  try {
    // Without these, erased entries and old wrapped keys would linger in free pages or in the WAL.
    await connection.exec('PRAGMA secure_delete = ON; PRAGMA journal_mode = DELETE;');
    const migration = await pendingMigration(connection);
    if (migration) await inTransaction(connection, (sql) => sql.exec(migration));
  } catch (error) {
    await connection.close();
    throw error;
  }
  return connection;
}

export async function inTransaction<Result>(sql: Sql, work: Writing<Result>): Promise<Result> {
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
