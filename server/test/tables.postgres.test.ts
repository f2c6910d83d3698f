import { appOn } from './apps';
import { apiOf, cursorOf, sendReport, statusesOf, times, vaultOn } from './client';
import { edited, newBlob, newFileId, newPart, newRescue, newSealed, usageReport } from './samples';
import { openTestDatabase } from './testDatabase';
import { MAX_SPACE_BLOBS } from '../../src/sync/wire';
import { PARTS_A_BATCH } from '../src/postgres/partBatches';
import { removeExpired } from '../src/postgres/removeExpired';
import { createPostgresStore } from '../src/postgres/store';

const NOW = new Date('2026-04-01T23:30:00.000Z');
const IDLE_DAYS = 30;

const database = openTestDatabase();
const store = createPostgresStore(database);
const api = apiOf(appOn(store, { clock: { now: () => NOW } }));

beforeEach(() =>
  database.query('TRUNCATE spaces, blobs, file_parts, rescues, pairings, diagnostics'),
);

it('files a space under the SHA-256 of its vault ID', async () => {
  const vault = vaultOn(api);

  await vault.put(newBlob());

  const rows = await database.query('SELECT key = sha256($1) AS hashed FROM spaces', [vault.id]);
  expect(rows).toEqual([{ hashed: true }]);
});

it('files a rescue record under the SHA-256 of its ID', async () => {
  const rescue = newRescue();

  await vaultOn(api).putRescue(rescue);

  const rows = await database.query('SELECT key = sha256($1) AS hashed FROM rescues', [rescue.id]);
  expect(rows).toEqual([{ hashed: true }]);
});

it('keeps no blob of an erased space, even one written at that moment', async () => {
  const vault = vaultOn(api);
  const write = () => vault.put(newBlob());
  await write();

  await Promise.all([...times(8, write), vault.erase(), ...times(8, write)]);

  expect(await database.query('SELECT id FROM blobs')).toEqual([]);
});

it('gives the last place in a space to one of several racing blobs', async () => {
  const vault = vaultOn(api);
  await vault.put(newBlob());
  await database.query('UPDATE spaces SET blob_count = $1', [MAX_SPACE_BLOBS - 1]);

  const responses = await Promise.all(times(4, () => vault.put(newBlob())));

  expect(statusesOf(responses).sort()).toEqual([204, 507, 507, 507]);
});

it('gives the place of a deleted blob to one new blob', async () => {
  const vault = vaultOn(api);
  const blob = newBlob();
  await vault.put(blob);
  await database.query('UPDATE spaces SET blob_count = $1', [MAX_SPACE_BLOBS]);

  await vault.put(edited(blob, { deleted: true }));

  expect(statusesOf([await vault.put(newBlob()), await vault.put(newBlob())])).toEqual([204, 507]);
});

it('no longer tallies a tombstone whose blob came back', async () => {
  const tombstone = newBlob({ deleted: true });

  await vaultOn(api).putAll([tombstone, edited(tombstone)]);

  expect(await database.query('SELECT tombstone_count, tombstone_bytes FROM spaces')).toEqual([
    { tombstone_count: 0, tombstone_bytes: 0 },
  ]);
});

it('answers 409 to earlier cursors once the epoch is replaced', async () => {
  const vault = vaultOn(api);
  await vault.put(newBlob());
  const cursor = cursorOf(await vault.pull());

  await database.query('UPDATE epoch SET value = gen_random_uuid()');

  expect((await vault.pull(cursor)).status).toBe(409);
});

it('stores a report with its day and nothing else', async () => {
  await sendReport(api, usageReport);

  expect(await database.query('SELECT to_jsonb(diagnostics) AS row FROM diagnostics')).toEqual([
    { row: { day: '2026-04-01', report: usageReport } },
  ]);
});

it('removes only the pairings that have expired', async () => {
  await store.putPairing('expired', newSealed(), NOW);
  await store.putPairing('live', newSealed(), new Date(NOW.getTime() + 1));

  await removeExpired(database, NOW, IDLE_DAYS);

  expect(await database.query('SELECT id FROM pairings')).toEqual([{ id: 'live' }]);
});

it('removes only the reports that are over 90 days old, however many', async () => {
  await store.addReport(usageReport, '2026-01-01');
  await database.query(
    `INSERT INTO diagnostics SELECT '2025-12-31', '{}' FROM generate_series(1, 12000)`,
  );

  await removeExpired(database, NOW, IDLE_DAYS);

  expect(await database.query('SELECT day::text FROM diagnostics')).toEqual([
    { day: '2026-01-01' },
  ]);
});

it('removes only the spaces that have been idle for the whole period', async () => {
  await database.query(
    `INSERT INTO spaces (key, used_on)
     VALUES ('a', '2026-02-28'), ('b', '2026-03-01'), ('c', '2026-03-02')`,
  );

  await removeExpired(database, NOW, IDLE_DAYS);

  expect(await database.query('SELECT used_on::text FROM spaces')).toEqual([
    { used_on: '2026-03-02' },
  ]);
});

it('writes nothing for a pull from a space that was already used today', async () => {
  const readRowVersion = () => database.query('SELECT xmin::text, xmax::text FROM spaces');
  const vault = vaultOn(api);
  await vault.put(newBlob());
  const before = await readRowVersion();

  await vault.pull();

  expect(await readRowVersion()).toEqual(before);
});

it.each([
  ['a pull', (vault) => vault.pull()],
  ['a listing', (vault) => vault.listFiles()],
  ['deleting a file', (vault) => vault.deleteFile(newFileId())],
])('makes no space for %s', async (_, call) => {
  await call(vaultOn(api));

  expect(await database.query('SELECT key FROM spaces')).toEqual([]);
});

it('tallies just what is stored after PUTs and DELETEs of one file have raced', async () => {
  const [vault, id] = [vaultOn(api), newFileId()];
  const call = (turn) =>
    turn % 5 === 2 ? vault.deleteFile(id) : vault.putPart(id, turn % 3, newPart(40 + turn));

  const responses = await Promise.all(times(60, call));

  expect(new Set(statusesOf(responses))).toEqual(new Set([204]));
  expect(await database.query('SELECT part_count::bigint, part_bytes::bigint FROM spaces')).toEqual(
    await database.query(
      `SELECT count(*) AS part_count, coalesce(sum(octet_length(sealed)), 0) AS part_bytes
       FROM file_parts`,
    ),
  );
});

it('keeps no part of an erased space, even one written at that moment', async () => {
  const vault = vaultOn(api);
  const write = () => vault.putPart(newFileId(), 0, newPart());
  await write();

  await Promise.all([...times(8, write), vault.erase(), ...times(8, write)]);

  expect(await database.query('SELECT file FROM file_parts')).toEqual([]);
});

describe('more parts than one statement deletes', () => {
  const id = newFileId();
  let vault;

  beforeEach(async () => {
    vault = vaultOn(api);
    await vault.putPart(id, 0, newPart());
    await database.query(
      'INSERT INTO file_parts SELECT space, file, generate_series(1, $1), sealed FROM file_parts',
      [3 * PARTS_A_BATCH],
    );
  });

  it('all go with their file', async () => {
    await vault.deleteFile(id);

    expect(await database.query('SELECT index FROM file_parts')).toEqual([]);
  });

  it('all go at the clean-up after their space is erased', async () => {
    await vault.erase();

    await removeExpired(database, NOW, IDLE_DAYS);

    expect(await database.query('SELECT index FROM file_parts')).toEqual([]);
  });

  it('all go with an idle space', async () => {
    await database.query("UPDATE spaces SET used_on = '2020-01-01'");

    await removeExpired(database, NOW, IDLE_DAYS);

    expect(await database.query('SELECT index FROM file_parts')).toEqual([]);
  });

  it('all stay at a clean-up while their space is in use', async () => {
    await removeExpired(database, NOW, IDLE_DAYS);

    expect((await vault.listFiles()).body).toMatchObject([{ parts: 3 * PARTS_A_BATCH + 1 }]);
  });
});
