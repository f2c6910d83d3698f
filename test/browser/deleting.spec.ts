import { expect, test } from '@playwright/test';

import { userOf } from './user';

test('brings a deleted entry back from the snackbar', async ({ page }) => {
  const { openDemo, row, tap } = userOf(page);
  await openDemo();
  await row('Everyday card').click({ delay: 800 });
  await tap('entry.delete');
  await tap('common.delete');
  await tap('entry.deleteAgain');

  await tap('common.undo');

  await expect(row('Everyday card')).toBeVisible();
});
