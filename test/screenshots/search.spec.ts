import { tour } from './tour';

tour(
  'search',
  async ({ page, t, openDemo, openSettingsPage, openTab, changeEntry, press, tap, shot }) => {
    const searchFor = (query) => page.getByRole('searchbox').fill(query);
    await openDemo();
    // September makes the widest badge.
    await changeEntry('Residence permit', 'roles.expiry', '2024-09-28');
    await openSettingsPage('settings.preferences');
    await press(t('lastFour.title'), 'switch');
    await tap('common.back');
    await openTab('tabs.vault');
    await shot('rows');

    await searchFor(t('expiry.expired'));
    await shot('expired');
    await searchFor('woodshed');
    await shot('nothing');
    await press(t('search.inside'), 'checkbox');
    await shot('inside');
  },
);

tour('deleting', async ({ page, openDemo, openTab, row, tap, shot }) => {
  await openDemo();
  await row('Everyday card').click({ delay: 800 });
  await tap('entry.delete');
  await tap('common.delete');
  await tap('entry.deleteAgain');
  await shot('undo');

  await openTab('tabs.settings');
  await tap('recentlyDeleted.title');
  await page.getByRole('searchbox').fill('visa');
  await shot('search');
});
