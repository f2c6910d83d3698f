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
  await page.getByRole('button', { name: t('sync.title'), exact: true }).scrollIntoViewIfNeeded();
  await shot('setting');
  await tap('deleteVault.title');
  await shot('delete-vault');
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
  await changeSamePin(host);
  await openSyncScreen(user);
  await shot('paused');

  await tap('list.upgrade');
  await tap('paywall.subscribe');
  await see('sync.status.upToDate');
  await see('sync.review');
  await shot('conflict');
  await changePassword(host);
  await tap('sync.now');
  await see('changedElsewhere.message');
  await shot('password-changed');

  await host.tap('sync.title');
  await host.tap('eraseSynced.title');
  await host.tap('eraseSynced.confirm');
  await host.see('eraseSynced.done');
  await openPreview(page);
  await user.unlock();
  await see('sync.unlinked');
  await shot('unlinked');
  await host.page.context().close();
});

/** From the link code to the Vault List. */
async function changeSamePin({ page, openTab, changeEntry, tap }) {
  await tap('common.back');
  await tap('common.back');
  await openTab('tabs.vault');
  await untilPushed(page, () => changeEntry('Bike lock', 'roles.pin', '2222'));
}

async function changePassword({ page, openTab, tap, type }) {
  await openTab('tabs.settings');
  await tap('changePassword.title');
  await type('changePassword.current', DEMO_PASSWORD);
  await type('changePassword.new', NEW_PASSWORD);
  await type('masterPassword.repeat', NEW_PASSWORD);
  await untilPushed(page, () => tap('changePassword.submit'));
}
