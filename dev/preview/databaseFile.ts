import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmAddress from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DatabaseFile } from '../../src/services/storage';
import { sqlOn } from '../standIns/sqlJs';

const FILE_NAME = 'vault.db';
/** The benchmark turns saving off, because a phone does not rewrite the whole file at a commit. */
const SAVES = new URLSearchParams(location.search).get('saving') !== 'off';

/**
 * SQLite in memory, written to the browser's private files at each commit. expo-sqlite's web build
 * will not do: unlike its phone builds, it garbles the BLOBs of a query that gives several rows.
 */
export const databaseFile: DatabaseFile = {
  async open() {
    const { Database } = await initSqlJs({ locateFile: () => wasmAddress });
    const folder = await navigator.storage.getDirectory();
    const file = await folder.getFileHandle(FILE_NAME, { create: true });
    const stored = await (await file.getFile()).arrayBuffer();
    const sqlite = new Database(new Uint8Array(stored));

    async function exec(statements: string): Promise<void> {
      sqlite.run(statements);
      if (statements !== 'COMMIT' || !SAVES) return;
      const writer = await file.createWritable();
      await writer.write(sqlite.export().slice());
      await writer.close();
    }

    return { ...sqlOn(sqlite), exec, close: async () => sqlite.close() };
  },

  async remove() {
    const folder = await navigator.storage.getDirectory();
    await folder.removeEntry(FILE_NAME);
  },
};
