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

/** The SQLite file that holds the vault. */
export interface DatabaseFile {
  /** Creates the file if there is none. */
  open(): Promise<SqlConnection>;
  /** Rejects when the file is open or missing. */
  remove(): Promise<void>;
}

/** Small values that are not secret. */
export interface Preferences {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
}
