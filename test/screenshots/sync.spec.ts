import { tour } from './tour';
import { DEMO_PASSWORD } from '../../dev/demoEntries';
import { openPreview } from '../browser/preview';
import {
  enterLinkCode,
  finishLinking,
  openSyncScreen,
  showLinkCode,
  startLinking,
  turnOnSync,
  untilPushed,
} from '../browser/syncing';
import { userOf } from '../browser/user';

const NEW_PASSWORD = 'walnut harbour lantern';

tour('sync', async (user) => {
  const { page, t, press, tap, see, shot } = user;
  await user.openDemo();
  await openSyncScreen(user);
  await press(t('sync.toggle'), 'switch');
  await shot('first-time');
  await tap('sync.firstNo');
  await see('rescue.keepTitle');
  await shot('rescue-code');
  await tap('common.back');
  await shot('rescue-not-kept');
  await tap('rescue.show');
  await user.type('masterPassword.label', DEMO_PASSWORD);
  await shot('rescue-password');
  await tap('common.continue');
  await tap('rescue.kept');
  await see('rescue.doneTitle');
  await shot('rescue-receipt');
  await tap('common.done');
  await tap('cutOff.title');
  await shot('cut-off');
  await tap('common.back');
  await see('sync.status.upToDate');
  await shot('on');

  await showLinkCode(user);
  await shot('code');
  await tap('common.back');
  await tap('welcome.link');
  await shot('merge');
  await tap('common.back');

  await page.route('**/blobs*', (route) => route.abort());
  await tap('sync.now');
  await see('sync.status.unavailable');
  await shot('unavailable');
  await tap('eraseSynced.title');
  await shot('erase');
  await tap('common.cancel');
  await tap('common.back');
  await page.getByRole('button', { name: t('sync.more'), exact: true }).scrollIntoViewIfNeeded();
  await shot('setting');
  await tap('deleteVault.title');
  await shot('delete-vault');
  await tap('common.cancel');
  await submitNewPassword(user);
  await shot('password-and-cut-off');
});

tour('linking', async (user) => {
  const { browser, language, page, tap, see, shot } = user;
  const host = userOf(await (await browser.newContext({ locale: language })).newPage(), language);
  await host.openDemo();
  await turnOnSync(host);
  const code = await showLinkCode(host);

  await startLinking(user);
  await enterLinkCode(user, 'AAAA-AAAA-AAAA-AAAA-AAAA-AAAA');
  await see('link.gone');
  await shot('code-refused');
  await tap('link.scan');
  await shot('camera');
  await enterLinkCode(user, code);
  await see('link.passwordTitle');
  await shot('password');
  await finishLinking(user);
  await user.changeEntry('Bike lock', 'roles.pin', '1111');
  await changeSameEntry(host);
  await shot('list');
  await openSyncScreen(user);
  await shot('paused');

  await tap('list.upgrade');
  await tap('paywall.subscribe');
  await see('sync.status.upToDate');
  await see('compare.title');
  await shot('conflict');
  await tap('compare.title');
  await shot('compare');
  await tap('common.back');
  await changePassword(host);
  await tap('sync.now');
  await see('changedElsewhere.message');
  await shot('password-changed');

  await host.tap('sync.more');
  await host.tap('eraseSynced.title');
  await host.type('masterPassword.label', NEW_PASSWORD);
  await host.tap('eraseSynced.confirm');
  await host.see('eraseSynced.done');
  await openPreview(page);
  await user.unlock();
  await see('sync.unlinked');
  await shot('unlinked');
  await host.page.context().close();
});

/** From the link code to the Vault List. */
async function changeSameEntry({ page, openTab, changeEntry, tap }) {
  await tap('common.back');
  await tap('common.back');
  await openTab('tabs.vault');
  await untilPushed(page, () => changeEntry('Bike lock', 'roles.usedFor', 'Cargo bike'));
}

async function changePassword(user) {
  await user.openTab('tabs.settings');
  await submitNewPassword(user);
  await untilPushed(user.page, () => user.tap('cutOff.passwordOnly'));
}

async function submitNewPassword({ tap, type }) {
  await tap('changePassword.title');
  await type('changePassword.current', DEMO_PASSWORD);
  await type('changePassword.new', NEW_PASSWORD);
  await type('masterPassword.repeat', NEW_PASSWORD);
  await tap('changePassword.submit');
}
