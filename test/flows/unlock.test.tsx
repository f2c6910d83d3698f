import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchApp, openLockedApp, phoneWithVault, stayAway, unlock } from '../app';
import { pinEntry } from '../entries';
import { openVault } from '../stores';
import { tap, type, wait } from '../user';

const entries = [pinEntry('Bike lock', '0742')];

async function afterFiveWrongPasswords() {
  const phone = await openLockedApp({ entries });
  for (let attempt = 0; attempt < 5; attempt++) await unlock('not the password');
  return phone;
}

it('says so when the password is wrong', async () => {
  await openLockedApp();

  await unlock('not the password');

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong master password');
});

it('forgets a password that was typed and left behind', async () => {
  const phone = await openLockedApp();
  await type('Master password', 'walnut');

  await stayAway(phone);

  expect(screen.getByLabelText('Master password')).toHaveDisplayValue('');
});

describe('after five wrong passwords', () => {
  it('acceptance check 7: shows a 30 s delay and disables the input', async () => {
    await afterFiveWrongPasswords();

    expect(screen.getByText('Too many attempts. Try again in 30 s.')).toBeVisible();
    expect(screen.getByLabelText('Master password')).toBeDisabled();
  });

  it('announces the delay', async () => {
    await afterFiveWrongPasswords();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Too many attempts. Try again in 30 s.',
    );
  });

  it('goes on counting down after a restart', async () => {
    const phone = await afterFiveWrongPasswords();
    await wait(10);

    await launchApp(phone);

    expect(screen.getByText(/Try again in 20 s/)).toBeVisible();
  });

  it('takes the right password once the delay is over', async () => {
    await afterFiveWrongPasswords();
    await wait(31);

    await unlock();

    expect(screen.getByText('Bike lock')).toBeVisible();
  });
});

describe('with biometrics on', () => {
  async function launchAfter(change) {
    const phone = await phoneWithVault({ entries, withBiometrics: true });
    phone.biometrics.prompts = 0;
    change(phone.biometrics);
    return launchApp(phone);
  }
  const cancelPrompts = (biometrics) => (biometrics.outcome = 'cancel');

  it('says that the sensor is locked out', async () => {
    await launchAfter((biometrics) => (biometrics.outcome = 'lockout'));

    expect(screen.getByText(/paused biometrics after too many attempts/)).toBeVisible();
  });

  it('withdraws them from Forgot password once they prove void', async () => {
    const phone = await launchAfter(cancelPrompts);
    phone.biometrics.changeEnrolment();
    await tap('Forgot password?');

    await tap(/^Unlock with/);

    expect(screen.queryByText(/still open your vault/)).toBeNull();
    expect(screen.getByText(/biometrics have changed/)).toBeVisible();
  });

  it('does not offer them under Forgot password when none are enrolled any more', async () => {
    await launchAfter((biometrics) => (biometrics.status = 'notEnrolled'));

    await tap('Forgot password?');

    expect(screen.queryByText(/still open your vault/)).toBeNull();
  });

  it('prompts only once when the prompt is cancelled', async () => {
    const phone = await launchAfter(cancelPrompts);

    await wait(5);

    expect(phone.biometrics.prompts).toBe(1);
  });

  it('tries again from the button', async () => {
    const phone = await launchAfter(cancelPrompts);
    phone.biometrics.outcome = 'success';

    await tap(/^Unlock with/);

    expect(screen.getByText('Bike lock')).toBeVisible();
  });

  it('explains that a changed enrolment needs the password', async () => {
    await launchAfter((biometrics) => biometrics.changeEnrolment());

    expect(screen.getByText(/biometrics have changed/)).toBeVisible();
  });

  it('offers to enrol again after that password', async () => {
    const phone = await launchAfter((biometrics) => biometrics.changeEnrolment());
    await unlock();

    await tap('Turn on');

    expect(phone.keychain.secret()).not.toBeNull();
  });

  it('lets someone who forgot the password in by biometrics', async () => {
    const phone = await launchAfter(cancelPrompts);
    phone.biometrics.outcome = 'success';
    await tap('Forgot password?');

    await tap(/^Unlock with/);
    await tap('Back');

    expect(screen.getByText('Bike lock')).toBeVisible();
  });
});

describe('erasing after a forgotten password', () => {
  async function openEraseDialog() {
    await openLockedApp({ entries });
    await tap('Forgot password?');
    await tap('Erase this vault');
  }

  it('waits for the typed confirmation', async () => {
    await openEraseDialog();

    expect(screen.getByRole('button', { name: 'Erase' })).toBeDisabled();
  });

  it('ends on the Welcome screen', async () => {
    await openEraseDialog();
    await type('Type ERASE to confirm', 'erase');

    await tap('Erase');

    expect(screen.getByRole('button', { name: 'Restore from backup' })).toBeVisible();
  });
});

describe('a database that will not open', () => {
  async function launchBrokenApp() {
    const phone = await phoneWithVault({ entries });
    phone.database.failToOpen = true;
    return launchApp(phone);
  }

  it('offers Retry, and no new vault', async () => {
    await launchBrokenApp();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
    expect(screen.queryByText('Create vault')).toBeNull();
  });

  it('opens after a retry that works', async () => {
    const phone = await launchBrokenApp();
    phone.database.failToOpen = false;

    await tap('Retry');
    await unlock();

    expect(screen.getByText('Bike lock')).toBeVisible();
  });
});

it('stops showing the password once the app was left', async () => {
  const phone = await openLockedApp();
  await tap('Show Master password');

  await stayAway(phone);
  await type('Master password', 'typed in public');

  expect(screen.queryByText(/typed in public/)).toBeNull();
});

it('says that a change of password did not finish, also after a biometric unlock', async () => {
  jest.useRealTimers();
  const { phone, session, settings } = await openVault({ withBiometrics: true });
  await settings.record({ changingPasswordFrom: session.meta().salt });

  await launchApp(phone);

  await screen.findByRole('tab', { name: 'Vault' });
  expect(screen.getByText(/master password was not changed/)).toBeVisible();
});
