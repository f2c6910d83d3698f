import { screen } from '@testing-library/react-native';

import { launchAndUnlock, LOCKS_AT_ONCE, openEditor, stayAway, unlock } from '../app';
import { pinEntry } from '../entries';
import { tap, type, wait } from '../user';

const bike = pinEntry('Bike lock', '0042');

it('does not bring back an editor in which nothing was changed', async () => {
  await stayAway(await openEditor(bike, LOCKS_AT_ONCE));

  await unlock();

  expect(screen.getByRole('tab', { name: 'Vault' })).toBeVisible();
  expect(screen.queryByText(/unsaved edit is back/)).toBeNull();
});

it('leads to the entry when an edit that came back is saved', async () => {
  const phone = await openEditor(bike, LOCKS_AT_ONCE);
  await type('Title', 'Tandem');
  await stayAway(phone);
  await unlock();

  await tap('Save');

  expect(screen.getByText('Tandem')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Show PIN' })).toBeVisible();
});

it('brings the edit back after the phone died in the middle of it', async () => {
  const phone = await openEditor(bike, LOCKS_AT_ONCE);
  await type('Title', 'Tandem');
  await wait(2);

  await launchAndUnlock(phone);

  expect(await screen.findByDisplayValue('Tandem')).toBeVisible();
});
