import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Databases } from '../storage';

function databasesIn(path: string): Databases {
  // expo-sqlite takes a path, and expo-file-system a URI.
  const folder = (): Directory => new Directory(`file://${path}`);

  return {
    async open(name) {
      // By default a second open shares the first one's handle, which Android closes as soon as
      // either of them is garbage-collected.
      const database = await openDatabaseAsync(name, { useNewConnection: true }, path);
      return {
        exec: (statements) => database.execAsync(statements),
        async run(statement, parameters = []) {
          await database.runAsync(statement, parameters);
        },
        all: (query, parameters = []) => database.getAllAsync(query, parameters),
        close: () => database.closeAsync(),
      };
    },
    list: async () =>
      folder().exists
        ? folder()
            .list()
            .map(({ name }) => name)
        : [],
    read: (name) => new File(folder(), name).bytes(),
    rename: async (name, newName) => new File(folder(), name).rename(newName),
    remove: (name) => deleteDatabaseAsync(name, path),
  };
}

export const databases = databasesIn(defaultDatabaseDirectory);
export const fileDatabases = databasesIn(`${defaultDatabaseDirectory}/files`);
