import {
  checkHealth,
  checksumIn,
  checksumOfBlobs,
  cursorOf,
  statusesOf,
  times,
  vaultOn,
} from './client';
import { edited, newBlob, newVaultId } from './samples';
import { startServerProcess } from './serverProcess';
import { ABSENT_DATABASE_URL } from './testDatabase';
import { createThrowawaySchema } from './throwawaySchema';
import { createApi } from '../../src/services/device/api';
import { connect } from '../src/postgres/connect';

let schema;
let servers;

beforeEach(async () => {
  schema = await createThrowawaySchema();
  servers = [];
});

afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await schema.drop();
});

async function start(DATABASE_URL = schema.url) {
  const server = await startServerProcess({ DATABASE_URL, RATE_LIMIT_PER_MINUTE: '1000000' });
  servers.push(server);
  return { ...server, api: createApi(server.url) };
}

/** A cursor can only skip a write that commits late, and on an idle database few do. */
async function delaySomeCommits() {
  const client = await connect(schema.url);
  await client.query(`
    CREATE FUNCTION delay() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN PERFORM pg_sleep(0.1); RETURN NULL; END';
    CREATE TRIGGER delay AFTER INSERT ON blobs
    FOR EACH ROW WHEN (NEW.id ~ '^[A-D]') EXECUTE FUNCTION delay()`);
  await client.end();
}

/**
 * Follows its cursor, never starting over, until the writers are done and no page is left. Like a
 * device, it checks what it has seen against each last page's checksum.
 */
async function readAlongside(vaults, writing) {
  let writersDone = false;
  Promise.allSettled([writing]).then(() => (writersDone = true));
  const seen = {};
  let cursor;
  for (let turn = 0; ; turn++) {
    const isAfterLastWrite = writersDone;
    const page = await vaults[turn % vaults.length].pull(cursor);
    for (const blob of page.body) seen[blob.id] = blob;
    cursor = cursorOf(page);
    if (page.headers['x-more'] === 'true') continue;
    expect(checksumIn(page)).toBe(checksumOfBlobs(Object.values(seen)));
    if (isAfterLastWrite) return seen;
  }
}

it('exits with one line when DATABASE_URL is missing', async () => {
  await expect(start('')).rejects.toThrow(/^Exit code 1: Set DATABASE_URL to .+$/);
});

it('exits with one line, free of the password, when the database is down', async () => {
  await expect(start(ABSENT_DATABASE_URL)).rejects.toThrow(
    new Error('Exit code 1: Cannot connect to PostgreSQL at DATABASE_URL: ENOENT.'),
  );
});

it('exits with 0 on SIGTERM, though a client is still connected', async () => {
  const server = await start();
  await checkHealth(server.api);

  expect(await server.stop()).toBe(0);
});

it('keeps blobs and cursors across a restart', async () => {
  const before = await start();
  const vault = vaultOn(before.api);
  const cursor = cursorOf(await vault.pull());
  const blob = newBlob();
  await vault.put(blob);

  await before.stop();
  const after = await start();

  expect((await vaultOn(after.api, vault.id).pull(cursor)).body).toEqual([blob]);
});

it('starts twice at once on an empty database', async () => {
  const both = await Promise.all([start(), start()]);

  const responses = await Promise.all(both.map(({ api }) => vaultOn(api).put(newBlob())));

  expect(statusesOf(responses)).toEqual([204, 204]);
});

it('shows every write to a reader paging beside 16 writers on two processes', async () => {
  const vaultId = newVaultId();
  const vaults = (await Promise.all([start(), start()])).map(({ api }) => vaultOn(api, vaultId));
  await delaySomeCommits();
  const batches = times(16, () => {
    const blobs = times(25, () => newBlob());
    return [...blobs, ...blobs.slice(0, 5).map((blob) => edited(blob))];
  });

  const writing = Promise.all(batches.map((blobs, writer) => vaults[writer % 2].putAll(blobs)));
  const [seen] = await Promise.all([readAlongside(vaults, writing), writing]);

  expect(seen).toEqual(Object.fromEntries(batches.flat().map((blob) => [blob.id, blob])));
});
