import { openPreview } from './preview';
import { DEMO_PASSWORD } from '../../dev/demoEntries';

export async function openSyncScreen(user) {
  await user.openTab('tabs.settings');
  await user.tap('sync.more');
}

/** Ends on the Sync screen, and gives the rescue code. */
export async function turnOnSync(user) {
  await openSyncScreen(user);
  await user.press(user.t('sync.toggle'), 'switch');
  await user.tap('sync.firstNo');
  const code = await keepRescueCode(user);
  await user.see('rescue.doneTitle');
  await user.tap('common.done');
  return code;
}

/** Ends on the receipt. */
export async function keepRescueCode(user) {
  await user.see('rescue.keepTitle');
  const code = await shownCode(user);
  await user.tap('rescue.kept');
  return code;
}

async function shownCode({ page }) {
  const shown = await page.getByText(/\w{4}-\w{4}-\w{4}/).innerText();
  return shown.match(/\w{4}/g).join('-');
}

export function untilPushed(page, change) {
  const isPush = (response) => response.request().method() === 'PUT' && response.ok();
  return Promise.all([page.waitForResponse(isPush), change()]);
}

/** From the Sync screen to the link code, which it gives as it is shown. */
export async function showLinkCode(user) {
  await user.tap('linkCode.title');
  return shownCode(user);
}

/** From a new install to the step that takes the code. */
export async function startLinking(user) {
  await openPreview(user.page);
  await user.tap('welcome.link');
}

export async function enterLinkCode(user, code) {
  await user.type('link.code', code);
  await user.tap('common.continue');
}

export async function finishLinking(user) {
  await user.type('masterPassword.label', DEMO_PASSWORD);
  await user.tap('link.submit');
  await user.tap('biometrics.notNow');
  await user.tap('receipt.open');
}
