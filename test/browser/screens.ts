import { expect, type Locator, test } from '@playwright/test';

import { userOf } from './user';

/** The longest words, and the mirrored layout. */
const LANGUAGES = ['de', 'ar'];

const DEVICES = {
  'small phone': { viewport: { width: 320, height: 568 }, insets: { top: 24, bottom: 24 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  'sideways tablet': { viewport: { width: 1080, height: 810 }, insets: { top: 24, bottom: 20 } },
};

/** Runs one test on each device in each language, under a status bar and above a home bar. */
export function testOnEveryScreen(title: string, run) {
  for (const language of LANGUAGES) {
    for (const [device, { viewport, insets }] of Object.entries(DEVICES)) {
      test.describe(() => {
        test.use({ locale: language, viewport, reducedMotion: 'reduce' });
        test(`${title} on a ${device} @${language}`, async ({ page, context }) => {
          const chromium = await context.newCDPSession(page);
          await chromium.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await run(userOf(page, language));
        });
      });
    }
  }
}

/** Runs in the page. Whatever lies on top at a point is what a finger would hit there. */
function isUncovered(element: Element) {
  const { top, bottom, left, width } = element.getBoundingClientRect();
  return [top + 2, bottom - 2].every((y) =>
    element.contains(document.elementFromPoint(left + width / 2, y)),
  );
}

/** On the screen from its top to its bottom, with nothing over it. */
export async function expectInSight(locator: Locator) {
  await expect
    .poll(() => locator.evaluate(isUncovered), {
      message: `${locator} is in sight`,
      intervals: [50],
    })
    .toBe(true);
}

/** Scrolls the page, sheet or dialog that holds this element, and tells how far it can scroll. */
export function scrollAround(locator: Locator, to: 'start' | 'end') {
  return locator.evaluate((element, edge) => {
    let scroller = element.parentElement;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    scroller.scrollTop = edge === 'start' ? 0 : scroller.scrollHeight;
    return scroller.scrollHeight - scroller.clientHeight;
  }, to);
}
