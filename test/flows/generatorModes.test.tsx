import { fireEvent, screen } from '@testing-library/react-native';

import { installApp, launchAndUnlock, openApp, stayAway } from '../app';
import { openTab, tap, type } from '../user';

const SIX_WORDS = /^[a-z]+( [a-z]+){5}$/;

async function openGenerator(mode) {
  const phone = await openApp();
  await openTab('Generator');
  await tap(mode);
  return phone;
}

async function suggestMasterPassword() {
  const phone = await installApp();
  await tap('Create vault');
  await tap('Suggest words');
  await tap(/I understand/, 'checkbox');
  return phone;
}

it('copies a PIN of the chosen length', async () => {
  const phone = await openGenerator('PIN');
  fireEvent(screen.getByLabelText('Length'), 'valueChange', 6);

  await tap('Copy');

  expect(phone.clipboard.text()).toMatch(/^\d{6}$/);
});

it('copies the chosen number of words', async () => {
  const phone = await openGenerator('Words');
  await tap('Longer');

  await tap('Copy');

  expect(phone.clipboard.text()).toMatch(/^[a-z]+(-[a-z]+){6}$/);
});

it('lists only the symbols that are in use', async () => {
  await openGenerator('Characters');
  expect(screen.getByText(/\{ \| \} ~$/)).toBeOnTheScreen();

  await tap('Exclude look-alikes', 'switch');

  expect(screen.getByText(/\{ \} ~$/)).toBeOnTheScreen();
});

it('creates a vault that opens with the suggested words', async () => {
  const phone = await suggestMasterPassword();
  const words = screen.getByText(SIX_WORDS).props.children;
  await type('Confirm password', words);
  await tap('Create vault');
  await tap('Not now');

  await launchAndUnlock(phone, words);

  expect(await screen.findByRole('tab', { name: 'Vault' })).toBeOnTheScreen();
});

it('wants suggested words confirmed', async () => {
  await suggestMasterPassword();

  await tap('Create vault');

  expect(screen.getByText('The two passwords don’t match.')).toBeOnTheScreen();
});

it('stops showing words that are no longer the password', async () => {
  await suggestMasterPassword();

  await type('Master password', 'My own');

  expect(screen.queryByText(SIX_WORDS)).toBeNull();
});

it('forgets suggested words when the user leaves the app', async () => {
  const phone = await suggestMasterPassword();

  await stayAway(phone);

  expect(screen.queryByText(SIX_WORDS)).toBeNull();
});
