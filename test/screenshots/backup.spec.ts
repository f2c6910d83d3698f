import { chooseFile } from './chooseFile';
import { tour } from './tour';
import { DEMO_PASSWORD } from '../../dev/demoEntries';
import { writeBackup } from '../../src/backup/backupFile';
import { BACKUP_PASSWORD, backupOf } from '../backups';
import { openPreview, pressDevControl } from '../browser/preview';
import { manyEntries } from '../entries';
import { nodeCrypto } from '../phone/crypto';

async function chooseBackup(user) {
  const text = await writeBackup(nodeCrypto, backupOf(manyEntries(24)), BACKUP_PASSWORD);
  await chooseFile(user, 'innerpocket-2026-03-14.json', text);
}

async function enterPassword({ tap, type }, password) {
  await type('backup.password', password);
  await tap('import.open');
}

tour('export', async ({ t, openDemo, openTab, press, tap, type, see, shot, turnOnBiometrics }) => {
  await openDemo();
  await openTab('tabs.settings');
  await turnOnBiometrics();
  await tap('exportBackup.title');
  await shot('form');
  await press(t('exportBackup.separate'), 'switch');
  await type('backup.password', BACKUP_PASSWORD);
  await type('masterPassword.repeat', BACKUP_PASSWORD);
  await shot('separate');

  await type('masterPassword.label', DEMO_PASSWORD);
  await tap('exportBackup.submit');
  await see('exportBackup.ready');
  await shot('ready');
  await tap('exportBackup.share');
  await shot('ask');
  await tap('exportBackup.yes');
  await shot('saved');
  await tap('common.done');
  await shot('settings');
});

tour('import', async (user) => {
  const { page, openDemo, openTab, unlock, tap, see, shot } = user;
  await openDemo();
  await openTab('tabs.settings');
  await tap('importBackup.title');
  await chooseFile(user, 'notes.txt', 'Buy milk');
  await see('backupErrors.invalid');
  await shot('refused');
  await chooseBackup(user);
  await enterPassword(user, 'not the password');
  await see('backupErrors.wrongPassword');
  await shot('password');

  await enterPassword(user, BACKUP_PASSWORD);
  await see('importBackup.previewTitle');
  await shot('preview');
  await tap('importBackup.replace');
  await shot('replace');
  await tap('common.cancel');
  await tap('importBackup.merge');
  await see('import.done');
  await shot('finished');

  await pressDevControl(page, 'Skip ahead 31 days');
  await openPreview(page);
  await unlock();
  await shot('reminder');
});

tour('restore', async (user) => {
  await openPreview(user.page);
  await user.tap('welcome.restore');
  await user.shot('pick');
  await chooseBackup(user);
  await enterPassword(user, BACKUP_PASSWORD);
  await user.see('importBackup.restoreTitle');
  await user.shot('preview');
});
