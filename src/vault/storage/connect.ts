import { pendingMigration } from './schema';
import type { Databases, Sql, SqlConnection } from '../../services/storage';

export interface SqlTransaction extends Sql {
  /** For keeping memory in step with the disk: it runs after the commit, before any queued work. */
  onCommit(listener: () => void): void;
}

export type Writing<Result> = (sql: SqlTransaction) => Promise<Result>;

/** The file is sound, but bringing it up to this release's version failed, as on a full disk. */
export class NotMigratedError extends Error {
  override name = 'NotMigratedError';
}

/** What SQLite says of bad pages, a bad header or a bad schema. expo-sqlite passes on no code. */
const CORRUPTION =
  /malformed|not a database|unsupported file format|no such (table|column)|has no column|already exists|duplicate column/;

export function isCorruption(error: unknown): boolean {
  return CORRUPTION.test(String(error));
}

/** Opens a database and brings it up to this release's version. */
export async function connect(databases: Databases, name: string): Promise<SqlConnection> {
  const connection = await databases.open(name);
  try {
    // Without these, erased entries and old wrapped keys would linger in free pages or in the WAL.
    await connection.exec('PRAGMA secure_delete = ON; PRAGMA journal_mode = DELETE;');
    const migration = await pendingMigration(connection);
    if (migration) await migrate(connection, migration);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return connection;
}

async function migrate(connection: Sql, statements: string): Promise<void> {
  try {
    await inTransaction(connection, (sql) => sql.exec(statements));
  } catch (error) {
    throw isCorruption(error) ? error : new NotMigratedError();
  }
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
