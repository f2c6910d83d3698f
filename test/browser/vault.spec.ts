import { expect, test } from '@playwright/test';

import { clipboardText, openPreview, pressDevControl } from './preview';
import { userOf } from './user';

const PASSWORD = 'walnut harbour lantern';

async function addEntry({ startEntry, tap, type, see }, { title, category, role, value }) {
  await startEntry(category);
  await type('editor.title', title);
  await type(`roles.${role}`, value);
  await tap('common.save');
  await see('entry.changed', { date: '' });
  await tap('common.back');
}

test('a secret stored before the app was closed can be copied after unlocking', async ({
  page,
}) => {
  const user = userOf(page);
  await openPreview(page);
  await user.createVault(PASSWORD);
  await addEntry(user, {
    title: 'Debit',
    category: 'card',
    role: 'cardNumber',
    value: '4242424242424242',
  });
  await addEntry(user, { title: 'Bike lock', category: 'pin', role: 'pin', value: '0742' });
  await addEntry(user, {
    title: 'Passport',
    category: 'idDocument',
    role: 'documentNumber',
    value: 'AA4820917',
  });

  await openPreview(page);
  await user.unlock(PASSWORD);
  await user.openEntry('Passport');
  await user.press('Copy Document number');

  await expect.poll(() => clipboardText(page)).toBe('AA4820917');
});

test('an unsaved edit is back after the app was closed in the background', async ({ page }) => {
  const user = userOf(page);
  await user.openDemo();
  await user.startEntry('card');
  await user.type('editor.title', 'Half typed');

  await pressDevControl(page, 'Go to the background');
  await pressDevControl(page, 'Come back after 10 minutes');
  await openPreview(page);
  await user.unlock();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Half typed');
});
