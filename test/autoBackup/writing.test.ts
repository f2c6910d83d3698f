import { backUpNow } from '../../src/actions/autoBackup';
import {
  add,
  addAndWait,
  backedUpPhotos,
  backedUpVault,
  goodBackups,
  pathOf,
  soon,
  turnOn,
  whenIdle,
} from '../autoBackups';
import { vaultWithPhotos } from '../backupZips';
import { linkedPair, syncInTurn } from '../devices';
import { manyEntries, pinEntry } from '../entries';
import { attach, makeContent } from '../files';
import { openVault, reopen } from '../stores';

const folderWrites = ({ faults }) => faults.writes.filter((call) => call === 'folder.write').length;

describe('a backup', () => {
  it('follows a burst of changes once', async () => {
    const { app, folder } = await backedUpVault();
    await add(app, 'Bike');
    await addAndWait(app, 'Door');

    expect(await goodBackups(folder)).toEqual([['Bike', 'Door', 'Safe']]);
    expect(folderWrites(app.phone)).toBe(2);
  });

  it('counts as a saved one', async () => {
    const { app } = await backedUpVault();
    await addAndWait(app, 'Bike');
    const lastExportAt = app.autoBackup.getState().last.exportedAt;
    expect(app.settings.getState()).toMatchObject({ changesSinceExport: 0, lastExportAt });
  });

  it('does not wait when the user leaves the app', async () => {
    const { app, folder } = await backedUpVault();
    await add(app, 'Bike');
    app.phone.lifecycle.leave();
    await whenIdle(app);
    expect(await goodBackups(folder)).toEqual([['Bike', 'Safe']]);
  });

  it('does not wait at all when leaving the app would lock it', async () => {
    const { app, folder } = await backedUpVault();
    await app.settings.update({ autoLockSeconds: 0 });

    await add(app, 'Bike');
    await whenIdle(app);

    expect(await goodBackups(folder)).toEqual([['Bike', 'Safe']]);
  });

  it('follows a change that sync brought', async () => {
    const { phone, tablet } = await linkedPair([pinEntry('Safe', '4821')]);
    const folder = await turnOn(tablet);
    await add(phone, 'Bike');
    await syncInTurn(phone, tablet);
    await soon(tablet);
    expect(await goodBackups(folder)).toEqual([['Bike', 'Safe']]);
  });

  it('gains a file that arrives later', async () => {
    const { app, back } = await vaultWithPhotos();
    const { stored } = app.files;
    const part = await stored.readPart(back.file, 0);
    await stored.erase([back.file.id]);
    const folder = await turnOn(app);

    await stored.storeParts(back.file, [0], async () => part);
    await soon(app);

    expect(await goodBackups(folder)).toEqual([['Passport']]);
  });

  it('is not written at an unlock when nothing has changed', async () => {
    const { app } = await backedUpPhotos();
    const before = folderWrites(app.phone);
    await whenIdle(await reopen(app));
    expect(folderWrites(app.phone)).toBe(before);
  });

  it('of a vault with 100 photos writes only its JSON', async () => {
    const entries = manyEntries(5);
    const app = await openVault({ entries });
    for (let n = 0; n < 100; n++) await attach(app, entries[n % 5], makeContent('photo.jpg', 10));
    await turnOn(app);
    expect(folderWrites(app.phone)).toBe(101);

    await addAndWait(app, 'Bike');

    expect(folderWrites(app.phone)).toBe(102);
  });

  it('comes back, with its photos, after the folder was emptied', async () => {
    const { app, folder } = await backedUpPhotos();
    folder.files.clear();
    folder.subfolders.clear();
    await whenIdle(await reopen(app));
    expect(await goodBackups(folder)).toEqual([['Passport']]);
  });

  it('that the user asks for replaces a photo that was damaged in the folder', async () => {
    const { app, folder, front } = await backedUpPhotos();
    folder.files.get(pathOf(folder, front)).fill(0);
    await backUpNow(app);
    expect(await goodBackups(folder)).toEqual([['Passport']]);
  });
});
