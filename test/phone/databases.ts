import { createDatabase, type TestDatabase } from './database';
import { IN_MEMORY, type Databases } from '../../src/services/storage';
import { VAULT_FILE } from '../../src/vault/storage/fileNames';

export interface TestDatabases extends Databases {
  dropConnections(): void;
}

/** A folder in which `vault` is the vault's own file. */
export function createDatabases(vault: TestDatabase): TestDatabases {
  const files = new Map([[VAULT_FILE, vault]]);

  function fileNamed(name: string): TestDatabase {
    const file = files.get(name) ?? createDatabase();
    if (name !== IN_MEMORY) files.set(name, file);
    return file;
  }

  return {
    open: (name) => fileNamed(name).open(),
    list: async () => [...files.keys()].filter((name) => fileNamed(name).exists()),
    read: async (name) => fileNamed(name).bytes(),
    async rename(name, newName) {
      if (fileNamed(newName).exists()) throw new Error('That name is taken.');
      const bytes = fileNamed(name).bytes();
      await fileNamed(name).remove();
      fileNamed(newName).replaceWith(bytes);
    },
    remove: (name) => fileNamed(name).remove(),
    dropConnections: () => files.forEach((file) => file.dropConnection()),
  };
}
