import { expect, test } from '@playwright/test';

import { openPreview } from './preview';
import {
  enterLinkCode,
  finishLinking,
  keepRescueCode,
  openSyncScreen,
  showLinkCode,
  startLinking,
  turnOnSync,
  untilPushed,
} from './syncing';
import { userOf } from './user';
import { DEMO_PASSWORD } from '../../dev/demoEntries';

/** Each preview has an app store of its own, so the second one has no purchase to restore. */
async function buyPlan(user) {
  await openSyncScreen(user);
  await user.tap('list.upgrade');
  await user.tap('paywall.subscribe');
  await user.see('sync.status.upToDate');
  await user.tap('common.back');
  await user.openTab('tabs.vault');
}

test.beforeAll(() => {
  expect(process.env.DATABASE_URL, 'Set DATABASE_URL to a PostgreSQL address.').toBeTruthy();
});

test('an edit crosses between two linked previews', async ({ page, browser }) => {
  const phone = userOf(page);
  const tablet = userOf(await (await browser.newContext()).newPage());
  await phone.openDemo();
  await turnOnSync(phone);
  await startLinking(tablet);
  await enterLinkCode(tablet, await showLinkCode(phone));
  await finishLinking(tablet);
  await buyPlan(tablet);

  await tablet.press(/^Everyday card/);
  await tablet.tap('entry.edit');
  await tablet.type('editor.title', 'Renamed on the tablet');
  await untilPushed(tablet.page, () => tablet.tap('common.save'));
  await openPreview(page);
  await phone.unlock();

  await expect(page.getByText('Renamed on the tablet')).toBeVisible();
  await tablet.page.context().close();
});

test('losing the only phone loses nothing, and the lost one can be cut off', async ({
  page,
  browser,
}) => {
  const lost = userOf(await (await browser.newContext()).newPage());
  await lost.openDemo();
  const code = await turnOnSync(lost);
  await lost.tap('common.back');
  await lost.openTab('tabs.vault');
  await untilPushed(lost.page, () => lost.changeEntry('Bike lock', 'roles.pin', '7310'));
  const count = await lost.page.getByText(/^\d+ entries$/).innerText();

  const next = userOf(page);
  await startLinking(next);
  await enterLinkCode(next, code);
  await finishLinking(next);

  await expect(page.getByText(count)).toBeVisible();
  await next.openEntry('Bike lock');
  await next.tap('common.show', { label: 'PIN' });
  await expect(page.getByText('7310')).toBeVisible();

  await next.tap('common.back');
  await next.tap('cutOff.submit');
  await next.type('masterPassword.label', DEMO_PASSWORD);
  const erased = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await next.tap('cutOff.submit');
  expect(await keepRescueCode(next)).not.toBe(code);
  await erased;

  await openPreview(lost.page);
  await lost.unlock();
  await lost.see('sync.unlinked');
  await lost.page.context().close();
});
