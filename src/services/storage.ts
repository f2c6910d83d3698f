export type SqlValue = string | number | Uint8Array | null;

export interface Sql {
  /** Runs any number of statements that take no parameters. */
  exec(statements: string): Promise<void>;
  run(statement: string, parameters?: SqlValue[]): Promise<void>;
  all<Row>(query: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  close(): Promise<void>;
}

/** SQLite's name for a database that is never written to disk. */
export const IN_MEMORY = ':memory:';

/** The folder of SQLite files. */
export interface Databases {
  /** Creates the file if there is none. */
  open(name: string): Promise<SqlConnection>;
  list(): Promise<string[]>;
  read(name: string): Promise<Uint8Array>;
  /** The file must be closed. Rejects when the new name is taken. */
  rename(name: string, newName: string): Promise<void>;
  /** Rejects when the file is open or missing. */
  remove(name: string): Promise<void>;
}

/** Small values that are not secret. */
export interface Preferences {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
}
