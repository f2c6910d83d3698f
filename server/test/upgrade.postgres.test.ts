import { checksumIn, checksumOfBlobs, fetchRescue, times, vaultOn } from './client';
import { firstReleaseOn } from './firstRelease';
import { edited, newBlob, newRescue, newSealed, newVaultId } from './samples';
import { startServerProcess } from './serverProcess';
import { createThrowawaySchema } from './throwawaySchema';
import { createApi } from '../../src/services/device/api';
import { createDatabase } from '../src/postgres/database';

const tombstone = newBlob({ ...newSealed(200), deleted: true });
const large = { id: newVaultId(), blobs: [tombstone, ...times(20, () => newBlob())] };
const small = { id: newVaultId(), blobs: [newBlob()] };
const empty = { id: newVaultId(), blobs: [] };

let schema;
let database;
let firstRelease;
let storedCursor;
let server;
let api;

beforeAll(async () => {
  schema = await createThrowawaySchema();
  database = createDatabase(schema.url);
  firstRelease = firstReleaseOn(database);
  await firstRelease.migrate();
  for (const { id, blobs } of [large, small, empty]) await firstRelease.putAll(id, blobs);
  storedCursor = await firstRelease.lastCursor(large.id);

  server = await startServerProcess({ DATABASE_URL: schema.url });
  api = createApi(server.url);
});

afterAll(async () => {
  await server?.stop();
  await database.close();
  await schema.drop();
});

describe('a database that the first release filled', () => {
  it.each([
    ['many blobs', large],
    ['one blob', small],
    ['no blob', empty],
  ])('gets the checksum of a space with %s', async (_, { id, blobs }) => {
    expect(checksumIn(await vaultOn(api, id).pull())).toBe(checksumOfBlobs(blobs));
  });

  it('gets its tombstones tallied', async () => {
    const rows = await database.query(
      'SELECT tombstone_count, tombstone_bytes FROM spaces WHERE key = sha256($1)',
      [large.id],
    );

    expect(rows).toEqual([{ tombstone_count: 1, tombstone_bytes: 200 }]);
  });

  it('goes on from a cursor that a device has stored', async () => {
    expect(await vaultOn(api, large.id).pull(storedCursor)).toMatchObject({
      status: 200,
      body: [],
    });
  });
});

describe('a process of the first release that is still running', () => {
  it('keeps the checksum right when it writes', async () => {
    const vault = vaultOn(api);
    const blob = newBlob();
    await vault.put(blob);
    const latest = [edited(blob), newBlob()];

    await firstRelease.putAll(vault.id, latest);

    expect(checksumIn(await vault.pull())).toBe(checksumOfBlobs(latest));
  });

  it('takes the rescue record along when it erases a space', async () => {
    const vault = vaultOn(api);
    const rescue = newRescue();
    await vault.putRescue(rescue);

    await firstRelease.erase(vault.id);

    expect((await fetchRescue(api, rescue.id)).status).toBe(404);
  });
});
