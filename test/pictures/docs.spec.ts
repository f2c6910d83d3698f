// `npm run pictures` draws the pictures in docs/images from the preview and its demo vault.
import { test } from '@playwright/test';

import { openPreview } from '../browser/preview';
import { userOf } from '../browser/user';
import { SETTLE_MILLISECONDS, takeShot } from '../screenshots/tour';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1080, height: 810 };

const FRAMES = `
  body { margin: 0 }
  main { display: inline-flex; gap: 32px; padding: 40px; background: #DCE4FA }
  img { border: 5px solid #29323D; border-radius: 32px }`;

async function newUser(browser, viewport, language = 'en') {
  const page = await browser.newPage({ viewport, locale: language, deviceScaleFactor: 1.5 });
  return userOf(page, language);
}

async function openDemoList(user) {
  await user.openDemo();
  await user.tap('backup.putOff');
}

async function shoot({ page }, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_MILLISECONDS);
  return takeShot(page);
}

async function frame(browser, shots, name) {
  const page = await browser.newPage({ viewport: { width: 3400, height: 1400 }, isMobile: false });
  const images = shots.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`);
  await page.setContent(`<style>${FRAMES}</style><main>${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: `docs/images/${name}.png` });
}

test('phones', async ({ browser }) => {
  const user = await newUser(browser, PHONE);
  await openPreview(user.page);
  const welcome = await shoot(user, 'light');
  await openDemoList(user);
  const list = await shoot(user, 'dark');
  await user.openEntry('Everyday card');
  const card = await shoot(user, 'light');
  await user.tap('common.back');
  await user.openEntry('Passport');
  const passport = await shoot(user, 'dark');

  const arabicUser = await newUser(browser, PHONE, 'ar');
  await openDemoList(arabicUser);
  const arabicList = await shoot(arabicUser, 'light');

  await frame(browser, [welcome, list, card, passport, arabicList], 'phones');
});

test('tasks', async ({ browser }) => {
  const user = await newUser(browser, PHONE);
  await openDemoList(user);
  await user.tap('list.add');
  const chooser = await shoot(user, 'light');
  await user.tap('common.back');
  await user.openTab('tabs.analysis');
  await user.see('analysis.needAttention');
  const analysis = await shoot(user, 'light');
  await user.openTab('tabs.settings');
  const settings = await shoot(user, 'light');
  await user.tap('settings.backups');
  const backups = await shoot(user, 'light');

  await frame(browser, [chooser, analysis, settings, backups], 'tasks');
});

test('tablet', async ({ browser }) => {
  const user = await newUser(browser, TABLET);
  await openDemoList(user);
  await user.openEntry('Everyday card');

  await frame(browser, [await shoot(user, 'light')], 'tablet');
});
