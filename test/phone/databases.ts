import { createDatabase, type TestDatabase } from './database';
import { IN_MEMORY, type Databases } from '../../src/services/storage';

export interface TestDatabases extends Databases {
  fileNamed(name: string): TestDatabase;
  /** The bytes of every file. */
  contents(): Uint8Array[];
  dropConnections(): void;
}

/** A folder, and the files in it that a test wants to hold from the start. */
export function createDatabases(known: Record<string, TestDatabase> = {}): TestDatabases {
  const files = new Map(Object.entries(known));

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
    fileNamed,
    contents: () => Array.from(files.values(), (file) => file.bytes()),
    dropConnections: () => files.forEach((file) => file.dropConnection()),
  };
}
