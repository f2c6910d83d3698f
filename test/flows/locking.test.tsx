import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { LOCKS_AT_ONCE, openApp, stayAway, unlock } from '../app';
import { pinEntry } from '../entries';
import { hold, tap, type } from '../user';

const entries = [pinEntry('Bike lock', '0742')];
const immediately = { entries, ...LOCKS_AT_ONCE };
const unlockScreen = () => screen.queryByRole('heading', { name: 'Unlock your vault' });

it('acceptance check 6: with auto-lock on immediately, returning shows the Unlock screen', async () => {
  const phone = await openApp(immediately);

  await stayAway(phone);

  expect(unlockScreen()).toBeVisible();
});

it("runs on a phone of the preset's own platform", async () => {
  const phone = await openApp();

  expect(phone.services.config.platform).toBe(Platform.OS);
});

it('stays open after less than the default minute away', async () => {
  const phone = await openApp({ entries });

  await stayAway(phone, 50);

  expect(screen.getByText('Bike lock')).toBeVisible();
});

it('covers the screen while the app is inactive', async () => {
  const phone = await openApp({ entries });

  act(() => phone.lifecycle.moveTo('inactive'));

  expect(screen.getByTestId('privacy-cover')).toBeVisible();
});

it('blocks screen capture once', async () => {
  const phone = await openApp();

  expect(phone.faults.calls.filter((call) => call === 'screenGuard.protect')).toHaveLength(1);
});

it('leaves nothing of an open sheet or the list behind the Unlock screen', async () => {
  const phone = await openApp(immediately);
  await hold(/Bike lock/);

  await stayAway(phone);

  expect(screen.queryByText(/Bike lock/, { includeHiddenElements: true })).toBeNull();
});

it('forgets the search text', async () => {
  await openApp({ entries });
  await type('Search entries', 'bike');

  await tap('Lock');
  await unlock();

  expect(screen.getByLabelText('Search entries')).toHaveDisplayValue('');
});

describe('with biometrics on', () => {
  it('opens again by itself after an auto-lock', async () => {
    const phone = await openApp({ ...immediately, withBiometrics: true });
    const promptsBefore = phone.biometrics.prompts;

    await stayAway(phone);

    expect(phone.biometrics.prompts).toBe(promptsBefore + 1);
    expect(screen.getByText('Bike lock')).toBeVisible();
  });

  it('stays locked after the Lock button', async () => {
    await openApp({ withBiometrics: true });

    await tap('Lock');
    await tap('Lock now');

    expect(unlockScreen()).toBeVisible();
  });

  it('offers only the password after "Lock and require password"', async () => {
    await openApp({ withBiometrics: true });

    await tap('Lock');
    await tap('Lock and require password');

    expect(unlockScreen()).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Unlock with/ })).toBeNull();
  });
});
