import { tour } from './tour';

tour('history', async ({ page, t, openDemo, press, tap, type, shot }) => {
  await openDemo();
  await press(/Home Wi-Fi/);
  await tap('entry.edit');
  await type('editor.title', 'Birch House Wi-Fi');
  await type('roles.wifiName', '');
  await type('roles.wifiPassword', 'heron-Lilac-82-plume');
  await tap('common.save');
  await tap('entry.menu');
  await tap('entry.versions');
  await shot('versions');

  await page.getByRole('button', { name: t('roles.wifiName') }).click();
  await tap('common.show', { label: t('roles.wifiPassword') });
  await shot('version');
  await tap('history.erase');
  await shot('erase');
});

tour('recently-deleted', async ({ page, openDemo, openTab, press, tap, shot }) => {
  await openDemo();
  await press(/Mail recovery codes/);
  await tap('entry.menu');
  await tap('entry.versions');
  await shot('no-versions');
  await tap('common.back');
  await tap('entry.menu');
  await tap('entry.delete');
  await tap('common.delete');
  await tap('entry.deleteAgain');

  await openTab('tabs.settings');
  await tap('recentlyDeleted.title');
  await shot('list');
  await page.getByText('Gym locker').click();
  await shot('entry');
  await tap('recentlyDeleted.restore');
  await tap('recentlyDeleted.eraseAll');
  await shot('erase-all');
  await tap('history.eraseConfirm');
  await shot('empty');
});
