import { test } from '@playwright/test';

import { userOf } from '../browser/user';

const LOCALES = { en: 'en-GB', ar: 'ar-AE', de: 'de-DE', el: 'el-GR' };
const THEMES = ['light', 'dark'] as const;

/** The tour goes on at the last size. */
const SIZES = {
  tablet: { width: 1080, height: 810 },
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
};

/** Lets a sheet or a fade come to rest, and the guard against a double tap end. */
export const SETTLE_MILLISECONDS = 600;
const HIDE_DEV_CONTROLS =
  '[aria-label="Dev controls"], .__expo_fast_refresh { visibility: hidden }';

/** Without a timeout, Chromium now and then never calls back. */
function untilIdle() {
  return new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
}

export async function takeShot(page, path?) {
  await page.evaluate(untilIdle);
  return page.screenshot({ path, style: HIDE_DEV_CONTROLS, animations: 'disabled' });
}

async function drawEveryWay(page, language, name) {
  await page.waitForTimeout(SETTLE_MILLISECONDS);
  for (const [size, viewport] of Object.entries(SIZES)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of THEMES) {
      await page.emulateMedia({ colorScheme });
      await takeShot(page, `screenshots/${language}/${size}-${colorScheme}/${name}.png`);
    }
  }
}

/** Walks through a feature once a language. `shot` draws the screen at every size, in each theme. */
export function tour(feature, walk) {
  for (const [language, locale] of Object.entries(LOCALES)) {
    test.describe(() => {
      test.use({ locale });
      test(`${feature} @${language}`, ({ page, browser }) => {
        const shot = (name) => drawEveryWay(page, language, `${feature}-${name}`);
        return walk({ ...userOf(page, language), browser, language, shot });
      });
    });
  }
}
