import { screen } from '@testing-library/react-native';

import { launchApp, openEntry, stayAway, unlock } from '../app';
import { pinEntry } from '../entries';
import { tap, type, wait } from '../user';

const bike = pinEntry('Bike lock', '0042');

async function openEditor() {
  const phone = await openEntry(bike, { settings: { autoLockSeconds: 0 } });
  await tap('Edit');
  return phone;
}

it('does not bring back an editor in which nothing was changed', async () => {
  await stayAway(await openEditor());

  await unlock();

  expect(screen.getByRole('tab', { name: 'Vault' })).toBeVisible();
  expect(screen.queryByText(/unsaved edit is back/)).toBeNull();
});

it('leads to the entry when an edit that came back is saved', async () => {
  const phone = await openEditor();
  await type('Title', 'Tandem');
  await stayAway(phone);
  await unlock();

  await tap('Save');

  expect(screen.getByText('Tandem')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Show PIN' })).toBeVisible();
});

it('brings the edit back after the phone died in the middle of it', async () => {
  const phone = await openEditor();
  await type('Title', 'Tandem');
  await wait(2);

  await launchApp(phone);
  await unlock();

  expect(await screen.findByDisplayValue('Tandem')).toBeVisible();
});
