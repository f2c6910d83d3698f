import { zipSync } from 'fflate';

import { chooseFile } from './chooseFile';
import { tour } from './tour';
import { DEMO_PASSWORD } from '../../dev/demoEntries';
import { writeBackup } from '../../src/backup/backupFile';
import { randomId } from '../../src/security/randomId';
import { partIndexes, PART_BYTES, sealPiece } from '../../src/vault/files/parts';
import { BACKUP_PASSWORD, backupOf } from '../backups';
import { openPreview, pressDevControl } from '../browser/preview';
import { makeEntry, makeField, manyEntries } from '../entries';
import { nodeCrypto } from '../phone/crypto';

async function chooseBackup(user) {
  const text = await writeBackup(nodeCrypto, backupOf(manyEntries(24)), BACKUP_PASSWORD);
  await chooseFile(user, 'innerpocket-2026-03-14.json', text);
}

function scanField(label) {
  const key = nodeCrypto.toBase64(nodeCrypto.randomBytes(32));
  const id = randomId(nodeCrypto);
  const file = { id, key, name: 'scan.pdf', type: 'application/pdf', bytes: 2 * PART_BYTES };
  return makeField({ label, role: 'file', value: id, file });
}

/** It holds the first two of its six files. */
async function openZipThatLacksFiles(user) {
  const labels = [
    'Front',
    'Back',
    'Visa',
    'Residence permit, translated and stamped',
    'صورة',
    'Old',
  ];
  const entry = makeEntry({ title: 'Passport', fields: labels.map(scanField) });
  const json = await writeBackup(nodeCrypto, backupOf([entry]), BACKUP_PASSWORD);
  const contents = { 'backup.json': Buffer.from(json) };
  for (const { file } of entry.fields.slice(0, 2)) {
    const seal = (index) => sealPiece(nodeCrypto, file, index, new Uint8Array(PART_BYTES));
    contents[`files/${file.id}`] = Buffer.concat(await Promise.all(partIndexes(file).map(seal)));
  }
  await chooseFile(user, 'innerpocket-2026-03-14.zip', zipSync(contents, { level: 0 }));
  await enterPassword(user, BACKUP_PASSWORD);
  await user.see('backup.files');
  return json;
}

/** Keeps reads of the picked file waiting, so that the progress bar stands still. */
async function whileReadsWait(page, work) {
  const release = await page.evaluateHandle(() => {
    const { arrayBuffer } = Blob.prototype;
    const { promise, resolve } = Promise.withResolvers();
    Blob.prototype.arrayBuffer = function () {
      return promise.then(() => arrayBuffer.call(this));
    };
    return resolve;
  });
  await work();
  await release.evaluate((resolve) => resolve());
}

async function enterPassword({ tap, type }, password) {
  await type('backup.password', password);
  await tap('import.open');
}

tour('export', async ({ t, openDemo, openTab, press, tap, type, see, shot, turnOnBiometrics }) => {
  await openDemo();
  await openTab('tabs.settings');
  await turnOnBiometrics();
  await tap('settings.backups');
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
  const { page, openDemo, openSettingsPage, unlock, tap, see, shot } = user;
  await openDemo();
  await openSettingsPage('settings.backups');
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

tour('backup-files', async (user) => {
  const { page, openDemo, openSettingsPage, tap, type, see, shot } = user;
  await openDemo();
  await openSettingsPage('settings.backups');
  await tap('importBackup.title');
  const json = await openZipThatLacksFiles(user);
  await whileReadsWait(page, async () => {
    await tap('importBackup.merge');
    await see('importBackup.saving');
    await shot('merging');
  });
  await see('import.done');
  await shot('merged');

  await tap('receipt.open');
  await openSettingsPage('settings.backups');
  await tap('exportBackup.title');
  await type('masterPassword.label', DEMO_PASSWORD);
  await tap('exportBackup.submit');
  await see('exportBackup.lackingFiles');
  await shot('exported');

  await tap('common.back');
  await tap('importBackup.title');
  await chooseFile(user, 'backup.json', json);
  await enterPassword(user, BACKUP_PASSWORD);
  await see('importBackup.withoutFiles');
  await shot('json-only');
});

tour('restore-files', async (user) => {
  await openPreview(user.page);
  await user.tap('welcome.restore');
  await openZipThatLacksFiles(user);
  await user.tap('common.continue');
  await user.type('masterPassword.label', BACKUP_PASSWORD);
  await user.type('masterPassword.repeat', BACKUP_PASSWORD);
  await user.press(user.t('masterPassword.acknowledge'), 'checkbox');
  await user.tap('welcome.create');
  await user.see('importBackup.lackingTitle');
  await user.shot('lacking');
  await user.tap('importBackup.restoreRest');
  await user.tap('biometrics.notNow');
});
