import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { openApp, stayAway, unlock } from '../app';
import { pinEntry } from '../entries';
import { openTab, tap, type } from '../user';

const WIDE = 1080;
const NARROW = 500;
const entries = [pinEntry('Bike lock', '0742'), pinEntry('Garage', '9911')];

function resizeTo(width) {
  act(() => Dimensions.set({ window: { width, height: 810, scale: 2, fontScale: 1 } }));
}

async function openOnTablet() {
  const phone = await openApp({ entries });
  resizeTo(WIDE);
  return phone;
}

it('shows the open entry beside the list', async () => {
  await openOnTablet();

  await tap(/Bike lock/);

  expect(screen.getByRole('heading', { name: 'Bike lock' })).toBeVisible();
  expect(screen.getByRole('button', { name: /Garage/ })).toBeVisible();
});

it('keeps the open entry across a visit to another tab', async () => {
  await openOnTablet();
  await tap(/Bike lock/);

  await openTab('Generator');
  await openTab('Vault');

  expect(screen.getByRole('heading', { name: 'Bike lock' })).toBeVisible();
});

it('keeps the open entry when the window narrows', async () => {
  await openOnTablet();
  await tap(/Bike lock/);

  resizeTo(NARROW);

  expect(await screen.findByRole('heading', { name: 'Bike lock' })).toBeVisible();
});

it('does not carry a reveal over to the next entry', async () => {
  await openOnTablet();
  await tap(/Bike lock/);
  await tap('Show PIN');

  await tap(/Garage/);

  expect(screen.getByLabelText('Hidden')).toBeVisible();
});

it('opens a new entry beside the list', async () => {
  await openOnTablet();
  await tap('Add entry');
  await tap('PIN');
  await type('Title', 'Safe');

  await tap('Save');

  expect(screen.getByRole('button', { name: /Safe/ })).toBeSelected();
});

it("keeps the editor's text when the window narrows", async () => {
  await openOnTablet();
  await tap('Add entry');
  await tap('PIN');
  await type('Title', 'Safe');

  resizeTo(NARROW);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Safe');
});

it('keeps the search text when the window narrows', async () => {
  await openOnTablet();
  await type('Search entries', 'bike');

  resizeTo(NARROW);

  expect(screen.getByLabelText('Search entries')).toHaveDisplayValue('bike');
});

it('continues beside the list with the entry that was open there before an auto-lock', async () => {
  const phone = await openOnTablet();
  await tap(/Bike lock/);
  await stayAway(phone, 120);
  await unlock();

  await tap('Continue with Bike lock');

  expect(screen.getByRole('heading', { name: 'Bike lock' })).toBeVisible();
  expect(screen.getByRole('button', { name: /Bike lock/ })).toBeSelected();
});
