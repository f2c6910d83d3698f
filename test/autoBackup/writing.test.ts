import { backUpNow } from '../../src/actions/autoBackup';
import { backupStandingOf } from '../../src/actions/backupHealth';
import {
  chooseBackup,
  mergeBackup,
  openBackupToImport,
  pickBackupFolder,
} from '../../src/actions/importBackup';
import { pickFolder } from '../../src/actions/pickFolder';
import { turnOffAutoBackup, turnOnAutoBackup } from '../../src/actions/setUpAutoBackup';
import { unlockWithPassword } from '../../src/actions/unlock';
import { CALL_DEADLINE_MS } from '../../src/backup/automatic/boundedFolder';
import { readSetUp } from '../../src/backup/automatic/setUp';
import {
  add,
  addAndWait,
  backedUpPhotos,
  backedUpVault,
  DAY,
  goodBackups,
  jsonPaths,
  pathOf,
  soon,
  turnOn,
  whenIdle,
} from '../autoBackups';
import { damage } from '../backups';
import { vaultWithPhotos } from '../backupZips';
import { linkedPair, syncInTurn } from '../devices';
import { manyEntries, pinEntry } from '../entries';
import { findSecrets } from '../faults/findSecrets';
import { attach, damagePart, makeContent } from '../files';
import { makeFolder } from '../phone/folders';
import { openVault, PASSWORD, reopen } from '../stores';

const folderWrites = ({ faults }) => faults.writes.filter((call) => call === 'folder.write').length;

function storedSetUp({ session }) {
  const { database, key } = session.vault();
  return database.read((sql) => readSetUp(sql, key));
}

describe('setting up', () => {
  it('makes the first backup at once', async () => {
    const { folder } = await backedUpVault();
    expect(await goodBackups(folder)).toEqual([['Safe']]);
  });

  it('takes the owner’s password', async () => {
    const app = await openVault();
    app.phone.folders.queuePick();
    const choice = {
      folder: await pickFolder(app),
      proof: { password: 'wrong' },
      password: 'a thief’s own',
    };

    expect(await turnOnAutoBackup(app, choice)).toBe(false);
    expect(await storedSetUp(app)).toBeNull();
  });

  it('does not keep the password, even sealed', async () => {
    const { app } = await backedUpVault();
    expect(findSecrets({ PASSWORD }, JSON.stringify(await storedSetUp(app)))).toEqual([]);
  });

  it('goes on with the earlier folder when the new one takes nothing', async () => {
    const { app, folder } = await backedUpVault();
    const readOnly = { ...makeFolder(), problem: 'refused' };

    await expect(turnOn(app, { folder: readOnly })).rejects.toThrow('refused');
    await addAndWait(app, 'Bike');

    expect(await goodBackups(folder)).toEqual([['Bike', 'Safe']]);
  });

  it('copies no photo twice when the same folder is chosen again', async () => {
    const { app, folder } = await backedUpPhotos();
    const before = [...folder.files.keys()];
    await turnOn(app, { folder });
    expect([...folder.files.keys()]).toEqual(before);
  });
});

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

describe('damage in the folder', () => {
  it('to the newest backup is made up for at the next unlock', async () => {
    const { app, folder } = await backedUpVault();
    folder.files.set(jsonPaths(folder)[0], Buffer.alloc(0));
    await whenIdle(await reopen(app));
    expect(await goodBackups(folder)).toEqual([['Safe']]);
  });

  async function goodBackupsAfter(days) {
    const { app, folder, front } = await backedUpPhotos();
    folder.files.set(pathOf(folder, front), Buffer.alloc(0));
    app.phone.clock.advance(days * DAY);
    await whenIdle(await reopen(app));
    return goodBackups(folder);
  }

  it('to a photo is mended after a month', async () => {
    expect(await goodBackupsAfter(31)).toEqual([['Passport']]);
  });

  it('to a photo is not looked for at every unlock', async () => {
    expect(await goodBackupsAfter(1)).toEqual([]);
  });
});

describe('a backup counts as incomplete', () => {
  it('while an entry is unreadable', async () => {
    const { app, safe } = await backedUpVault();
    await damage(app.phone, safe);
    const reopened = await reopen(app);
    await whenIdle(reopened);
    expect(backupStandingOf(reopened)).toBe('incomplete');
  });

  it('while it lacks a damaged file', async () => {
    const { app, safe } = await backedUpVault();
    await damagePart(app.phone, (await attach(app, safe)).file);
    await backUpNow(app);
    expect(backupStandingOf(app)).toBe('incomplete');
  });

  it('only until a merge has brought a missing photo back', async () => {
    const { app, folder, front } = await backedUpPhotos();
    await app.files.stored.erase([front.file.id]);
    await backUpNow(app);
    const before = backupStandingOf(app);
    app.phone.folders.queuePick(folder);
    const found = await pickBackupFolder(app);
    const oldest = await chooseBackup(app, found.at(-1), found);

    await mergeBackup(app, await openBackupToImport(app, oldest, PASSWORD));
    await soon(app);

    expect([before, backupStandingOf(app)]).toEqual(['incomplete', 'current']);
  });
});

describe('a folder that does not answer', () => {
  async function hangingBackup() {
    const vault = await backedUpVault();
    await new Promise((onListing) => {
      const list = () => new Promise(() => onListing());
      jest.spyOn(vault.app.services.folders, 'reopen').mockResolvedValueOnce({ list });
      void addAndWait(vault.app, 'Bike');
    });
    return vault;
  }

  it('is reported after a while', async () => {
    const { app } = await hangingBackup();
    app.phone.timers.pass(CALL_DEADLINE_MS);
    await whenIdle(app);
    expect(app.autoBackup.getState().problem).toBe('refused');
  });

  it('does not hold up the backup of the next unlock', async () => {
    const { app, folder } = await hangingBackup();
    app.session.lock('user');
    await unlockWithPassword(app, PASSWORD);
    await whenIdle(app);
    expect(await goodBackups(folder)).toEqual([['Bike', 'Safe']]);
  });
});

describe.each(['gone', 'full', 'refused'])('a folder that is %s', (problem) => {
  async function afterFailure() {
    const { app, folder } = await backedUpVault();
    folder.problem = problem;
    await addAndWait(app, 'Bike');
    return { app, folder };
  }

  it('is reported, and the change still counts as not backed up', async () => {
    const { app } = await afterFailure();
    expect(app.autoBackup.getState()).toMatchObject({ isOn: true, problem });
    expect(app.settings.getState().changesSinceExport).toBe(1);
  });

  it('is tried again when the user comes back from mending it', async () => {
    const { app, folder } = await afterFailure();
    app.phone.lifecycle.leave();
    folder.problem = null;
    app.phone.lifecycle.comeBack();
    await soon(app);
    expect(app.autoBackup.getState().problem).toBeNull();
  });
});

it('forgets the key when it is turned off, and leaves the backups', async () => {
  const { app, folder } = await backedUpVault();
  const before = jsonPaths(folder);

  await turnOffAutoBackup(app);
  await addAndWait(app, 'Bike');

  expect(await storedSetUp(app)).toBeNull();
  expect(jsonPaths(folder)).toEqual(before);
});

it('asks to be set up again when damage has taken the set-up', async () => {
  const { app } = await backedUpVault();
  await app.phone.database.run("UPDATE slots SET value = zeroblob(40) WHERE name = 'autoBackup'");
  const reopened = await reopen(app);
  await whenIdle(reopened);
  expect(reopened.autoBackup.getState().problem).toBe('setUpAgain');
});
