import { posix } from 'node:path';

import { replaceWithBackup } from '../../src/actions/importBackup';
import {
  add,
  addAndWait,
  backedUpPhotos,
  backedUpVault,
  backUpDaily,
  DAY,
  goodBackups,
  jsonPaths,
  pathOf,
  soon,
  turnOn,
  whenIdle,
} from '../autoBackups';
import { backupOf, damage } from '../backups';
import { manyEntries, pinEntry } from '../entries';
import { attach, damagePart } from '../files';
import { createPhone } from '../phone';
import { quickCrypto } from '../phone/crypto';
import { openVault, reopen } from '../stores';

async function removePhotos({ app, passport }) {
  await app.vault.mark(passport.id, (entry) => ({ ...entry, fields: [] }));
  await soon(app);
}

it('keeps an entry that was replaced by more on the day it was added', async () => {
  const { app, folder } = await backedUpPhotos();
  await replaceWithBackup(app, backupOf(manyEntries(3)));
  await soon(app);
  await addAndWait(app, 'Bike');
  expect(await goodBackups(folder)).toContainEqual(['Passport']);
});

it('keeps a photo that was removed on the day it was added', async () => {
  const photos = await backedUpPhotos();
  await removePhotos(photos);
  expect(pathOf(photos.folder, photos.front)).toBeDefined();
});

it('removes a photo once no kept backup names it', async () => {
  const photos = await backedUpPhotos();
  await removePhotos(photos);
  await backUpDaily(photos.app, 7);
  expect(pathOf(photos.folder, photos.front)).toBeUndefined();
});

it('keeps a photo that yesterday’s backup names', async () => {
  const photos = await backedUpPhotos();
  photos.app.phone.clock.advance(DAY);
  await removePhotos(photos);
  expect(await goodBackups(photos.folder)).toHaveLength(2);
});

it('leaves alone what the user has put in its subfolder', async () => {
  const photos = await backedUpPhotos();
  const note = `${posix.dirname(pathOf(photos.folder, photos.front))}/note.txt`;
  photos.folder.files.set(note, Buffer.from('Mine'));
  await removePhotos(photos);
  await backUpDaily(photos.app, 7);
  expect(photos.folder.files.has(note)).toBe(true);
});

it('keeps the photos of a backup that the user has copied', async () => {
  const photos = await backedUpPhotos();
  const [path] = jsonPaths(photos.folder);
  photos.folder.files.set(path.replace('.json', ' copy.json'), photos.folder.files.get(path));
  await removePhotos(photos);
  await backUpDaily(photos.app, 7);
  expect(pathOf(photos.folder, photos.front)).toBeDefined();
});

it('shares a folder with another vault', async () => {
  const { folder } = await backedUpVault();
  const other = await openVault({ entries: [pinEntry('Bike', '0077')] });
  await turnOn(other, { folder });
  await addAndWait(other, 'Door');
  expect(await goodBackups(folder)).toEqual([['Bike', 'Door'], ['Safe']]);
});

it('removes nothing while an entry is unreadable', async () => {
  const { app, folder, safe } = await backedUpVault();
  await damage(app.phone, safe);
  const reopened = await reopen(app);
  await add(reopened, 'Bike');
  await addAndWait(reopened, 'Door');
  expect(await goodBackups(folder)).toEqual(expect.arrayContaining([['Bike', 'Door'], ['Safe']]));
});

it('removes nothing while a file is unreadable', async () => {
  const { app, folder, safe } = await backedUpVault();
  await damagePart(app.phone, (await attach(app, safe)).file);
  await soon(app);
  expect(jsonPaths(folder)).toHaveLength(2);
});

it('keeps the last good backup when the next is cut off half way', async () => {
  const { app, folder } = await backedUpVault();
  const before = jsonPaths(folder);
  folder.cutsOffNextWrite = true;

  await addAndWait(app, 'Bike');

  expect(jsonPaths(folder)).toEqual(before);
  expect(app.autoBackup.getState().problem).toBe('refused');
});

describe('a database that was moved to another phone', () => {
  async function movedVault() {
    const { app, folder } = await backedUpVault();
    const phone = createPhone({ crypto: quickCrypto });
    phone.database.replaceWith(app.phone.database.bytes());
    phone.folders.picked.add(folder);
    const moved = await reopen({ phone });
    await whenIdle(moved);
    return { moved, folder };
  }

  it('asks to be set up again', async () => {
    const { moved } = await movedVault();
    expect(moved.autoBackup.getState().problem).toBe('setUpAgain');
  });

  it('then leaves the first phone’s backups alone', async () => {
    const { moved, folder } = await movedVault();
    await turnOn(moved, { folder });
    await addAndWait(moved, 'Bike');
    expect(await goodBackups(folder)).toEqual([['Bike', 'Safe'], ['Safe']]);
  });
});
