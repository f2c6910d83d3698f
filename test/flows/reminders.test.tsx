import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openApp } from '../app';
import { makeEntry, roleField } from '../entries';
import { openTab, tap, type } from '../user';

const card = makeEntry({
  title: 'Visa',
  category: 'card',
  fields: [roleField('expiry', '2077-08')],
});

async function turnOnReminders({ allowed = true } = {}) {
  const phone = await openApp({ entries: [card] });
  phone.notifications.permission.allowed = allowed;
  await openTab('Settings');
  await tap('Expiry reminders', 'switch');
  return phone;
}

it('asks for no permission until the switch is turned on', async () => {
  const phone = await openApp({ entries: [card] });

  await openTab('Settings');

  expect(phone.notifications.permission.wasAsked).toBe(false);
});

it('schedules reminders once they are allowed', async () => {
  const phone = await turnOnReminders();

  expect(screen.getByRole('switch', { name: 'Expiry reminders' })).toBeChecked();
  expect(phone.notifications.pending).toHaveLength(2);
});

it('cancels them when the switch is turned off', async () => {
  const phone = await turnOnReminders();

  await tap('Expiry reminders', 'switch');

  expect(phone.notifications.pending).toEqual([]);
});

it('moves them when the expiry date is edited', async () => {
  const phone = await turnOnReminders();
  await openTab('Vault');
  await tap('Visa');
  await tap('Edit');

  await type('Expiry date', '2078-03');
  await tap('Save');

  expect(phone.notifications.pending[0].at).toEqual(new Date('2078-03-01T09:00'));
});

it('leaves the switch off when permission is refused', async () => {
  await turnOnReminders({ allowed: false });

  await tap('Cancel');

  expect(screen.getByRole('switch', { name: 'Expiry reminders' })).not.toBeChecked();
});

it('leads to the settings of the phone when permission is refused', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await turnOnReminders({ allowed: false });

  await tap('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});
