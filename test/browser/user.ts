import type { Page } from '@playwright/test';

import { openDemoVault, openPreview, pressDevControl } from './preview';
import { DEMO_PASSWORD } from '../../dev/demoEntries';
import { createI18n } from '../../src/i18n/i18n';
import { matchLanguage } from '../../src/i18n/matchLanguage';
import { templateLabel } from '../../src/vault/model/templateWords';

/** Drives the preview by string keys, so that one script runs in any language. */
export function userOf(page: Page, tag = 'en') {
  const i18n = createI18n();
  i18n.addResourceBundle(tag, 'translation', matchLanguage([tag]).strings());
  const t = i18n.getFixedT(tag);

  const user = {
    page,
    t,
    /** By accessible name, where there is no key. */
    press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).click(),
    tap: (key, values = {}) => user.press(t(key, values)),
    row: (title) => page.getByRole('button', { name: title }),
    openEntry: (title) => user.row(title).first().click(),
    /** A field's row is named by its label, and then its value. */
    tapField: (key) => user.press(new RegExp(`^${t(key)}( |$)`)),
    holdFile: (label) => user.row(t('files.open', { label })).click({ delay: 1000 }),
    openTab: (key) => user.press(t(key), 'tab'),
    type: (key, text) => page.getByRole('textbox', { name: t(key), exact: true }).fill(text),
    see: (key, values = {}) =>
      page.getByText(t(key, values)).locator('visible=true').first().waitFor(),

    /** From Welcome to the empty Vault List. */
    async createVault(password = 'walnut harbour lantern') {
      await user.tap('welcome.create');
      await user.setMasterPassword(password);
    },

    /** From that step of creating or restoring a vault to the Vault List. */
    async setMasterPassword(password) {
      await user.type('masterPassword.label', password);
      await user.type('masterPassword.repeat', password);
      await user.press(t('masterPassword.acknowledge'), 'checkbox');
      await user.tap('welcome.create');
      await user.tap('biometrics.notNow');
      await user.tap('receipt.open');
    },

    async unlock(password = DEMO_PASSWORD) {
      await user.type('masterPassword.label', password);
      await user.tap('unlock.submit');
      await page.getByRole('tablist', { includeHidden: true }).waitFor({ state: 'attached' });
    },

    async startEntry(template) {
      await user.tap('list.add');
      await user.press(templateLabel(t, template));
    },

    /** From a list that has the entry, and back to it. */
    async changeEntry(title, key, text) {
      await user.openEntry(title);
      await user.tap('entry.edit');
      await user.type(key, text);
      await user.tap('common.save');
      await page.getByRole('button', { name: t('entry.edit'), exact: true }).waitFor();
      await user.tap('common.back');
    },

    /** Opens one of the pages under Settings, such as `settings.backups`. */
    async openSettingsPage(key) {
      await user.openTab('tabs.settings');
      await user.tap(key);
    },

    async turnOnBiometrics() {
      await user.press(t('biometrics.title'), 'switch');
      await user.type('masterPassword.label', DEMO_PASSWORD);
      await user.tap('biometrics.turnOn');
      await page.getByRole('switch', { name: t('biometrics.title'), checked: true }).waitFor();
    },

    /** Ends on the Vault List. */
    async openDemo({ isPro = true } = {}) {
      await openDemoVault(page);
      if (!isPro) {
        await pressDevControl(page, 'Lapse the plan');
        await openPreview(page);
      }
      await user.unlock();
    },
  };
  return user;
}
