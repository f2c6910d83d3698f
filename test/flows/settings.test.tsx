import { screen } from '@testing-library/react-native';

import { PALETTES } from '../../src/constants/colors';
import en from '../../src/i18n/locales/en.json';
import { launchApp, openApp, stayAway, unlock } from '../app';
import { pinEntry } from '../entries';
import { PASSWORD } from '../stores';
import { openTab, tap, type } from '../user';

async function openSettings(options) {
  const phone = await openApp({ entries: [pinEntry('Bike lock', '0742')], ...options });
  await openTab('Settings');
  return phone;
}

it('turns biometrics on, with auto-lock on immediately', async () => {
  await openSettings({ settings: { autoLockSeconds: 0 } });

  await tap('Biometric unlock', 'switch');
  await type('Master password', PASSWORD);
  await tap('Turn on');

  expect(screen.getByRole('switch', { name: 'Biometric unlock' })).toBeChecked();
});

it('does not turn biometrics on for a wrong password', async () => {
  const phone = await openSettings();
  await tap('Biometric unlock', 'switch');
  await type('Master password', 'not the password');

  await tap('Turn on');

  expect(phone.keychain.secret()).toBeNull();
});

it('applies a longer auto-lock', async () => {
  const phone = await openSettings();
  await tap('Auto-lock');
  await tap('5 min', 'radio');

  await stayAway(phone, 240);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

it('applies a theme at once', async () => {
  await openSettings();
  await tap('Preferences');
  await tap('Theme');

  await tap('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Preferences' })).toHaveStyle({
    color: PALETTES.dark.text,
  });
});

it('says so when a choice cannot be stored', async () => {
  const phone = await openSettings();
  phone.faults.fillDisk();
  await tap('Auto-lock');

  await tap('Immediately', 'radio');

  expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
});

describe('changing the master password', () => {
  async function changePassword(current) {
    const phone = await openSettings();
    await tap('Change master password');
    await type('Current password', current);
    await type('New password', 'a brand new password');
    await type('Confirm password', 'a brand new password');
    await tap('Change password');
    return phone;
  }

  it('makes the new one open the vault', async () => {
    await launchApp(await changePassword(PASSWORD));

    await unlock('a brand new password');

    expect(screen.getByText('Bike lock')).toBeVisible();
  });

  it('refuses a wrong current password', async () => {
    await changePassword('not the password');

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong master password');
  });
});

describe('deleting the vault', () => {
  async function deleteVault(password) {
    await openSettings();
    await tap('Delete vault');
    await type('Master password', password);
    await tap('Delete');
  }

  it('refuses a wrong password', async () => {
    await deleteVault('not the password');

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong master password');
  });

  it('ends on the Welcome screen', async () => {
    await deleteVault(PASSWORD);

    expect(screen.getByRole('button', { name: 'Create vault' })).toBeVisible();
  });
});

async function typeNewPassword(password) {
  const phone = await openSettings();
  await tap('Change master password');
  await type('Current password', PASSWORD);
  await type('New password', password);
  await type('Confirm password', password);
  return phone;
}

it('refuses a new password that equals the old one', async () => {
  await typeNewPassword(PASSWORD);

  await tap('Change password');

  expect(screen.getByText(en.masterPassword.unchanged)).toBeVisible();
});

it('asks again before changing to a common password', async () => {
  await typeNewPassword('qwertyuiop');

  await tap('Change password');

  expect(screen.getByText(en.masterPassword.weakTitle)).toBeVisible();
});

it('ignores Back while the password is being changed', async () => {
  const phone = await typeNewPassword('copper meadow violin');
  const finish = phone.faults.hold('crypto.pbkdf2');
  await tap('Change password');

  await tap('Back');

  expect(screen.getByLabelText('New password')).toBeVisible();
  finish();
  expect(await screen.findByText('Danger zone')).toBeVisible();
});
