import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { databases } from './databases';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/files/SQLite',
  openDatabaseAsync: jest.fn(),
}));

function openOn(database) {
  openDatabaseAsync.mockResolvedValue(database);
  return databases.open('vault.db');
}

it('opens vault.db on a connection of its own', async () => {
  await openOn({});
  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'vault.db',
    { useNewConnection: true },
    '/files/SQLite',
  );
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

it('lists no file before the first one is made', async () => {
  expect(await databases.list()).toEqual([]);
});

it("renames and reads a file in expo-sqlite's folder", async () => {
  const file = new File('file:///files/SQLite/vault.db');
  file.create({ intermediates: true });
  file.write(Uint8Array.of(4, 2));

  await databases.rename('vault.db', 'aside.db');

  expect(await databases.list()).toEqual(['aside.db']);
  expect([...(await databases.read('aside.db'))]).toEqual([4, 2]);
});
