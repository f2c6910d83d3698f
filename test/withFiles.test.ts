import { unzipSync } from 'fflate';
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative } from 'node:path';

import { whenIdle } from './autoBackups';
import { createFakeSyncServer } from './fakeSyncServer';
import expected from './fixtures/withFiles/expected.json';
import frozenServer from './fixtures/withFiles/server.json';
import { createPhone } from './phone';
import { makeFolder } from './phone/folders';
import { launchStores, reopen } from './stores';
import { sheetStandingOf } from '../src/actions/emergencySheet';
import { chooseBackup, pickBackup, pickBackupFolder } from '../src/actions/importBackup';
import { claimCode, link } from '../src/actions/link';
import { openBackupToRestore, restoreBackup } from '../src/actions/restoreBackup';
import { readDismissals } from '../src/analysis/dismissals';
import { filesNamedBy } from '../src/vault/model/fileRef';

// These files stand for what people already hold. If a test here fails, fix the app, not the files.
const FIXTURES = 'test/fixtures/withFiles';
const readFixture = (name) => readFileSync(join(FIXTURES, name));

const digestOf = (bytes) => bytes && createHash('sha256').update(bytes).digest('hex');

/** The bytes of every file below the folder, by its path there. */
function filesBelow(folder) {
  const paths = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((item) => item.isFile())
    .map(({ name, parentPath }) => join(parentPath, name));
  return new Map(paths.map((path) => [relative(folder, path), readFileSync(path)]));
}

const frozenBackupFolder = () => ({ ...makeFolder(), files: filesBelow(`${FIXTURES}/automatic`) });

/** Its clock is set back, or the deleted entry's 30 days would be over. */
function phoneOfThatDay(api = null) {
  const phone = createPhone({ api });
  phone.clock.shiftDate(Date.parse(expected.frozenAt) - Date.now());
  return phone;
}

async function openFrozenPhone({ api = null, backupFolder = frozenBackupFolder() } = {}) {
  const phone = phoneOfThatDay(api);
  phone.database.replaceWith(readFixture('vault.db'));
  for (const [name, bytes] of filesBelow(`${FIXTURES}/files`)) {
    phone.fileDatabases.fileNamed(name).replaceWith(bytes);
  }
  await phone.preferences.set('settings', readFixture('settings.json').toString());
  phone.billing.subscribe();
  // The stored bookmark leads to the first folder that was picked on a phone.
  phone.folders.queuePick(backupFolder);
  await phone.folders.pick();

  const app = await reopen({ phone }, expected.masterPassword);
  await Promise.all([app.sync.whenIdle(), app.files.sweep(), whenIdle(app)]);
  return app;
}

async function serverWithFrozenSpace() {
  const server = createFakeSyncServer();
  const headers = { authorization: `Bearer ${frozenServer.vaultId}` };
  const put = (path, body) => server.api.send({ method: 'PUT', path, headers, body });
  for (const blob of frozenServer.blobs) await put(`/blobs/${blob.id}`, blob);
  for (const { id, index, sealed } of frozenServer.fileParts) {
    await put(`/files/${id}/${index}`, Buffer.from(sealed, 'base64'));
  }
  await put('/rescue', frozenServer.rescueRecord);
  server.requests.length = 0;
  return server;
}

function expectedDigestsFor(entries) {
  return Object.fromEntries(filesNamedBy(entries).map(({ id }) => [id, expected.fileDigests[id]]));
}

async function digestsOn(app, entries) {
  const digests = {};
  for (const file of filesNamedBy(entries)) digests[file.id] = digestOf(await app.files.open(file));
  return digests;
}

async function expectWholeVault(app, entries) {
  expect(await app.vault.whenLoaded()).toEqual(entries);
  expect(await digestsOn(app, entries)).toEqual(expectedDigestsFor(entries));
}

describe('a frozen phone with files', () => {
  let app;
  beforeAll(async () => {
    app = await openFrozenPhone({ backupFolder: { ...makeFolder(), problem: 'refused' } });
  });

  it('opens with its entries', () => {
    expect(app.vault.getState()).toMatchObject({ damagedIds: [] });
    expect(app.vault.getState().entries).toEqual(expected.entries);
  });

  it('opens the files of its entries, its deleted entry and its unsaved edit', async () => {
    const { deletedEntry, draft, entries, fileDigests } = expected;

    expect(await digestsOn(app, [...entries, deletedEntry, draft])).toEqual(fileDigests);
  });

  it('opens its thumbnail', async () => {
    const file = filesNamedBy(expected.entries).find(({ id }) => id === expected.thumbnail.fileId);

    expect(digestOf(await app.files.stored.openThumbnail(file))).toBe(expected.thumbnail.digest);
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

  it('comes back to its place in the list', () => {
    expect(app.place.getState()).toMatchObject(expected.place);
  });

  it('remembers its dismissed finding', async () => {
    const { database, key } = app.session.vault();

    expect(await database.read((sql) => readDismissals(sql, key))).toEqual(expected.dismissals);
  });

  it('has its settings', () => {
    expect(app.settings.getState()).toMatchObject(expected.settings);
  });

  it('knows that its emergency sheet is current', () => {
    expect(sheetStandingOf(app)).toBe('kept');
  });

  it('is still linked, with one change and one file waiting', () => {
    expect(app.sync.getState()).toMatchObject({
      hasSpace: true,
      isRescueCodeKept: true,
      waiting: 1,
      files: { missingIds: [], unsentIds: [expected.unsentFileId] },
    });
  });
});

it('sends that change and that file, and nothing else, to its space', async () => {
  const server = await serverWithFrozenSpace();

  await openFrozenPhone({ api: server.api });

  const writes = server.requests.filter(({ method }) => method !== 'GET');
  expect(writes.map(({ path }) => path)).toEqual([
    `/blobs/${expected.entries[0].id}`,
    `/files/${expected.unsentFileId}/0`,
    `/files/${expected.unsentFileId}/1`,
  ]);
});

it('brings the frozen space to a new device with the rescue code', async () => {
  const app = await launchStores(phoneOfThatDay((await serverWithFrozenSpace()).api));

  await link(app, await claimCode(app, expected.rescueCode), expected.masterPassword);
  await app.sync.whenIdle();

  await expectWholeVault(app, expected.syncedEntries);
});

describe('the frozen automatic backups', () => {
  async function restoredFrom(folder) {
    const app = await launchStores(phoneOfThatDay());
    app.phone.folders.queuePick(folder);
    const found = await pickBackupFolder(app);
    const newest = await chooseBackup(app, found[0], found);
    await openBackupToRestore(app, newest, expected.masterPassword);
    await restoreBackup(app, expected.masterPassword);
    return app;
  }

  it('restore on a new phone', async () => {
    await expectWholeVault(await restoredFrom(frozenBackupFolder()), expected.syncedEntries);
  });

  it('go on under the key that the phone has stored', async () => {
    const backupFolder = frozenBackupFolder();

    await openFrozenPhone({ backupFolder });

    await expectWholeVault(await restoredFrom(backupFolder), expected.entries);
  });
});

describe('the frozen ZIP backup', () => {
  let folder;
  beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), 'frozen-backup-'));
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  it('restores on a new phone', async () => {
    const app = await launchStores(phoneOfThatDay());
    app.phone.files.queuePick('backup.zip', readFixture('backup.zip'));

    await openBackupToRestore(app, await pickBackup(app), expected.backupPassword);
    await restoreBackup(app, expected.masterPassword);

    await expectWholeVault(app, expected.entries);
  });

  it('opens with the script, without the app', () => {
    for (const [name, bytes] of Object.entries(unzipSync(readFixture('backup.zip')))) {
      mkdirSync(dirname(join(folder, name)), { recursive: true });
      writeFileSync(join(folder, name), bytes);
    }
    const opened = join(folder, 'opened');

    const { stdout } = spawnSync(
      process.execPath,
      ['scripts/decrypt-backup.mjs', join(folder, 'backup.json'), '--files', opened],
      { input: expected.backupPassword, encoding: 'utf8' },
    );

    const digests = Array.from(filesBelow(opened), ([id, bytes]) => [id, digestOf(bytes)]);
    expect(JSON.parse(stdout).entries).toEqual(expected.entries);
    expect(Object.fromEntries(digests)).toEqual(expectedDigestsFor(expected.entries));
  });
});
