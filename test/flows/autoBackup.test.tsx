import { screen, waitFor } from '@testing-library/react-native';

import { createRestoredVault } from './backupSteps';
import { changePassword } from '../../src/actions/changePassword';
import { dateInName } from '../../src/backup/automatic/names';
import { formatDateTime } from '../../src/i18n/formatDates';
import { installApp, launchAndUnlock, openApp } from '../app';
import { addAndWait, backedUpPhotos, backedUpVault, DAY, jsonPaths, soon } from '../autoBackups';
import { BACKUP_PASSWORD } from '../backups';
import { pinEntry } from '../entries';
import { attach, damagePart, storedFileIds } from '../files';
import { PASSWORD } from '../stores';
import { openSetting, showSetting, tap, type } from '../user';

beforeEach(() => jest.useRealTimers());

async function chooseFolder(phone, folder?) {
  const picked = phone.folders.queuePick(folder);
  await tap('Choose folder');
  return picked;
}

async function confirm(password = PASSWORD) {
  await type('Master password', password);
  await tap('Turn on');
}

describe('setting up', () => {
  async function atPasswordStep() {
    const phone = await openApp({ entries: [pinEntry('Safe', '4821')] });
    await openSetting('Automatic backups');
    return chooseFolder(phone);
  }

  it('says that a folder on the phone is lost with it', async () => {
    await openApp();
    await openSetting('Automatic backups');
    expect(await screen.findByText(/is lost with the device/)).toBeVisible();
  });

  it('ends on a receipt of the first backup', async () => {
    const folder = await atPasswordStep();
    await confirm();

    await screen.findByText('Backups are on');
    expect(screen.getByText('Cloud drive')).toBeVisible();
    expect(jsonPaths(folder)).toHaveLength(1);
  });

  it('takes a separate password', async () => {
    await atPasswordStep();
    await tap('Use a separate password', 'switch');
    await type('Backup password', BACKUP_PASSWORD);
    await type('Confirm password', BACKUP_PASSWORD);
    await confirm();
    expect(await screen.findByText('Separate password')).toBeVisible();
  });

  it('says when the folder takes nothing', async () => {
    (await atPasswordStep()).problem = 'full';
    await confirm();
    expect(await screen.findByRole('alert')).toHaveTextContent(/folder is full/);
  });

  it('gives no receipt for a first backup that was not read back', async () => {
    (await atPasswordStep()).cutsOffNextWrite = true;
    await confirm();
    await screen.findByRole('button', { name: 'Back up now' });
    expect(screen.getByText('No backup yet')).toBeVisible();
  });
});

describe('a folder that is gone', () => {
  async function launchWithoutFolder() {
    const vault = await backedUpVault();
    vault.folder.problem = 'gone';
    await launchAndUnlock(vault.app.phone);
    await screen.findByText(/can’t be found/);
    return vault.app.phone;
  }

  it('shows in Settings', async () => {
    await launchWithoutFolder();
    await showSetting('Automatic backups');
    expect(screen.getByRole('button', { name: 'Automatic backups' })).toHaveAccessibilityValue({
      text: 'Stopped',
    });
  });

  it('is replaced from the notice on the list', async () => {
    const phone = await launchWithoutFolder();
    await tap('Fix backups');
    await tap('Change folder');
    const folder = await chooseFolder(phone);
    await confirm();
    await tap('Done');

    expect(screen.queryByText(/can’t be found/)).toBeNull();
    expect(jsonPaths(folder)).toHaveLength(1);
  });
});

it('backs up on request', async () => {
  const vault = await backedUpVault();
  const before = jsonPaths(vault.folder);
  await launchAndUnlock(vault.app.phone);
  await openSetting('Automatic backups');

  await tap('Back up now');

  await screen.findByText('Saved and checked');
  expect(jsonPaths(vault.folder)).not.toEqual(before);
});

it('leads from a backup that lacks a damaged file to the way to bring it back', async () => {
  const vault = await backedUpVault();
  await damagePart(vault.app.phone, (await attach(vault.app, vault.safe)).file);
  await launchAndUnlock(vault.app.phone);
  await showSetting('Backup');
  await screen.findByText(/may lack some entries or files/);

  await tap('Backup');

  expect(await screen.findByText(/merge an older backup/)).toBeVisible();
});

it('turns off after a question', async () => {
  await launchAndUnlock((await backedUpVault()).app.phone);
  await openSetting('Automatic backups');
  await tap('Turn off automatic backups');
  await tap('Turn off');
  expect(await screen.findByRole('button', { name: 'Automatic backups' })).toHaveAccessibilityValue(
    { text: 'Off' },
  );
});

it('offers to delete the backups that open with an earlier password', async () => {
  const vault = await backedUpVault();
  vault.app.phone.clock.advance(DAY);
  await changePassword(vault.app, PASSWORD, BACKUP_PASSWORD);
  await soon(vault.app);
  const [old] = jsonPaths(vault.folder);
  await launchAndUnlock(vault.app.phone, BACKUP_PASSWORD);
  await openSetting('Automatic backups');

  await tap('Delete older backups');
  await tap('Delete');

  await waitFor(() => expect(screen.queryByText(/an earlier password/)).toBeNull());
  expect(jsonPaths(vault.folder)).not.toContain(old);
});

describe('restoring from a folder', () => {
  function tapBackup(path) {
    const date = formatDateTime(dateInName(path.split('/')[1]), 'en');
    return tap(new RegExp(date.replace(/\s/g, '\\s')));
  }

  async function openBackup(path) {
    await tapBackup(path);
    await type('Backup password', PASSWORD);
    await tap('Open file');
  }

  async function startRestore(folder?) {
    const phone = await installApp();
    await tap('Restore from backup');
    await chooseFolder(phone, folder);
    return phone;
  }

  it('brings the photos back too', async () => {
    const { folder } = await backedUpPhotos();
    const phone = await startRestore(folder);
    await openBackup(jsonPaths(folder)[0]);
    await createRestoredVault();

    await screen.findByRole('button', { name: 'Not now' });
    expect(await storedFileIds(phone)).toHaveLength(2);
  });

  it('goes on to an older backup when the newest is half written', async () => {
    const { app, folder } = await backedUpVault();
    app.phone.clock.advance(DAY);
    await addAndWait(app, 'Bike');
    const [older, newest] = jsonPaths(folder);
    folder.files.set(newest, folder.files.get(newest).subarray(0, 200));
    await startRestore(folder);

    await tapBackup(newest);
    await screen.findByText(/is damaged or couldn’t be read/);
    await openBackup(older);

    expect(await screen.findByText('1 entry')).toBeVisible();
  });

  it('leads back to the list from a backup that was opened', async () => {
    const { folder } = await backedUpVault();
    await startRestore(folder);
    await openBackup(jsonPaths(folder)[0]);
    await screen.findByText('Ready to restore');

    await tap('Back');
    await tap('Back');

    expect(screen.getByText('Choose a backup')).toBeVisible();
  });

  it('says when the folder has no backups', async () => {
    await startRestore();
    expect(await screen.findByRole('alert')).toHaveTextContent(/no backups in this folder/);
  });

  it('also merges into a vault', async () => {
    const { folder } = await backedUpPhotos();
    const phone = await openApp();
    await openSetting('Import backup');
    await chooseFolder(phone, folder);
    await openBackup(jsonPaths(folder)[0]);
    await tap('Merge');

    await screen.findByText('Import finished');
    expect(await storedFileIds(phone)).toHaveLength(2);
  });
});
