import { expect, test } from '@playwright/test';

import { userOf } from './user';
import { demoEntries } from '../../dev/demoEntries';
import { TEMPLATE_NAMES, TEMPLATES } from '../../src/vault/model/templates';
import { roleLabel } from '../../src/vault/model/templateWords';

const MAX_TAPS = 6;

/** Types only where the app has put the focus. Anything else would take a tap. */
async function typeInto({ page }, label, text = '') {
  await expect(page.locator(':focus')).toHaveAccessibleName(label);
  await page.keyboard.insertText(text);
}

async function enter(user, { template, values }) {
  const { page, t } = user;
  const { roles, further = [] } = TEMPLATES[template];
  await user.startEntry(template);
  await typeInto(user, t('editor.title'));
  for (const role of roles) {
    await page.keyboard.press('Enter');
    await typeInto(user, roleLabel(t, template, role), values[role]);
  }
  for (const role of further.filter((offered) => offered in values)) {
    await user.tap('editor.addNamedField', { label: roleLabel(t, template, role) });
    await typeInto(user, roleLabel(t, template, role), values[role]);
  }
  for (const tag of values.tags?.split('\n') ?? []) await user.press(tag);
  await user.tap('common.save');
  await page.getByRole('button', { name: t('entry.edit'), exact: true }).waitFor();
}

test(`an entry of any template takes at most ${MAX_TAPS} taps`, async ({ page }) => {
  test.slow();
  const user = userOf(page);
  await user.openDemo();
  await page.evaluate(() => addEventListener('pointerdown', () => (window.taps += 1), true));

  for (const name of TEMPLATE_NAMES) {
    await page.evaluate(() => (window.taps = 0));
    await enter(
      user,
      demoEntries(new Date()).find(({ template }) => template === name),
    );
    const taps = await page.evaluate(() => window.taps);

    test.info().annotations.push({ type: name, description: `${taps} taps` });
    expect(taps, name).toBeLessThanOrEqual(MAX_TAPS);
    await user.tap('common.back');
  }
});
