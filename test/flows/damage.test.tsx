import { screen } from '@testing-library/react-native';

import { launchAndUnlock, launchApp, phoneWithVault } from '../app';
import { zeroRootPage } from '../damage';
import { pinEntry } from '../entries';
import { withValue } from '../history';
import { tap } from '../user';

const safe = pinEntry('Safe', '1111');
const entries = [safe, withValue(safe, '2222'), pinEntry('Bike', '0042')];

async function openWithDamaged(tableOrIndex) {
  const phone = await phoneWithVault({ entries });
  await zeroRootPage(phone, tableOrIndex);
  await launchAndUnlock(phone);
}

it('counts the damaged entries', async () => {
  await openWithDamaged('entries');

  expect(await screen.findByText(/2 entries are damaged/)).toBeVisible();
});

it('repairs the vault from the list', async () => {
  await openWithDamaged('entries');

  await tap('Repair');
  await tap('Repair');

  expect(await screen.findByText(/so check them: Safe/)).toBeVisible();
  await tap('Done');
  expect(screen.queryByText(/damaged/)).toBeNull();
});

it('leads to the repair when a damaged vault is to be changed', async () => {
  await openWithDamaged('liveEntriesByTime');
  await tap('Safe');

  await tap('Add to favourites');

  expect(screen.getByText('Repair your vault')).toBeVisible();
});

it.each([
  ['gone', ({ database }) => database.remove(), 'Your vault is missing'],
  ['empty', ({ database }) => database.replaceWith([]), 'Your vault is missing'],
  ['no database', ({ database }) => database.replaceWith(Buffer.alloc(9000, 7)), /too damaged/],
])('offers to restore, at every start, when the file is %s', async (_, spoil, title) => {
  const phone = await phoneWithVault();
  await spoil(phone);

  await launchApp(await launchApp(phone));

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Restore from backup' })).toBeVisible();
});

it('sets a file that will not open aside on request', async () => {
  const phone = await phoneWithVault();
  await phone.database.exec('PRAGMA user_version = 99');
  await launchApp(phone);

  await tap('Restore or link instead');
  await tap('Set aside');

  expect(await screen.findByRole('button', { name: 'Restore from backup' })).toBeVisible();
});

it('says what to turn on again when the settings were lost', async () => {
  const phone = await phoneWithVault();
  phone.preferences.values.clear();
  await launchAndUnlock(phone);

  expect(await screen.findByText(/Your settings were lost/)).toBeVisible();
});
