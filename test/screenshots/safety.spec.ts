import { chooseFile } from './chooseFile';
import { tour } from './tour';
import { writeBackup } from '../../src/backup/backupFile';
import { BACKUP_PASSWORD, backupOf } from '../backups';
import { pinEntry } from '../entries';
import { nodeCrypto } from '../phone/crypto';

tour('safety', async (user) => {
  const { openDemo, openTab, tap, type, see, shot } = user;
  await openDemo();
  await see('backup.firstReminder');
  await shot('reminder');
  await openTab('tabs.settings');
  await shot('card');
  await tap('emergencySheet.title');
  await shot('sheet');
  await tap('emergencySheet.confirmKept');

  await tap('settings.backups');
  await tap('checkBackup.title');
  const backup = backupOf([pinEntry('Old locker', '7310')]);
  await chooseFile(user, 'backup.json', await writeBackup(nodeCrypto, backup, BACKUP_PASSWORD));
  await type('backup.password', 'not the password');
  await tap('import.open');
  await see('backup.mayBeDamaged');
  await shot('wrong-password');
  await type('backup.password', BACKUP_PASSWORD);
  await tap('import.open');
  await see('checkBackup.unchanged');
  await shot('checked');
});

tour(
  'start-again',
  async ({ t, openDemo, openTab, press, tap, type, see, shot, turnOnBiometrics }) => {
    await openDemo();
    await openTab('tabs.settings');
    await turnOnBiometrics();
    await tap('emergencySheet.title');
    await tap('emergencySheet.confirmKept');
    await tap('lock.title');
    await tap('lock.now');
    await tap('unlock.forgot');
    await tap('biometrics.unlockWith.faceId');
    await see('startAgain.title');
    await shot('password');

    await type('changePassword.new', BACKUP_PASSWORD);
    await type('masterPassword.repeat', BACKUP_PASSWORD);
    await press(t('masterPassword.acknowledge'), 'checkbox');
    await tap('exportBackup.saveToFolder');
    await see('startAgain.savedTitle');
    await shot('saved');
    await tap('startAgain.replace');
    await see('receipt.title');
    await shot('receipt');

    await tap('receipt.open');
    await openTab('tabs.settings');
    await tap('emergencySheet.title');
    await tap('emergencySheet.confirmKept');
    await see('safety.allWell');
    await shot('all-well');
  },
);
