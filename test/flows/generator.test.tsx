import { fireEvent, screen } from '@testing-library/react-native';

import { openApp, unlock } from '../app';
import { openTab, tap } from '../user';

async function openWithDigitsOnly() {
  const phone = await openApp();
  await openTab('Generator');
  for (const name of ['Uppercase letters', 'Lowercase letters', 'Symbols'])
    await tap(name, 'switch');
  return phone;
}

it('acceptance check 12: eight digits are generated and rated Weak', async () => {
  await openWithDigitsOnly();
  fireEvent(screen.getByLabelText('Length'), 'valueChange', 8);

  await tap('Generate');

  expect(screen.getByText(/^\d{8}$/)).toBeVisible();
  expect(screen.getByText('Weak')).toBeVisible();
});

it('keeps the last kind of character on', async () => {
  await openWithDigitsOnly();

  await tap('Digits', 'switch');

  expect(screen.getByRole('switch', { name: 'Digits' })).toBeChecked();
});

it('copies the value that it shows', async () => {
  const phone = await openWithDigitsOnly();

  await tap('Copy');

  expect(screen.getByText(/^\d{20}$/)).toHaveTextContent(phone.clipboard.text());
});

it('forgets its value on lock', async () => {
  const phone = await openWithDigitsOnly();
  await tap('Copy');

  await tap('Lock');
  await unlock();
  await openTab('Generator');

  expect(screen.queryByText(phone.clipboard.text())).toBeNull();
});
