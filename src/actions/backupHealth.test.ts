import {
  backupStandingOf,
  dismissBackupReminder,
  isBackupOverdue,
  recordBackupSaved,
} from './backupHealth';
import { changePassword } from './changePassword';
import { cutOffOtherDevices } from './cutOff';
import { exportBackup, saveBackupToFolder, shareBackup } from './exportBackup';
import { mergeBackup, replaceWithBackup } from './importBackup';
import { BACKUP_PASSWORD, backupOf } from '../../test/backups';
import { syncedPhone } from '../../test/devices';
import { manyEntries, pinEntry } from '../../test/entries';
import { openVault, PASSWORD, restart } from '../../test/stores';

const DAY = 24 * 60 * 60 * 1000;

const addEntry = ({ vault }) =>
  vault.change((transaction) => transaction.save(pinEntry('Safe', '7310')));
const exportFrom = (app) => exportBackup(app, { password: PASSWORD }, PASSWORD);
const changesOf = ({ settings }) => settings.getState().changesSinceExport;

function isOverdueAfter(days, { phone, settings }) {
  phone.clock.advance(days * DAY);
  return isBackupOverdue(settings.getState(), phone.clock.now());
}

async function changedVault() {
  const app = await openVault();
  await addEntry(app);
  return app;
}

describe('the count of changes', () => {
  it('survives a restart', async () => {
    const app = await changedVault();
    await new Promise(setImmediate);

    expect(changesOf(await restart(app))).toBe(1);
  });

  it('goes back to zero once a backup is saved to a folder', async () => {
    const app = await changedVault();

    await saveBackupToFolder(app, await exportFrom(app));

    expect(changesOf(app)).toBe(0);
  });

  it('stands when the folder picker is cancelled', async () => {
    const app = await changedVault();
    app.phone.files.cancelFolderPicker = true;

    await saveBackupToFolder(app, await exportFrom(app));

    expect(changesOf(app)).toBe(1);
  });

  it('stands after a share, which may have been cancelled', async () => {
    const app = await changedVault();

    await shareBackup(app, await exportFrom(app));

    expect(changesOf(app)).toBe(1);
  });

  it('keeps a change made after the file was written', async () => {
    const app = await changedVault();
    const backup = await exportFrom(app);
    await addEntry(app);

    await recordBackupSaved(app, backup);

    expect(changesOf(app)).toBe(1);
  });

  it.each([
    ['older', [0, 1]],
    ['newer', [1, 0]],
  ])('goes by the newer of two backups when the %s is saved first', async (_, order) => {
    const app = await changedVault();
    const backups = [await exportFrom(app)];
    await addEntry(app);
    app.phone.clock.advance(1000);
    backups.push(await exportFrom(app));
    await addEntry(app);

    for (const index of order) await recordBackupSaved(app, backups[index]);

    expect(changesOf(app)).toBe(1);
  });

  it('drops only once for a file that is saved twice', async () => {
    const app = await changedVault();
    const backup = await exportFrom(app);
    await saveBackupToFolder(app, backup);
    await addEntry(app);

    await saveBackupToFolder(app, backup);

    expect(changesOf(app)).toBe(1);
  });
});

describe('an exported backup', () => {
  async function standingAfterPasswordChange(backupPassword) {
    const app = await changedVault();
    await recordBackupSaved(app, await exportBackup(app, { password: PASSWORD }, backupPassword));
    await changePassword(app, PASSWORD, 'thistle compass orchard');
    return backupStandingOf(app);
  }

  it('under the master password is not enough once that has changed', async () => {
    expect(await standingAfterPasswordChange(PASSWORD)).toBe('oldPassword');
  });

  it('under a separate password stays current when the master password changes', async () => {
    expect(await standingAfterPasswordChange(BACKUP_PASSWORD)).toBe('current');
  });

  it('stays current after a cut-off that keeps the password', async () => {
    const { phone } = await syncedPhone();
    await recordBackupSaved(phone, await exportFrom(phone));

    await cutOffOtherDevices(phone, PASSWORD);

    expect(backupStandingOf(phone)).toBe('current');
  });
});

describe('the reminder', () => {
  it('is not due within two weeks of a change', async () => {
    expect(isOverdueAfter(13, await changedVault())).toBe(false);
  });

  it('is not put off by further changes', async () => {
    const app = await changedVault();
    app.phone.clock.advance(10 * DAY);

    await addEntry(app);

    expect(isOverdueAfter(5, app)).toBe(true);
  });

  it('comes back two weeks after it was dismissed', async () => {
    const app = await changedVault();
    app.phone.clock.advance(20 * DAY);

    await dismissBackupReminder(app);

    expect([isOverdueAfter(13, app), isOverdueAfter(2, app)]).toEqual([false, true]);
  });

  it('never comes after the vault was replaced from a backup of two entries', async () => {
    const app = await changedVault();

    await replaceWithBackup(app, backupOf(manyEntries(2)));

    expect(isOverdueAfter(100, app)).toBe(false);
  });

  it('never comes after a backup of two entries was merged into an empty vault', async () => {
    const app = await openVault();

    await mergeBackup(app, backupOf(manyEntries(2)));

    expect(isOverdueAfter(100, app)).toBe(false);
  });

  it('still comes after a merge into a vault with entries of its own', async () => {
    const app = await changedVault();

    await mergeBackup(app, backupOf(manyEntries(2)));

    expect(isOverdueAfter(15, app)).toBe(true);
  });
});
