import { screen } from '@testing-library/react-native';

import { chooseInMenu } from './entrySteps';
import { openApp, openEntry } from '../app';
import { manyEntries, pinEntry } from '../entries';
import { damageKeptVersion, DAY, deleted, withValue } from '../history';
import { leaveSettings, openSetting, tap, type } from '../user';

const safe = pinEntry('Safe', '1111');
const bike = pinEntry('Bike', '2222');
const bothDeleted = [...deleted(safe), ...deleted(bike)];

async function openList() {
  await openSetting('Recently deleted');
}

async function openListOf(entries) {
  const phone = await openApp({ entries });
  await openList();
  return phone;
}

it('lists an entry that was just deleted under "Today"', async () => {
  await openEntry(safe);
  await chooseInMenu('Delete entry');
  await tap('Delete');
  await tap('Yes, delete');

  await openList();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Safe' })).toHaveTextContent(/30 days left/);
});

it('moves it under "Yesterday" a day later', async () => {
  const phone = await openApp({ entries: deleted(safe) });
  phone.clock.advance(DAY);

  await openList();

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  expect(screen.getByText('29 days left')).toBeVisible();
});

it('moves a restored entry from the list to the vault', async () => {
  await openListOf(deleted(safe));

  await tap('Restore Safe');

  expect(screen.getByText('Nothing deleted lately')).toBeVisible();
  await tap('Back');
  await leaveSettings();
  expect(screen.getByText('Safe')).toBeVisible();
});

it('returns to the list after restoring from the screen of the entry', async () => {
  await openListOf(bothDeleted);
  await tap('Safe');

  await tap('Restore entry');

  expect(screen.getByText('Bike')).toBeVisible();
  expect(screen.queryByText('Safe')).toBeNull();
});

it('returns to the list after restoring an earlier version of a deleted entry', async () => {
  await openListOf([safe, ...deleted(withValue(safe, '9999'))]);
  await tap('Safe');
  await tap('Earlier versions');
  await tap('Changed: PIN');

  await tap('Restore this version');

  expect(screen.getByText('Nothing deleted lately')).toBeVisible();
});

it('opens the paywall in place of restoring a sixth entry on the free plan', async () => {
  await openListOf([...deleted(safe), ...manyEntries(5)]);

  await tap('Restore Safe');

  expect(screen.getByText('Room for everything.')).toBeVisible();
});

it('copies a deleted value when the free plan is full', async () => {
  const phone = await openListOf([...deleted(safe), ...manyEntries(5)]);
  await tap('Safe');

  await tap('Copy PIN');

  expect(phone.clipboard.text()).toBe('1111');
});

it('erases one entry after a confirmation', async () => {
  await openListOf(bothDeleted);

  await tap('Erase Safe');
  await tap('Erase');

  expect(screen.getByText('Bike')).toBeVisible();
  expect(screen.queryByText('Safe')).toBeNull();
});

it('returns to the list after erasing from the screen of the entry', async () => {
  await openListOf(deleted(safe));
  await tap('Safe');

  await tap('Erase entry');
  await tap('Erase');

  expect(screen.getByText('Nothing deleted lately')).toBeVisible();
});

it('erases all after a confirmation', async () => {
  await openListOf(bothDeleted);

  await tap('Erase all');
  await tap('Erase');

  expect(screen.getByText('Nothing deleted lately')).toBeVisible();
});

it('keeps everything when "Erase all" is cancelled', async () => {
  await openListOf(bothDeleted);

  await tap('Erase all');
  await tap('Cancel');

  expect(screen.getByText('2 entries')).toBeVisible();
});

it('finds one entry among hundreds', async () => {
  await openListOf([safe, ...manyEntries(300)].flatMap(deleted));

  await type('Search deleted entries', 'safe');

  expect(await screen.findByText('Safe')).toBeVisible();
});

it('does not offer "Erase all" while a search hides some entries', async () => {
  await openListOf(bothDeleted);

  await type('Search deleted entries', 'safe');

  expect(screen.getByRole('button', { name: 'Erase all' })).toBeDisabled();
});

it('lists a damaged entry beside those that can be restored', async () => {
  await damageKeptVersion(await openApp({ entries: bothDeleted }), 1);

  await openList();

  expect(screen.getByRole('button', { name: 'Restore Damaged version' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore Bike' })).toBeEnabled();
});
