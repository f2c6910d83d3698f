import { expect, test } from '@playwright/test';

import { makePhoto, pickWith } from './photos';
import { openPreview } from './preview';
import { userOf } from './user';

const PLACE = '51.5007N 0.1246W';

test('a photo is kept upright, scaled and without its place, across a restart', async ({
  page,
}) => {
  const user = userOf(page);
  await user.openDemo();
  await user.openEntry('Bike lock');
  await user.tap('entry.edit');
  await user.tap('files.add');
  await pickWith(user, 'files.fromPhotos', [await makePhoto(page, PLACE)]);
  await user.tap('common.done');
  await user.tap('common.save');
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();

  await openPreview(page);
  await user.unlock();
  await user.openEntry('Bike lock');
  await user.press('Open Photo 1');

  const photo = page.getByRole('dialog').locator('img[src^="data:image/jpeg"]').first();
  await expect(photo).toHaveJSProperty('naturalWidth', 1800);
  await expect(photo).toHaveJSProperty('naturalHeight', 2400);
  const [, base64] = (await photo.getAttribute('src')).split(',');
  expect(Buffer.from(base64, 'base64').includes(PLACE)).toBe(false);
});
