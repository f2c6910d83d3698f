import { screen } from '@testing-library/react-native';

import { launchAndUnlock, openApp, stayAway, unlock } from '../app';
import { FAMILY, listedTitles } from '../listing';
import { hold, tap, tapInTurn, type } from '../user';

const offer = () => screen.queryByRole('button', { name: /^Continue with/ });

async function openPassport() {
  const phone = await openApp({ entries: FAMILY });
  await tap(/Tom’s passport/);
  return phone;
}

async function comeBackAfterAutoLock(phone) {
  await stayAway(phone, 120);
  await unlock();
}

it('brings back the search and the filter', async () => {
  const phone = await openApp({ entries: FAMILY });
  await tap('PIN');
  await tap('Tag: Tom');
  await type('Search entries', 'gar');

  await comeBackAfterAutoLock(phone);

  expect(screen.getByLabelText('Search entries')).toHaveDisplayValue('gar');
  expect(screen.getByRole('button', { name: 'PIN', selected: true })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Tag: Tom' })).toBeSelected();
});

it('does not bring back a search of hidden values', async () => {
  const phone = await openApp({ entries: FAMILY });
  await type('Search entries', '4821');
  await tap('Search inside notes and hidden values', 'checkbox');

  await comeBackAfterAutoLock(phone);

  expect(screen.getByLabelText('Search entries')).toHaveDisplayValue('');
});

it('brings back the filter after an unlock by face or finger', async () => {
  const phone = await openApp({ entries: FAMILY, withBiometrics: true });
  await tap('Tag: House');

  await stayAway(phone, 120);

  expect(listedTitles()).toEqual(['Garage']);
});

it('leads back to the entry that was open, time after time', async () => {
  const phone = await openPassport();

  for (let visit = 0; visit < 2; visit++) {
    await comeBackAfterAutoLock(phone);
    await tap('Continue with Tom’s passport');
  }

  expect(screen.getByRole('heading', { name: 'Tom’s passport' })).toBeVisible();
});

it('offers the entry after the system has killed the app', async () => {
  const phone = await openPassport();
  await stayAway(phone, 120);

  await launchAndUnlock(phone);

  expect(offer()).toBeVisible();
});

it('does not offer an entry that had been closed', async () => {
  const phone = await openPassport();
  await tap('Back');

  await comeBackAfterAutoLock(phone);

  expect(offer()).toBeNull();
});

it.each([
  ['dismissed', ['Dismiss']],
  ['taken', ['Continue with Tom’s passport', 'Back']],
])('drops the offer once it is %s', async (_, buttons) => {
  await comeBackAfterAutoLock(await openPassport());

  await tapInTurn(...buttons);

  expect(offer()).toBeNull();
});

it('does not offer an entry that has been deleted', async () => {
  await comeBackAfterAutoLock(await openPassport());

  await hold('Tom’s passport');
  await tapInTurn('Delete entry', 'Delete', 'Yes, delete');

  expect(offer()).toBeNull();
});

it('opens an unsaved edit over the narrowed list', async () => {
  const phone = await openApp({ entries: FAMILY });
  await tapInTurn('Tag: House', /Garage/, 'Edit');
  await type('New tag', 'Car');
  await comeBackAfterAutoLock(phone);

  await tap('Save');
  await tap('Back');

  expect(listedTitles()).toEqual(['Garage']);
  expect(screen.getByRole('button', { name: 'Tag: Car' })).toBeVisible();
});
