import { unzipSync } from 'fflate';
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { pickBackupFolder } from '../../src/actions/importBackup';
import {
  addAndWait,
  backedUpPhotos,
  backedUpVault,
  DAY,
  jsonPaths,
  pathOf,
  restoredFrom,
} from '../autoBackups';
import { BACKUP_PASSWORD } from '../backups';
import { exportedPhotos, wholePhotosIn } from '../backupZips';
import { nodeCrypto } from '../phone/crypto';
import { makeFolder } from '../phone/folders';
import { NEW_PASSWORD, startAgain } from '../startingAgain';
import { openVault, PASSWORD, titlesOf } from '../stores';

const BOTH = ['front.jpg', 'back.jpg'];

const folderOf = (files) => ({ ...makeFolder(), files: new Map(files) });

it('restores photos from the folder that was picked for backups', async () => {
  const photos = await backedUpPhotos();
  expect(await wholePhotosIn(await restoredFrom(photos.folder), photos)).toEqual(BOTH);
});

it('restores photos from a set-up’s subfolder', async () => {
  const photos = await backedUpPhotos();
  const inside = [...photos.folder.files].map(([path, bytes]) => [
    path.replace(/^.*?\//, ''),
    bytes,
  ]);
  expect(await wholePhotosIn(await restoredFrom(folderOf(inside)), photos)).toEqual(BOTH);
});

it('restores photos from an unzipped export', async () => {
  const photos = await exportedPhotos();
  const folder = folderOf(Object.entries(unzipSync(photos.zip)));
  expect(await wholePhotosIn(await restoredFrom(folder, BACKUP_PASSWORD), photos)).toEqual(BOTH);
});

it('restores the rest when the folder lacks a photo', async () => {
  const photos = await backedUpPhotos();
  photos.folder.files.delete(pathOf(photos.folder, photos.front));
  expect(await wholePhotosIn(await restoredFrom(photos.folder), photos)).toEqual(['back.jpg']);
});

it('lists backups and exports newest first, across set-ups', async () => {
  const app = await openVault();
  const paths = [
    'innerpocket-backups-aa/innerpocket-2026-03-01T08-00-00Z.json',
    'innerpocket-backups-aa/innerpocket-2026-03-20T08-00-00Z.json',
    'innerpocket-backups-bb/innerpocket-2026-03-10T08-00-00Z.json',
    'innerpocket-2026-03-05.zip',
    'recipes.json',
  ];
  app.phone.folders.queuePick(folderOf(paths.map((path) => [path, Buffer.alloc(0)])));

  expect((await pickBackupFolder(app)).map(({ date }) => date)).toEqual([
    '2026-03-20T08:00:00Z',
    '2026-03-10T08:00:00Z',
    '2026-03-05',
    '2026-03-01T08:00:00Z',
  ]);
});

it('does not list first a backup that was made with the clock a year ahead', async () => {
  const { app, folder } = await backedUpVault();
  app.phone.clock.shiftDate(365 * DAY);
  await addAndWait(app, 'Bike');
  app.phone.clock.shiftDate(-365 * DAY);
  await addAndWait(app, 'Door');

  expect(titlesOf(await restoredFrom(folder))).toContain('Door');
});

it('lists the backup of "start again" above those under the forgotten password', async () => {
  const { app, folder } = await backedUpPhotos({ withBiometrics: true });
  app.phone.folders.queuePick(folder);

  await startAgain(app);

  expect(titlesOf(await restoredFrom(folder, NEW_PASSWORD))).toEqual(['Passport']);
});

describe('without the app', () => {
  let disk;
  beforeEach(() => {
    disk = mkdtempSync(join(tmpdir(), 'auto-backup-'));
  });
  afterEach(() => rmSync(disk, { recursive: true }));

  it('the script opens a dated backup with its files', async () => {
    const { folder, front } = await backedUpPhotos({ crypto: nodeCrypto });
    for (const [path, bytes] of folder.files) {
      mkdirSync(dirname(join(disk, path)), { recursive: true });
      writeFileSync(join(disk, path), bytes);
    }

    const args = [join(disk, jsonPaths(folder)[0]), '--files', join(disk, 'out')];
    const { status } = spawnSync(process.execPath, ['scripts/decrypt-backup.mjs', ...args], {
      input: PASSWORD,
    });

    expect(status).toBe(0);
    expect(readFileSync(join(disk, 'out', front.file.id)).equals(front.content.bytes)).toBe(true);
  });
});
