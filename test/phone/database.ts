import { readFileSync } from 'node:fs';
import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';

import { sqlOn } from '../../dev/standIns/sqlJs';
import type { Sql, SqlConnection } from '../../src/services/storage';

/** Its own `exec`, `run` and `all` reach the file behind the app's back, past any fault. */
export interface TestDatabase extends Sql {
  open(): Promise<SqlConnection>;
  remove(): Promise<void>;
  failToOpen: boolean;
  exists(): boolean;
  isOpen(): boolean;
  /** The whole file, free pages included. Empty when there is none. Throws during a transaction. */
  bytes(): Uint8Array;
  /** Puts another file in its place, as restoring a phone does. */
  replaceWith(bytes: Uint8Array): void;
  /** Closes the connection, and loses what it had not committed. */
  dropConnection(): void;
}

/** Compiles on this thread, because a test's fake timers would run out while another one worked. */
function loadSqlite(): Promise<SqlJsStatic> {
  return initSqlJs({
    instantiateWasm(imports, done) {
      const wasm = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));
      const instance = new WebAssembly.Instance(new WebAssembly.Module(wasm), imports);
      done(instance);
      return instance.exports;
    },
  });
}

export function createDatabase(): TestDatabase {
  let file: Uint8Array | null = null;
  // sql.js cannot open a file twice, so the app's connections share this one.
  let opened: Database | null = null;
  const connections = new Set<SqlConnection>();

  async function connect(): Promise<Database> {
    const sqlJs = await loadSqlite();
    opened ??= new sqlJs.Database(file);
    return opened;
  }

  function dropConnection(): void {
    if (!opened) return;
    try {
      // The savepoint gives ROLLBACK something to undo when no transaction is open.
      opened.run('SAVEPOINT closing; ROLLBACK');
      file = opened.export();
    } catch {
      // SQLite refuses this file, so it has not changed it either.
    }
    opened.close();
    opened = null;
    connections.clear();
  }

  async function withSql<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    if (opened) return work(sqlOn(opened));
    return work(sqlOn(await connect())).finally(dropConnection);
  }

  const database: TestDatabase = {
    failToOpen: false,
    async open() {
      if (database.failToOpen) throw new Error('unable to open database file');
      const connection: SqlConnection = {
        ...sqlOn(await connect()),
        async close() {
          if (!connections.delete(connection)) throw new Error('The connection is already closed.');
          if (connections.size === 0) dropConnection();
        },
      };
      connections.add(connection);
      return connection;
    },
    async remove() {
      if (opened) throw new Error('The database is open.');
      if (!file) throw new Error('There is no database.');
      file = null;
    },
    exec: (statements) => withSql((sql) => sql.exec(statements)),
    run: (statement, parameters) => withSql((sql) => sql.run(statement, parameters)),
    all: (query, parameters) => withSql((sql) => sql.all(query, parameters)),
    exists: () => opened !== null || file !== null,
    isOpen: () => opened !== null,
    bytes: () => new Uint8Array(opened?.export() ?? file ?? []),
    replaceWith(bytes) {
      dropConnection();
      file = new Uint8Array(bytes);
    },
    dropConnection,
  };
  return database;
}
