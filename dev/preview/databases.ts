import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmAddress from 'sql.js/dist/sql-wasm-browser.wasm';

import { itemsIn } from './itemsIn';
import { IN_MEMORY, type Databases } from '../../src/services/storage';
import { sqlOn } from '../standIns/sqlJs';

/** The benchmark turns saving off, because a phone does not rewrite the whole file at a commit. */
const SAVES = new URLSearchParams(location.search).get('saving') !== 'off';

/**
 * SQLite in memory, written to the browser's private files at each commit. expo-sqlite's web build
 * will not do: unlike its phone builds, it garbles the BLOBs of a query that gives several rows.
 */
function databasesIn(openFolder: () => Promise<FileSystemDirectoryHandle>): Databases {
  async function fileNamed(name: string): Promise<FileSystemFileHandle> {
    const folder = await openFolder();
    return folder.getFileHandle(name, { create: true });
  }

  async function list(): Promise<string[]> {
    const items = await itemsIn(await openFolder());
    return items.map(({ name }) => name);
  }

  async function read(name: string): Promise<Uint8Array> {
    const file = await (await fileNamed(name)).getFile();
    return new Uint8Array(await file.arrayBuffer());
  }

  async function write(name: string, bytes: Uint8Array): Promise<void> {
    const writer = await (await fileNamed(name)).createWritable();
    await writer.write(bytes.slice());
    await writer.close();
  }

  async function remove(name: string): Promise<void> {
    const folder = await openFolder();
    await folder.removeEntry(name);
  }

  return {
    async open(name) {
      const { Database } = await initSqlJs({ locateFile: () => wasmAddress });
      const isFile = name !== IN_MEMORY;
      const sqlite = new Database(isFile ? await read(name) : null);

      async function exec(statements: string): Promise<void> {
        sqlite.run(statements);
        if (statements === 'COMMIT' && isFile && SAVES) await write(name, sqlite.export());
      }

      return { ...sqlOn(sqlite), exec, close: async () => sqlite.close() };
    },
    list,
    read,
    async rename(name, newName) {
      await write(newName, await read(name));
      await remove(name);
    },
    remove,
  };
}

const root = (): Promise<FileSystemDirectoryHandle> => navigator.storage.getDirectory();

export const databases = databasesIn(root);
export const fileDatabases = databasesIn(async () =>
  (await root()).getDirectoryHandle('files', { create: true }),
);
