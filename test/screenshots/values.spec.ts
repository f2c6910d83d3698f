import { chooseFile } from './chooseFile';
import { tour } from './tour';
import { writeBackup } from '../../src/backup/backupFile';
import type { Role } from '../../src/vault/model/roles';
import { BACKUP_PASSWORD, backupOf } from '../backups';
import { openPreview } from '../browser/preview';
import { makeEntry, roleField } from '../entries';
import { nodeCrypto } from '../phone/crypto';

const VALUES = {
  'A bank': { accountNumber: 'GB29NWBK60161331926891' },
  'A wallet': {
    seedPhrase: 'legal winner thank year wave sausage worth useful abstract winer thank yellow',
  },
  'A login': { oneTimeKey: 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ' },
  'A network': { wifiName: 'Attic', wifiSecurity: 'WEP', wifiHidden: 'true' },
  'A mailbox': { recoveryCodes: 'jsmith84\n4410 2873 9051 6624\n0387 1195 7762 3048' },
};

async function importValues(user) {
  const entries = Object.entries(VALUES).map(([title, values]) => {
    const fields = Object.entries(values).map(([role, value]) =>
      roleField(role as Role, value, { label: user.t(`roles.${role}`) }),
    );
    return makeEntry({ title, favorite: true, fields });
  });
  await user.openSettingsPage('settings.backups');
  await user.tap('importBackup.title');
  await chooseFile(
    user,
    'backup.json',
    await writeBackup(nodeCrypto, backupOf(entries), BACKUP_PASSWORD),
  );
  await user.type('backup.password', BACKUP_PASSWORD);
  await user.tap('import.open');
  await user.tap('importBackup.merge');
  await user.see('import.done');
  await openPreview(user.page);
  await user.unlock();
}

tour('values', async (user) => {
  const { t, tap, type, openEntry, shot } = user;
  const reveal = (key) => tap('common.show', { label: t(key) });
  async function backToList() {
    await tap('common.back');
    await tap('common.back');
  }
  await user.openDemo();
  await importValues(user);

  await openEntry('A bank');
  await reveal('roles.accountNumber');
  await shot('iban');
  await tap('common.back');

  await openEntry('A wallet');
  await reveal('roles.seedPhrase');
  await shot('seed');
  await user.tapField('roles.seedPhrase');
  await tap('largeType.open');
  await shot('seed-large');
  await backToList();

  await openEntry('A network');
  await tap('wifi.open');
  await shot('wifi-code');
  await tap('common.back');
  await tap('entry.edit');
  await shot('wifi-options');
  await backToList();

  await openEntry('A mailbox');
  await tap('entry.edit');
  await reveal('roles.recoveryCodes');
  await tap('codes.splits.twoGroups');
  await tap('codes.leaveOut', { number: 1 });
  await shot('codes');
  await tap('common.save');
  await user.see('codes.copyNext');
  await tap('common.back');

  await openEntry('A login');
  await reveal('oneTime.code');
  await shot('one-time-code');
  await tap('oneTime.setUp');
  await shot('one-time-set-up');
  await tap('common.back');
  await tap('entry.edit');
  await reveal('roles.oneTimeKey');
  await type('roles.oneTimeKey', '');
  await tap('link.scan');
  await shot('one-time-scan');
  await type('roles.oneTimeKey', 'steam://JBSWY3DP');
  await shot('one-time-refused');
});
