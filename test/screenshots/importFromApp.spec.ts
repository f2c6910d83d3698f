import { readFileSync } from 'node:fs';

import { chooseFile } from './chooseFile';
import { tour } from './tour';
import { pickWith } from '../browser/photos';
import { fixture, zipOf } from '../importing';

async function openMoveIn({ openDemo, openSettingsPage, tap }, plan) {
  await openDemo(plan);
  await openSettingsPage('settings.backups');
  await tap('list.importFromApp');
}

tour('import-from-app', async (user) => {
  const { t, press, tap, see, shot } = user;
  await openMoveIn(user, { isPro: true });
  await shot('pick');
  await chooseFile(user, 'settings.json', '{}');
  await see('importErrors.unknownFile');
  await shot('refused');
  await chooseFile(user, 'bitwarden_encrypted_export.json', fixture('bitwardenProtected.json'));
  await see('importFromApp.passwordTitle');
  await shot('password');

  await tap('common.back');
  await chooseFile(
    user,
    'pins.csv',
    'Title,PIN,Password\nBike lock,0042,\nSafe,7310,\nShop,,hunter2',
  );
  await tap('common.continue');
  await press(t('categories.password'), 'checkbox');
  await shot('preview');
  await tap('importFromApp.submit', { count: 2 });
  await see('import.done');
  await shot('finished');
});

const CARDS = `Our cards;;;last updated in March
Bank;Name;Card number;PIN;Where we keep the spare card and its letter
Barclays;Anna Smith;4242 4242 4242 4242;1111;In the blue folder on the top shelf of the study
HSBC;Anna Smith;5555 5555 5555 4444;2222;
Total;;2`;

tour('import-columns', async (user) => {
  const { t, press, tap, see, shot } = user;
  await openMoveIn(user, { isPro: true });
  await chooseFile(user, 'cards.csv', CARDS);
  await see('importColumns.title');
  await shot('guess');
  await tap('importColumns.showValues');
  await shot('revealed');
  await tap('importColumns.names');
  await shot('names');
  await tap('common.close');
  await press('Where we keep the spare card and its letter');
  await shot('uses');
  await press(t('importColumns.uses.leftOut'), 'radio');
  await shot('left-out');
  await tap('common.continue');
  await see('importFromApp.previewTitle');
  await shot('preview');

  await tap('common.back');
  await see('importColumns.title');
  await tap('common.back');
  await chooseFile(user, 'sheets.zip', zipOf({ 'doors.csv': 'Shed,0483', 'cards.csv': CARDS }));
  await see('importColumns.include');
  await shot('several');
});

tour('import-from-app-free', async (user) => {
  await openMoveIn(user, { isPro: false });
  await chooseFile(user, 'bitwarden_export.json', fixture('bitwarden.json'));
  await user.see('importFromApp.previewTitle');
  await user.shot('preview');
  await user.tap('importFromApp.showSkipped');
  await user.shot('left-behind');
});

tour('import-kdbx', async (user) => {
  const { tap, type, see, shot } = user;
  await openMoveIn(user, { isPro: true });
  await chooseFile(user, 'Passwords.kdbx', readFileSync('src/importers/fixtures/withKeyFile.kdbx'));
  await type('importFromApp.password', 'Łódź lantern');
  await tap('import.open');
  await see('importErrors.wrongKey');
  await shot('wrong-key');

  const keyFile = {
    name: 'Home.keyx',
    mimeType: 'text/plain',
    buffer: Buffer.from('any file at all'),
  };
  await pickWith(user, 'importFromApp.chooseKeyFile', keyFile);
  await shot('key-file');
  await tap('import.open');
  await see('importFromApp.previewTitle');
  await shot('preview');
});
