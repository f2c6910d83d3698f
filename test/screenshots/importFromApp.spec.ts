import { chooseFile } from './chooseFile';
import { tour } from './tour';
import { fixture } from '../importing';

async function openMoveIn({ openDemo, openTab, tap }, plan) {
  await openDemo(plan);
  await openTab('tabs.settings');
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
  await press(t('categories.password'), 'checkbox');
  await shot('preview');
  await tap('importFromApp.submit', { count: 2 });
  await see('import.done');
  await shot('finished');
});

tour('import-from-app-free', async (user) => {
  await openMoveIn(user, { isPro: false });
  await chooseFile(user, 'bitwarden_export.json', fixture('bitwarden.json'));
  await user.see('importFromApp.previewTitle');
  await user.shot('preview');
  await user.tap('importFromApp.showSkipped');
  await user.shot('left-behind');
});
