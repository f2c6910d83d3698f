import { act, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { launchApp, openApp, unlock } from '../app';
import { makeEntry, roleField } from '../entries';
import { leaveSettings, openSetting, showSetting, tap, type } from '../user';

const card = makeEntry({
  title: 'Visa',
  category: 'card',
  fields: [roleField('expiry', '2077-08')],
});

async function turnOnReminders({ allowed = true } = {}) {
  const phone = await openApp({ entries: [card] });
  phone.notifications.permission.allowed = allowed;
  await openSetting('Expiry reminders', 'switch');
  return phone;
}

it('asks for no permission until the switch is turned on', async () => {
  const phone = await openApp({ entries: [card] });

  await showSetting('Expiry reminders');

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
  await leaveSettings();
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

describe('the offer of reminders', () => {
  const offer = () => screen.queryByRole('button', { name: 'Turn on reminders' });

  const phoneWindow = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({ window: phoneWindow })));

  async function addCard(expiry) {
    await tap('Add entry');
    await tap('Card');
    await type('Title', 'Debit');
    await type('Expiry date', expiry);
    await tap('Save');
    await screen.findByRole('heading', { name: 'Debit' });
  }

  async function saveFirstExpiry() {
    const phone = await openApp({ entries: [makeEntry()] });
    await addCard('2077-08');
    return phone;
  }

  it('stands beside the entry whose expiry was saved', async () => {
    await saveFirstExpiry();

    expect(offer()).toBeVisible();
    expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
  });

  it('is made on a tablet too, where the entry opens beside the list', async () => {
    await openApp({ entries: [makeEntry()] });
    act(() => Dimensions.set({ window: { width: 1080, height: 810, scale: 2, fontScale: 1 } }));

    await addCard('2077-08');

    expect(offer()).toBeVisible();
  });

  it('asks the phone for no permission by itself', async () => {
    const phone = await saveFirstExpiry();

    expect(phone.notifications.permission.wasAsked).toBe(false);
  });

  it('schedules them when it is accepted', async () => {
    const phone = await saveFirstExpiry();

    await tap('Turn on reminders');

    expect(phone.notifications.pending).toHaveLength(2);
    expect(offer()).toBeNull();
  });

  it('explains a refused permission', async () => {
    const phone = await saveFirstExpiry();
    phone.notifications.permission.allowed = false;

    await tap('Turn on reminders');

    expect(screen.getByText('Notifications are off')).toBeVisible();
  });

  it.each(['Close', 'Back'])('goes at a tap on %s', async (button) => {
    await saveFirstExpiry();

    await tap(button);

    expect(offer()).toBeNull();
  });

  it('is not made a second time, even after a restart', async () => {
    await launchApp(await saveFirstExpiry());
    await unlock();

    await addCard('2078-03');

    expect(offer()).toBeNull();
  });

  it('is not made while reminders are on', async () => {
    await turnOnReminders();
    await leaveSettings();

    await addCard('2078-03');

    expect(offer()).toBeNull();
  });

  it('is not made to someone who has turned them off', async () => {
    await turnOnReminders();
    await tap('Expiry reminders', 'switch');
    await leaveSettings();

    await addCard('2078-03');

    expect(offer()).toBeNull();
  });

  it.each([
    ['has no expiry', ''],
    ['has expired already', '2020-03'],
  ])('is not made for a card that %s', async (_name, expiry) => {
    await openApp({ entries: [makeEntry()] });

    await addCard(expiry);

    expect(offer()).toBeNull();
  });
});
