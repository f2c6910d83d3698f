import { screen } from '@testing-library/react-native';

import { openSetting } from './backupSteps';
import { openApp } from '../app';
import { manyEntries } from '../entries';
import { fixture } from '../importing';
import { tap, type } from '../user';

const SHEET = 'Title,PIN,Username,Password\nBike lock,0042,,\nSafe,7310,,\nShop,,mira,hunter2';

async function pick(phone, text = SHEET) {
  phone.files.queuePick('secrets.csv', text);
  await openSetting('Import from another app');
  await tap('Choose file');
}

it('leads from the empty list to a filled one, with auto-lock on "immediately"', async () => {
  const phone = await openApp({ settings: { autoLockSeconds: 0 } });
  phone.files.queuePick('secrets.csv', SHEET);

  await tap('Import from another app');
  await tap('Choose file');
  await tap('Import 3 entries');
  await tap('Open vault');

  expect(screen.getAllByText(/^(Bike lock|Safe|Shop)$/)).toHaveLength(3);
});

it('leaves out an unticked category and an unticked item', async () => {
  await pick(await openApp());

  await tap('Password', 'checkbox');
  await tap('Safe', 'checkbox');
  await tap('Import 1 entry');
  await tap('Open vault');

  expect(screen.getByText(/^(Bike lock|Safe|Shop)$/)).toHaveTextContent('Bike lock');
});

it('shows no hidden value in the preview', async () => {
  await pick(await openApp());

  expect(screen.getByRole('checkbox', { name: 'Shop' })).toBeVisible();
  expect(screen.root).not.toHaveTextContent(/0042|hunter2/);
});

it('says how many entries fit on the free plan', async () => {
  await pick(await openApp({ entries: manyEntries(3) }));
  expect(screen.getByText('The free plan has room for 2 more entries.')).toBeVisible();
});

it('keeps the ticks through a visit to the paywall', async () => {
  await pick(await openApp({ entries: manyEntries(4) }));
  await tap('Safe', 'checkbox');

  await tap('Import 2 entries');
  await tap('Close');

  expect(screen.getByRole('checkbox', { name: 'Safe' })).not.toBeChecked();
});

it('lists what is left behind, with the reason', async () => {
  await pick(await openApp(), fixture('bitwarden.json'));

  await tap('See what is left behind');

  expect(screen.getByText('In the other app’s trash')).toBeVisible();
});

it('counts the items that the vault holds already', async () => {
  const phone = await openApp();
  await pick(phone);
  await tap('Import 3 entries');
  await tap('Open vault');

  await pick(phone);

  expect(screen.getByText('3 items are already in your vault.')).toBeVisible();
});

it('opens a protected export with its password', async () => {
  await pick(await openApp(), fixture('bitwardenProtected.json'));

  await type('File password', 'file password');
  await tap('Open file');

  expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeVisible();
});

it('names a wrong file password', async () => {
  await pick(await openApp(), fixture('bitwardenProtected.json'));

  await type('File password', 'another');
  await tap('Open file');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Wrong file password/);
});

it('names the cause when a file cannot be imported', async () => {
  await pick(await openApp(), '');
  expect(screen.getByRole('alert')).toHaveTextContent(/^This file is empty/);
});

it('ends by reminding the user to delete the original', async () => {
  await pick(await openApp());

  await tap('Import 3 entries');

  expect(screen.getByText(/^Now delete “secrets.csv”/)).toBeVisible();
});
