import { expect, type Page, test } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { BAND_COLOR, colorAtCorner } from './sandboxPages';
import { userOf } from './user';

async function openDemoFile(page: Page, label: string, language = 'en') {
  const user = userOf(page, language);
  await user.openDemo();
  await user.openEntry('Passport');
  await user.tap('files.open', { label });
  return user;
}

test('a PDF is drawn in the app, which asks for nothing but its own page', async ({ page }) => {
  const user = await openDemoFile(page, 'Photo page');
  await expect(page.getByRole('img', { name: 'Photo page' })).toBeVisible();
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));

  await user.tap('viewer.next');

  const frame = page.frameLocator('iframe');
  await expect(frame.getByText('Specimen visa')).toBeAttached();
  expect(await frame.locator('canvas').first().evaluate(colorAtCorner)).toEqual(BAND_COLOR);
  expect(requests).toEqual([expect.stringMatching(/^http:\/\/localhost.*pdf\.html/)]);
});

test('a stamped copy goes out as a JPEG, named after its label', async ({ page }) => {
  const user = await openDemoFile(page, 'Photo page');
  await user.tap('send.title');
  await user.type('send.recipient', 'Hotel Aurora');

  const downloading = page.waitForEvent('download');
  await user.tap('exportBackup.share');

  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Photo page.jpg');
  expect(readFileSync(await download.path()).toString('hex', 0, 3)).toBe('ffd8ff');
});

test('a double tap zooms a picture', async ({ page }) => {
  await openDemoFile(page, 'Photo page');
  const picture = page.getByRole('img', { name: 'Photo page' });
  const width = async () => (await picture.boundingBox()).width;
  expect(await width()).toBe(390);

  // A busy page takes two clicks for two single taps.
  await expect(async () => {
    await page.mouse.dblclick(195, 422);
    await expect.poll(width, { timeout: 5000 }).toBeGreaterThan(1000);
  }).toPass();
});

for (const [locale, from, to] of [
  ['en', 360, 30],
  ['ar', 30, 360],
] as const) {
  test.describe(() => {
    test.use({ locale });
    test(`a swipe in the way of reading brings the next file @${locale}`, async ({ page }) => {
      await openDemoFile(page, 'Photo page', locale);
      await expect(page.getByRole('img', { name: 'Photo page' })).toBeVisible();

      await page.mouse.move(from, 422);
      await page.mouse.down();
      await page.mouse.move(to, 422, { steps: 20 });
      await page.mouse.up();

      await expect(page.getByRole('heading', { name: 'Visa' })).toBeVisible();
    });
  });
}
