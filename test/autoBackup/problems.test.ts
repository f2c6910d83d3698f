import { backUpNow } from '../../src/actions/autoBackup';
import { backupStandingOf } from '../../src/actions/backupHealth';
import {
  chooseBackup,
  mergeBackup,
  openBackupToImport,
  pickBackupFolder,
} from '../../src/actions/importBackup';
import { unlockWithPassword } from '../../src/actions/unlock';
import { CALL_DEADLINE_MS } from '../../src/services/folders';
import {
  addAndWait,
  backedUpPhotos,
  backedUpVault,
  DAY,
  goodBackups,
  jsonPaths,
  pathOf,
  soon,
  whenIdle,
} from '../autoBackups';
import { damage } from '../backups';
import { attach, damagePart } from '../files';
import { PASSWORD, reopen } from '../stores';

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
