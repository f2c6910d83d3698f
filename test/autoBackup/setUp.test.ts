import { pickFolder } from '../../src/actions/pickFolder';
import { turnOffAutoBackup, turnOnAutoBackup } from '../../src/actions/setUpAutoBackup';
import { readSetUp } from '../../src/backup/automatic/setUp';
import {
  addAndWait,
  backedUpPhotos,
  backedUpVault,
  goodBackups,
  jsonPaths,
  turnOn,
  whenIdle,
} from '../autoBackups';
import { findSecrets } from '../faults/findSecrets';
import { makeFolder } from '../phone/folders';
import { openVault, PASSWORD, reopen } from '../stores';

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
