import { expect, test } from '@playwright/test';

import { confirmBackups, losePhone } from './autoBackups';
import { makePhoto, pickWith } from './photos';
import { userOf } from './user';
import { DEMO_PASSWORD } from '../../dev/demoEntries';

const NEW_PASSWORD = 'walnut harbour lantern';

test('a lost phone’s last change and its photo come back from the backup folder', async ({
  page,
}) => {
  const user = userOf(page);
  await user.openDemo();
  await user.openSettingsPage('settings.backups');
  await user.tap('autoBackup.title');
  await user.tap('backupFolder.pick');
  await confirmBackups(user);
  const count = await page
    .getByText(/^\d+ entries$/)
    .locator('visible=true')
    .textContent();
  await user.tap('common.done');
  await user.tap('common.back');
  await user.tap('common.back');

  await user.openTab('tabs.vault');
  await user.openEntry('Bike lock');
  await user.tap('entry.edit');
  await user.tap('files.add');
  await pickWith(user, 'files.fromPhotos', [await makePhoto(page)]);
  await user.tap('common.done');
  await user.tap('common.save');
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
  await user.tap('common.back');
  await user.openTab('tabs.settings');
  await user.see('backup.upToDate');

  await losePhone(user);
  await user.tap('backupFolder.pick');
  await user.row('innerpocket-backups').first().click();
  await user.type('backup.password', DEMO_PASSWORD);
  await user.tap('import.open');
  await user.tap('common.continue');
  await user.setMasterPassword(NEW_PASSWORD);

  await expect(page.getByText(count)).toBeVisible();
  await user.see('backup.offReminder');
  await user.openEntry('Bike lock');
  await user.press('Open Photo 1');
  const photo = page.getByRole('dialog').locator('img[src^="data:image/jpeg"]').first();
  await expect(photo).toHaveJSProperty('naturalWidth', 1800);
});
