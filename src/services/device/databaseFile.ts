import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from '../storage';

const FILE_NAME = 'vault.db';

export const databaseFile: DatabaseFile = {
  async open() {
    // By default a second open shares the first one's handle, which Android closes as soon as
    // either of them is garbage-collected.
    const database = await openDatabaseAsync(FILE_NAME, { useNewConnection: true });
    return {
      exec: (statements) => database.execAsync(statements),
      async run(statement, parameters = []) {
        await database.runAsync(statement, parameters);
      },
      all: (query, parameters = []) => database.getAllAsync(query, parameters),
      close: () => database.closeAsync(),
    };
  },
  remove: () => deleteDatabaseAsync(FILE_NAME),
};
