import { tour } from './tour';
import { openPreview, pressDevControl } from '../browser/preview';

async function spoilDatabase() {
  const folder = await navigator.storage.getDirectory();
  const writer = await (await folder.getFileHandle('vault.db')).createWritable();
  await writer.write('This is not a database.'.repeat(100));
  await writer.close();
}

tour('unlock', async ({ page, t, openDemo, openTab, press, tap, type, see, shot }) => {
  await openDemo();
  await openTab('tabs.settings');
  await press(t('biometrics.title'), 'switch');
  await tap('lock.title');
  await shot('ways-to-lock');
  await tap('lock.now');
  await shot('locked');

  await tap('unlock.forgot');
  await shot('forgot');
  await tap('forgot.erase');
  await shot('erase');
  await tap('common.cancel');
  await tap('common.back');

  for (let attempt = 0; attempt < 5; attempt++) {
    await type('masterPassword.label', 'not the password');
    await tap('unlock.submit');
    await see('masterPassword.wrong');
  }
  await shot('delay');

  await pressDevControl(page, 'Go to the background');
  await shot('cover');

  await page.evaluate(spoilDatabase);
  await openPreview(page);
  await shot('database-failure');
});
