import { readFileSync } from 'node:fs';

import { createFakeSyncServer } from './fakeSyncServer';
import expected from './fixtures/version1/expected.json';
import frozenServer from './fixtures/version1/server.json';
import { createPhone } from './phone';
import { nodeCrypto } from './phone/crypto';
import { launchStores, reopen } from './stores';
import { link } from '../src/actions/link';
import { turnOnSync } from '../src/actions/sync';
import { openBackup, parseBackup } from '../src/backup/backupFile';
import { claimInvitation } from '../src/sync/invitation';

// These files stand for what people already hold. If a test here fails, fix the app, not the files.
const readFixture = (name) => new Uint8Array(readFileSync(`test/fixtures/version1/${name}`));

/** Its clock is set back, or the deleted entry's 30 days would be over. */
function phoneOfThatDay(api) {
  const phone = createPhone({ api, crypto: nodeCrypto });
  phone.clock.shiftDate(Date.parse(expected.frozenAt) - Date.now());
  return phone;
}

async function openFrozenDatabase(api = null) {
  const phone = phoneOfThatDay(api);
  phone.database.replaceWith(readFixture('vault.db'));
  phone.billing.subscribe();
  const app = await reopen({ phone }, expected.masterPassword);
  await app.sync.refresh();
  return app;
}

async function serverWithFrozenBlobs() {
  const server = createFakeSyncServer();
  const headers = { authorization: `Bearer ${frozenServer.vaultId}` };
  for (const body of frozenServer.blobs) {
    await server.api.send({ method: 'PUT', path: `/blobs/${body.id}`, headers, body });
  }
  await server.api.send({ method: 'PUT', ...frozenServer.pairing });
  return server;
}

describe('a version 1 database', () => {
  let app;
  beforeAll(async () => {
    app = await openFrozenDatabase();
  });

  it('opens with its entries', () => {
    expect(app.vault.getState()).toMatchObject({ damagedIds: [] });
    expect(app.vault.getState().entries).toEqual(expected.entries);
  });

  it('has its earlier version', async () => {
    const { earlier } = await app.history.read(expected.earlierVersion.id);

    expect(earlier.map(({ entry }) => entry)).toEqual([expected.earlierVersion]);
  });

  it('has its deleted entry', async () => {
    const { deletion } = await app.history.read(expected.deletedEntry.id);

    expect(deletion.entry).toEqual(expected.deletedEntry);
  });

  it('brings its unsaved edit back', () => {
    expect(app.editor.getState().draft).toEqual(expected.draft);
  });

  it('is still linked, with one change waiting', () => {
    expect(app.sync.getState()).toMatchObject({ hasSpace: true, waiting: 1 });
  });

  it('sends that change, and no other, to its space', async () => {
    const server = await serverWithFrozenBlobs();
    const app = await openFrozenDatabase(server.api);

    await turnOnSync(app);
    await app.sync.whenIdle();

    expect(app.sync.getState()).toMatchObject({
      waiting: 0,
      lastReport: { stored: 1, damaged: 0 },
    });
  });
});

describe('a version 1 database on a full disk', () => {
  function openOnFullDisk() {
    const phone = phoneOfThatDay(null);
    phone.database.replaceWith(readFixture('vault.db'));
    phone.faults.fillDisk();
    return reopen({ phone }, expected.masterPassword);
  }

  it('opens with its entries', async () => {
    expect((await openOnFullDisk()).vault.getState().entries).toEqual(expected.entries);
  });

  it('takes changes once there is room', async () => {
    const app = await openOnFullDisk();
    app.phone.faults.freeDisk();

    await app.vault.remove(expected.entries[0].id);

    const { vault } = await reopen(app, expected.masterPassword);
    expect(vault.getState().entries).toEqual(expected.entries.slice(1));
  });
});

it('opens a version 1 backup', async () => {
  const file = parseBackup(nodeCrypto, readFixture('backup.json'));

  const contents = await openBackup(nodeCrypto, file, expected.backupPassword);

  expect(contents).toEqual({ entries: expected.entries, exportedAt: expected.frozenAt });
});

it('links a new device to version 1 sync blobs', async () => {
  const { api } = await serverWithFrozenBlobs();
  const app = await launchStores(phoneOfThatDay(api));

  await link(
    app,
    await claimInvitation(app.connection, frozenServer.linkCode),
    expected.masterPassword,
  );

  expect(await app.vault.whenLoaded()).toEqual(expected.syncedEntries);
});
