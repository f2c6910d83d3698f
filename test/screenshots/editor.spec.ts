import { expect } from '@playwright/test';

import { tour } from './tour';

tour('editor', async ({ page, t, openDemo, tap, type, shot }) => {
  await openDemo();
  await tap('list.add');
  await shot('chooser');
  await tap('categories.card');
  await shot('new');
  await type('roles.cardNumber', '4242424242424241');
  await type('roles.expiry', '13/31');
  await type('roles.pin', '4821');
  await tap('common.save');
  await expect(page.getByRole('textbox', { name: t('roles.expiry') })).toBeInViewport();
  await shot('problems');

  await tap('editor.options', { label: t('roles.cardNumber') });
  await shot('field-menu');
  await tap('editor.remove');
  await shot('remove-field');
  await tap('editor.remove');
  await tap('editor.ownField');
  await shot('add-field');
  await tap('common.close');
  await tap('editor.generate', { label: t('roles.pin') });
  await shot('generator');
  await tap('common.close');
  await tap('common.back');
  await shot('discard');
  await tap('editor.discard');

  await tap('list.add');
  await tap('categories.recoveryCodes');
  await type('roles.recoveryCodes', '1. 4829 1057\n2. 7310 9462\n3. 0584 2276');
  await shot('pasted-codes');
});

tour('templates', async ({ page, t, openDemo, startEntry, press, tap, type, shot }) => {
  await openDemo();
  await startEntry('passport');
  await type('roles.surname', 'Lindqvist');
  await type('roles.givenNames', 'Elsa');
  await page.getByRole('textbox', { name: t('editor.title') }).focus();
  await shot('suggested-title');
  await press('Elsa');
  await type('tags.new', 'School');
  await shot('tags');

  await tap('templates.passport');
  await shot('change');
  await tap('common.close');
  await tap('common.save');
  await page.getByRole('button', { name: t('entry.menu') }).waitFor();
  await shot('saved');
});
