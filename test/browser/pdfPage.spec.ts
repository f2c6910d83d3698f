import { expect, test } from '@playwright/test';

import { japanesePdf, linkingPdf, numberedPdf, protectedPdf } from './pdfs';
import { BAND_COLOR, colorAtCorner, openPage } from './sandboxPages';

test('paints a PDF, and gives its words to screen readers', async ({ page }) => {
  await openPage(page, 'pdf', numberedPdf(1));

  await expect(page.getByRole('paragraph')).toHaveText('Sheet 1.');
  expect(await page.locator('canvas').evaluate(colorAtCorner)).toEqual(BAND_COLOR);
});

test('keeps only the pages near the screen drawn', async ({ page }) => {
  const { hears } = await openPage(page, 'pdf', numberedPdf(200));
  await hears({ type: 'opened' });

  await page.locator('section').last().scrollIntoViewIfNeeded();

  await expect(page.getByText('Sheet 200.')).toBeAttached();
  await expect(page.getByText('Sheet 1.')).not.toBeAttached();
  expect(await page.locator('canvas').count()).toBeLessThanOrEqual(4);
});

test('counts up to the last page at the end', async ({ page }) => {
  const { hears } = await openPage(page, 'pdf', numberedPdf(2));
  await hears({ type: 'place', page: 1, pages: 2, isZoomed: false });

  await page.evaluate(() => scrollTo(0, document.documentElement.scrollHeight));

  await hears({ type: 'place', page: 2 });
});

test('draws a page more finely once it is zoomed', async ({ page, context }) => {
  const { hears } = await openPage(page, 'pdf', numberedPdf(1));
  const pixelsAcross = () => page.locator('canvas').evaluate(({ width }) => width);
  const before = await pixelsAcross();

  const chromium = await context.newCDPSession(page);
  await chromium.send('Emulation.setPageScaleFactor', { pageScaleFactor: 1.5 });

  await hears({ type: 'place', isZoomed: true });
  await expect.poll(pixelsAcross).toBeGreaterThan(2.5 * before);
});

test('reads Japanese in a font that the PDF does not hold', async ({ page }) => {
  await openPage(page, 'pdf', japanesePdf());

  await expect(page.getByRole('paragraph')).toHaveText('日本');
});

test('asks for a password until it is the right one', async ({ page }) => {
  const { hears, post } = await openPage(page, 'pdf', protectedPdf('19840612'));
  await hears({ type: 'needsPassword', wasWrong: false });

  await post({ type: 'password', password: 'a guess' });
  await hears({ type: 'needsPassword', wasWrong: true });
  await post({ type: 'password', password: '19840612' });

  await expect(page.getByText('Bank statement')).toBeAttached();
});

test('says so when a PDF is cut short', async ({ page }) => {
  const { hears } = await openPage(page, 'pdf', numberedPdf(1).slice(0, 90));

  await hears({ type: 'undecodable' });
});

test("follows no link and runs no script of the PDF's", async ({ page, context, baseURL }) => {
  const events = [];
  context.on('request', (request) => events.push(request.url()));
  context.on('dialog', (dialog) => events.push(dialog.message()));
  const { hears } = await openPage(page, 'pdf', linkingPdf(`${baseURL}/linked`));
  await hears({ type: 'opened' });

  await page.locator('section').tap();

  await expect(page.getByRole('link')).toHaveCount(0);
  await expect(page.getByText('Tap here')).toBeAttached();
  expect(events).toEqual([]);
});

test('is refused any request by its own policy', async ({ page, baseURL }) => {
  await openPage(page, 'pdf', numberedPdf(1));

  const refusedBy = await page.evaluate(
    (address) =>
      new Promise((resolve) => {
        addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
        fetch(address, { mode: 'no-cors' }).then(
          () => resolve('nothing'),
          () => {},
        );
      }),
    baseURL,
  );

  expect(refusedBy).toBe('connect-src');
});
