import { expect, test } from '@playwright/test';

import { openPreview } from './preview';
import {
  enterLinkCode,
  finishLinking,
  openSyncScreen,
  showLinkCode,
  startLinking,
  turnOnSync,
  untilPushed,
} from './syncing';
import { userOf } from './user';

/** Each preview has an app store of its own, so the second one has no purchase to restore. */
async function buyPlan(user) {
  await openSyncScreen(user);
  await user.tap('list.upgrade');
  await user.tap('paywall.subscribe');
  await user.see('sync.status.upToDate');
  await user.tap('common.back');
  await user.openTab('tabs.vault');
}

test('an edit crosses between two linked previews', async ({ page, browser }) => {
  expect(process.env.DATABASE_URL, 'Set DATABASE_URL to a PostgreSQL address.').toBeTruthy();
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
