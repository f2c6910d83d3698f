import { expect, test } from '@playwright/test';

import { FROM_SETTINGS, FROM_UNLOCK, FROM_VAULT, FROM_WELCOME } from './forms';
import { openPreview } from './preview';
import { expectInSight, scrollAround, testOnEveryScreen } from './screens';
import { MIN_PASSWORD_LENGTH } from '../../src/security/passwordKey';
import { MAX_RECIPIENT_LENGTH } from '../../src/vault/files/stampText';

/** The blank end of a page, at its largest. */
const END_PADDING = 20;

const LIMITS = { min: MIN_PASSWORD_LENGTH, limit: MAX_RECIPIENT_LENGTH };

async function checkSignOfMore({ page }, field) {
  // A form in an overlay lies over a screen that may have a sign of its own.
  const overlay = page.getByRole('dialog').filter({ has: field }).last();
  const form = (await overlay.count()) > 0 ? overlay : page;
  const sign = form.getByTestId('more-below').locator('visible=true');

  const hiddenHeight = await scrollAround(field, 'start');
  if (hiddenHeight > END_PADDING) await expect(sign).toBeInViewport();

  await scrollAround(field, 'end');
  await expect(sign).toBeHidden();
}

async function checkForm(user, { open, submit, leave, hasFooter = true, ...keys }) {
  const { page, t, tap } = user;
  const field = page.getByLabel(t(keys.field), { exact: true }).locator('visible=true');
  const error = page.getByRole('alert').getByText(t(keys.error, LIMITS));
  await open(user);

  // The second refusal has the same error as the first.
  for (const edge of ['start', 'end'] as const) {
    await scrollAround(field, edge);
    await tap(submit);
    await expectInSight(error);
    await expectInSight(field);
  }
  if (hasFooter) await checkSignOfMore(user, field);

  for (const button of leave) await tap(button);
}

async function checkForms(user, forms) {
  for (const [name, form] of Object.entries(forms)) {
    await test.step(name, () => checkForm(user, form));
  }
}

testOnEveryScreen('every refused form shows its first problem', async (user) => {
  await openPreview(user.page);
  await checkForms(user, FROM_WELCOME);

  await user.createVault();
  await checkForms(user, FROM_VAULT);

  await user.openTab('tabs.settings');
  await checkForms(user, FROM_SETTINGS);

  await user.tap('lock.title');
  await checkForms(user, FROM_UNLOCK);
});
