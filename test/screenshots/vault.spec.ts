import { tour } from './tour';
import { pressDevControl } from '../browser/preview';

tour('vault', async ({ page, openDemo, openEntry, row, tap, shot }) => {
  await openDemo();
  await shot('list');
  await row('Everyday card').click({ delay: 800 });
  await shot('row-actions');
  await tap('entry.delete');
  await shot('delete');
  await tap('common.delete');
  await shot('delete-again');
  await tap('common.cancel');
  await page.getByRole('searchbox').fill('zebra');
  await shot('no-match');
  await tap('list.showAll');

  await page.setViewportSize({ width: 1080, height: 810 });
  await openEntry('Passport');
  await shot('beside-the-list');
});

tour('organise', async ({ page, t, openDemo, press, tap, type, shot }) => {
  const tick = (name) => page.getByRole('checkbox', { name }).first().click();
  await openDemo();

  await tap('common.sort');
  await shot('sort');
  await press(t('list.orders.expiry'), 'radio');
  await shot('by-expiry');

  await tap('selection.start');
  await tick('Passport');
  await tick('Everyday card');
  await shot('selection');
  await tap('roles.tags');
  await shot('tags');
  await type('tags.new', 'Lisbon');
  await tap('common.save');

  await tap('tags.spoken', { tag: 'Marta' });
  await tap('categories.idDocument');
  await shot('filtered');
  await tap('tags.renameTitle', { tag: 'Marta' });
  await type('tags.name', 'jonas');
  await shot('rename');
});

tour('place', async ({ page, openDemo, openEntry, unlock, tap, shot }) => {
  await openDemo();
  await tap('tags.spoken', { tag: 'Travel' });
  await openEntry('Passport');

  await pressDevControl(page, 'Come back after 2 minutes');
  await unlock();
  await shot('continue');
});

tour('entry', async ({ t, openDemo, openEntry, tap, tapField, type, shot }) => {
  const labelled = (role) => ({ label: t(`roles.${role}`) });
  await openDemo();

  await openEntry('Everyday card');
  await tapField('roles.pin');
  await tap('largeType.open');
  await tap('largeType.position', { position: 2 });
  await shot('chosen-position');
  await tap('common.back');
  await tap('common.back');

  await openEntry('Home Wi-Fi');
  await tap('wifi.open');
  await shot('wifi-code');
  await tap('common.back');
  await tapField('roles.wifiPassword');
  await tap('largeType.open');
  await tap('largeType.showAll');
  await shot('large-type');
  await tap('common.back');
  await tap('common.back');

  await openEntry('Mail recovery codes');
  await shot('codes');
  await tap('common.show', labelled('recoveryCodes'));
  await shot('codes-revealed');
  await tap('common.back');

  await openEntry('Summer house');
  await tap('common.show', labelled('note'));
  await shot('note');
  await tap('entry.edit');
  await shot('note-editor');
  await type('roles.note', 'المفتاح الاحتياطي في مخزن الحطب، على العارضة فوق الباب.');
  await tap('common.save');
  await tap('entry.menu');
  await shot('note-options');
  await tap('common.close');
  await shot('note-in-arabic');
});
