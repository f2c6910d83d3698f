import { screen } from '@testing-library/react-native';

import { openApp, stayAway } from '../app';
import { PASSWORD } from '../stores';
import { tap, type } from '../user';

const DAY_IN_SECONDS = 24 * 60 * 60;
const QUESTION = 'Still know your master password?';

async function comeBackAfterAMonth() {
  const phone = await openApp({ withBiometrics: true });
  await stayAway(phone, 31 * DAY_IN_SECONDS);
  await screen.findByText(QUESTION);
  return phone;
}

async function answer(password) {
  await type('Master password', password);
  await tap('Check');
}

it('closes on the right password', async () => {
  await comeBackAfterAMonth();

  await answer(PASSWORD);

  expect(await screen.findByText('That’s the right password')).toBeVisible();
  expect(screen.queryByText(QUESTION)).toBeNull();
});

it('says when the password is wrong', async () => {
  await comeBackAfterAMonth();

  await answer('not the password');

  expect(await screen.findByText('Wrong master password')).toBeVisible();
});

it('starts the usual delay after five wrong tries', async () => {
  await comeBackAfterAMonth();

  for (let tries = 0; tries < 5; tries++) await answer('not the password');

  expect(screen.getByText(/Too many attempts/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
});

it('does not ask again the day after "Later"', async () => {
  const phone = await comeBackAfterAMonth();
  await tap('Later');

  await stayAway(phone, DAY_IN_SECONDS);

  expect(await screen.findByText('No entries yet')).toBeVisible();
  expect(screen.queryByText(QUESTION)).toBeNull();
});

it('leads someone who has forgotten it to start again with a new one', async () => {
  await comeBackAfterAMonth();

  await tap('Forgot password?');

  expect(screen.getByRole('heading', { name: 'Set a new password' })).toBeVisible();
});
