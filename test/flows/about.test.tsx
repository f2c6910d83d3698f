import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openApp } from '../app';
import { openSetting, tap } from '../user';

const CONFIG = { feedbackAddress: 'hello@example.com', storePage: 'https://example.com/app' };

async function openAbout(options = {}) {
  const phone = await openApp(options);
  await openSetting('About');
  return phone;
}

it('drafts feedback with the version and nothing from the vault', async () => {
  const phone = await openAbout({ config: CONFIG });

  await tap('Send feedback');

  expect(phone.mail.drafts).toEqual([
    {
      to: 'hello@example.com',
      subject: 'Innerpocket feedback',
      body: `\n\nInnerpocket 1.0.0 (${Platform.OS})`,
    },
  ]);
});

it('stays unlocked behind the mail composer with auto-lock on "immediately"', async () => {
  await openAbout({ config: CONFIG, settings: { autoLockSeconds: 0 } });

  await tap('Send feedback');

  expect(screen.getByText('Innerpocket 1.0.0')).toBeVisible();
});

it('shows the address when the device has no mail account', async () => {
  const phone = await openAbout({ config: CONFIG });
  phone.mail.hasAccount = false;

  await tap('Send feedback');

  expect(screen.getByText('hello@example.com')).toBeVisible();
});

it('opens the store page to rate the app', async () => {
  const phone = await openAbout({ config: CONFIG });

  await tap('Rate the app');

  expect(phone.review.requests).toEqual(['https://example.com/app']);
});

it('says so when there is no way to rate the app', async () => {
  const phone = await openAbout();
  phone.review.hasRatingPrompt = false;

  await tap('Rate the app');

  expect(screen.getByText('Couldn’t open that on this device.')).toBeVisible();
});

it('says which settings the build lacks', async () => {
  await openAbout({ config: { feedbackAddress: null, storePage: null } });

  expect(screen.getByText(/has no store page/)).toBeVisible();
  expect(screen.getByText(/has no feedback address/)).toBeVisible();
});
