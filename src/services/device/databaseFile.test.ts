import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { databaseFile } from './databaseFile';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

function openOn(database) {
  openDatabaseAsync.mockResolvedValue(database);
  return databaseFile.open();
}

it('opens vault.db on a connection of its own', async () => {
  await openOn({});
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('vault.db', { useNewConnection: true });
});

it('binds bytes as one parameter', async () => {
  const runAsync = jest.fn();
  const connection = await openOn({ runAsync });
  await connection.run('INSERT INTO blobs VALUES (?)', [Uint8Array.of(1, 2)]);
  expect(runAsync).toHaveBeenCalledWith('INSERT INTO blobs VALUES (?)', [Uint8Array.of(1, 2)]);
});

it('rejects when a write fails', async () => {
  const connection = await openOn({ runAsync: () => Promise.reject(new Error('disk is full')) });
  await expect(connection.run('DELETE FROM blobs')).rejects.toThrow('disk is full');
});

it('returns the rows of a query', async () => {
  const connection = await openOn({ getAllAsync: async (_query, [id]) => [{ id }] });
  expect(await connection.all('SELECT ? AS id', ['a'])).toEqual([{ id: 'a' }]);
});

it('removes the file that it opens', async () => {
  await databaseFile.remove();
  expect(deleteDatabaseAsync).toHaveBeenCalledWith('vault.db');
});
