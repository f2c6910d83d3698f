import { screen } from '@testing-library/react-native';

import ar from '../../src/i18n/locales/ar.json';
import de from '../../src/i18n/locales/de.json';
import { openApp, openLockedApp } from '../app';
import { makeEntry, makeField, roleField } from '../entries';
import { PASSWORD } from '../stores';
import { openSetting, tap, type } from '../user';

async function chooseLanguage(name) {
  const phone = await openApp();
  await openSetting('Language');
  await tap(name, 'radio');
  return phone;
}

async function openInArabic(entry) {
  const phone = await openLockedApp({ entries: [entry], languages: ['ar-EG'], direction: 'rtl' });
  await type(ar.masterPassword.label, PASSWORD);
  await tap(ar.unlock.submit);
  return phone;
}

it('switches language at once', async () => {
  await chooseLanguage('Deutsch');

  expect(screen.getByRole('heading', { name: de.settings.preferences })).toBeVisible();
});

it('restarts for Arabic only once the user agrees', async () => {
  const phone = await chooseLanguage('العربية');
  expect(phone.runtime.restarts).toBe(0);

  await tap('Restart');

  expect(phone.runtime.restarts).toBe(1);
});

describe('a secret in the Arabic app', () => {
  const labelled = (text) => text.replace('{{label}}', 'Code');

  async function openSecret() {
    const fields = [makeField({ label: 'Code', value: 'pass*' })];
    const phone = await openInArabic(makeEntry({ title: 'Safe', fields }));
    await tap('Safe');
    return phone;
  }

  it('is shown left to right', async () => {
    await openSecret();

    await tap(labelled(ar.common.show));

    expect(screen.getByText(/pass\*/)).toHaveStyle({ writingDirection: 'ltr' });
  });

  it('is copied without a direction mark', async () => {
    const phone = await openSecret();

    await tap(labelled(ar.common.copy));

    expect(phone.clipboard.text()).toBe('pass*');
  });
});

it("keeps a row's summary in its own order in the Arabic list", async () => {
  const fields = [roleField('wifiName', '12 Birch House')];

  await openInArabic(makeEntry({ category: 'wifi', fields }));

  expect(screen.getByText(`${ar.categories.wifi} · \u206812 Birch House\u2069`)).toBeVisible();
});
