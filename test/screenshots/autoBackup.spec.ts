import { tour } from './tour';
import { DEMO_PASSWORD } from '../../dev/demoEntries';
import { BACKUP_PASSWORD } from '../backups';
import { confirmBackups, losePhone } from '../browser/autoBackups';
import { pressDevControl } from '../browser/preview';

tour('auto-backup', async (user) => {
  const { page, openDemo, openSettingsPage, openTab, tap, type, see, shot, unlock } = user;
  await openDemo();
  await openSettingsPage('settings.backups');
  await tap('autoBackup.title');
  await shot('folder');
  await tap('backupFolder.pick');
  await shot('password');
  await confirmBackups(user);
  await shot('receipt');

  await pressDevControl(page, 'Skip ahead 31 days');
  await unlock();
  await openTab('tabs.settings');
  await tap('changePassword.title');
  await type('changePassword.current', DEMO_PASSWORD);
  await type('changePassword.new', BACKUP_PASSWORD);
  await type('masterPassword.repeat', BACKUP_PASSWORD);
  await tap('changePassword.submit');
  await tap('settings.backups');
  await tap('autoBackup.title');
  await see('autoBackup.removeOld');
  await shot('status');

  await pressDevControl(page, 'Folder is gone');
  await tap('autoBackup.now');
  await see('autoBackup.problems.gone');
  await shot('gone');
  await tap('common.back');
  await shot('settings');
  await tap('common.back');
  await openTab('tabs.vault');
  await shot('list');

  await losePhone(user);
  await shot('restore');
  await tap('backupFolder.pick');
  await shot('choose');
});
