import { screen } from '@testing-library/react-native';

import { installApp, launchApp, stayAway, unlock } from '../app';
import { PASSWORD } from '../stores';
import { doubleTap, tap, type } from '../user';

async function choosePassword(password, repeated = password) {
  await tap('Create vault');
  await type('Master password', password);
  await type('Confirm password', repeated);
}

async function createVault(password = PASSWORD, repeated = password) {
  await choosePassword(password, repeated);
  await tap(/I understand/, 'checkbox');
  await tap('Create vault');
}

it('acceptance check 1: refuses the password "short" and creates no vault', async () => {
  const phone = await installApp();

  await createVault('short');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 10 characters.');
  await launchApp(phone);
  expect(screen.getByText('A lock of its own.')).toBeVisible();
});

it('acceptance check 2: a fresh vault shows the empty state and "0 / 5"', async () => {
  await installApp();
  await createVault();

  await tap('Not now');
  await tap('Open vault');

  expect(screen.getByText('No entries yet')).toBeVisible();
  expect(screen.getByText('0 / 5')).toBeVisible();
});

it('ends the three welcome panels on backups', async () => {
  await installApp();

  await tap('Next');
  await tap('Next');

  expect(screen.getByRole('heading', { name: 'Backups that you hold.' })).toBeVisible();
});

it('rates the password while it is typed', async () => {
  await installApp();

  await choosePassword('0123456789');

  expect(screen.getByText('Weak')).toBeVisible();
});

it('refuses two passwords that differ', async () => {
  await installApp();

  await createVault(PASSWORD, `${PASSWORD}!`);

  expect(screen.getByRole('alert')).toHaveTextContent('The two passwords don’t match.');
});

it('needs the warning to be acknowledged', async () => {
  await installApp();
  await choosePassword(PASSWORD);

  await tap('Create vault');

  expect(screen.getByRole('alert')).toHaveTextContent(/Tick the box/);
});

describe('a weak password', () => {
  const QUESTION = 'Use a weak password?';
  const COMMON = 'password123';

  it.each([COMMON, '8302957146'])('gets a second question as "%s"', async (password) => {
    await installApp();

    await createVault(password);

    expect(screen.getByText(QUESTION)).toBeVisible();
  });

  it('is used when the user insists', async () => {
    const phone = await installApp();
    await createVault(COMMON);

    await tap('Use it anyway');
    await launchApp(phone);
    await unlock(COMMON);

    expect(screen.getByText('No entries yet')).toBeVisible();
  });

  it('makes no vault when the user would rather choose another', async () => {
    const phone = await installApp();
    await createVault(COMMON);

    await tap('Choose another');

    expect(screen.getByLabelText('Master password')).toBeVisible();
    expect(phone.faults.calls).not.toContain('crypto.pbkdf2');
  });

  it('is no longer on offer after leaving the app, which empties the form', async () => {
    const phone = await installApp();
    await createVault(COMMON);

    await stayAway(phone);

    expect(screen.queryByText(QUESTION)).toBeNull();
  });
});

it('makes one vault of a double tap', async () => {
  const phone = await installApp();
  await choosePassword(PASSWORD);
  await tap(/I understand/, 'checkbox');

  await doubleTap('Create vault');

  expect(phone.faults.calls.filter((call) => call === 'crypto.pbkdf2')).toHaveLength(1);
});

it('opens with biometrics at the next launch when the offer is taken', async () => {
  const phone = await installApp();
  await createVault();

  await tap('Turn on');
  await launchApp(phone);

  expect(await screen.findByText('No entries yet')).toBeVisible();
});

it('does not offer biometrics on a device without a sensor', async () => {
  const phone = await installApp();
  phone.biometrics.status = 'noSensor';
  await launchApp(phone);

  await createVault();

  expect(screen.getByRole('heading', { name: 'Your vault is ready' })).toBeVisible();
});

it('opens the new vault with its password at the next launch', async () => {
  const phone = await installApp();
  await createVault();

  await launchApp(phone);
  await unlock();

  expect(screen.getByText('No entries yet')).toBeVisible();
});
