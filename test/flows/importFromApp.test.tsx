import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { LOCKS_AT_ONCE, openApp, stayAway } from '../app';
import { manyEntries } from '../entries';
import { fixture, zipOf } from '../importing';
import { nodeCrypto } from '../phone/crypto';
import { openSetting, tap, type } from '../user';

const SHEET = 'Title,PIN,Username,Password\nBike lock,0042,,\nSafe,7310,,\nShop,,mira,hunter2';

async function pick(phone, text = SHEET) {
  phone.files.queuePick('secrets.csv', text);
  await openSetting('Import from another app');
  await tap('Choose file');
}

async function preview(phone, text = SHEET) {
  await pick(phone, text);
  await tap('Continue');
}

/** Another app derived this file's key, so only the real derivation opens it. */
async function pickProtectedExport() {
  await pick(await openApp({ crypto: nodeCrypto }), fixture('bitwardenProtected.json'));
}

async function choose(name, option) {
  await tap(name);
  await tap(option, 'radio');
}

it('leads from the empty list to a filled one, with auto-lock on "immediately"', async () => {
  const phone = await openApp(LOCKS_AT_ONCE);
  phone.files.queuePick('secrets.csv', SHEET);

  await tap('Import from another app');
  await tap('Choose file');
  await tap('Continue');
  await tap('Import 3 entries');
  await tap('Open vault');

  expect(screen.getAllByText(/^(Bike lock|Safe|Shop)$/)).toHaveLength(3);
});

it('leaves out an unticked category and an unticked item', async () => {
  await preview(await openApp());

  await tap('Password', 'checkbox');
  await tap('Safe', 'checkbox');
  await tap('Import 1 entry');
  await tap('Open vault');

  expect(screen.getByText(/^(Bike lock|Safe|Shop)$/)).toHaveTextContent('Bike lock');
});

it('shows no hidden value in the preview', async () => {
  await preview(await openApp());

  expect(screen.getByRole('checkbox', { name: 'Shop' })).toBeVisible();
  expect(screen.root).not.toHaveTextContent(/0042|hunter2/);
});

it('says how many entries fit on the free plan', async () => {
  await preview(await openApp({ entries: manyEntries(3) }));
  expect(screen.getByText('The free plan has room for 2 more entries.')).toBeVisible();
});

it('keeps the ticks through a visit to the paywall', async () => {
  await preview(await openApp({ entries: manyEntries(4) }));
  await tap('Safe', 'checkbox');

  await tap('Import 2 entries');
  await tap('Close');

  expect(screen.getByRole('checkbox', { name: 'Safe' })).not.toBeChecked();
});

it('lists what is left behind, with the reason', async () => {
  await pick(await openApp(), fixture('bitwarden.json'));

  await tap('See what can’t be imported');

  expect(screen.getByText('In the other app’s trash')).toBeVisible();
});

it('counts the items that the vault holds already', async () => {
  const phone = await openApp();
  await preview(phone);
  await tap('Import 3 entries');
  await tap('Open vault');

  await preview(phone);

  expect(screen.getByText('3 items are already in your vault.')).toBeVisible();
});

it('leaves an item unticked whose values the vault holds under another title', async () => {
  const phone = await openApp();
  await preview(phone);
  await tap('Import 3 entries');
  await tap('Open vault');

  await preview(phone, 'Title,PIN\nStrongbox,7310');

  expect(screen.getByRole('checkbox', { name: 'Strongbox' })).not.toBeChecked();
});

it('opens a protected export with its password', async () => {
  await pickProtectedExport();

  await type('File password', 'file password');
  await tap('Open file');

  expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeVisible();
});

it('names a wrong file password', async () => {
  await pickProtectedExport();

  await type('File password', 'another');
  await tap('Open file');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Wrong file password/);
});

it('names the cause when a file cannot be imported', async () => {
  await pick(await openApp(), '');
  expect(screen.getByRole('alert')).toHaveTextContent(/^This file is empty/);
});

it('ends by reminding the user to delete the original', async () => {
  await preview(await openApp());

  await tap('Import 3 entries');

  expect(screen.getByText(/^Now delete “secrets.csv”/)).toBeVisible();
});

it("goes straight to the preview of a known app's CSV file", async () => {
  await pick(await openApp(), fixture('lastPass.csv'));

  expect(screen.getByRole('heading', { name: 'Choose what to import' })).toBeVisible();
});

describe("the columns of a person's own table", () => {
  const DUTCH = 'Omschrijving;Cijfers\nFiets;0042\nKluis;7310';

  it('start as guessed', async () => {
    await pick(await openApp(), 'Service,Geheimzahl\nBike lock,0042');

    expect(screen.getByRole('button', { name: 'Service', value: { text: 'Title' } })).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Geheimzahl', value: { text: 'PIN' } }),
    ).toBeVisible();
  });

  it('show their first values only when asked', async () => {
    await pick(await openApp());
    expect(screen.root).not.toHaveTextContent(/0042|hunter2|Bike lock/);

    await tap('Show first values');

    expect(screen.getByText('hunter2')).toBeVisible();
  });

  it('are read as the user says', async () => {
    await pick(await openApp(), DUTCH);

    await choose('Column names', 'Row 1');
    await choose('Cijfers', 'PIN');
    await tap('Continue');

    expect(screen.getByRole('checkbox', { name: 'PIN' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Import 2 entries' })).toBeVisible();
  });

  it.each([
    ['the Back button', () => tap('Back')],
    ["the phone's own back", () => act(async () => router.back())],
  ])('keep their choices after %s in the preview', async (_, goBack) => {
    await pick(await openApp());
    await choose('Username', 'Note');
    await tap('Continue');

    await goBack();

    expect(screen.getByRole('button', { name: 'Username', value: { text: 'Note' } })).toBeVisible();
  });

  it('end with the advice to keep the file when one was left out', async () => {
    await pick(await openApp());

    await choose('Username', 'Leave out');
    await tap('Continue');
    await tap('Import 3 entries');

    expect(screen.getByText(/^Not everything in “secrets.csv” was imported/)).toBeVisible();
  });

  it('end with the number of entries that were unticked', async () => {
    await pick(await openApp());
    await tap('Continue');

    fireEvent.press(screen.getAllByRole('checkbox', { checked: true }).at(-1));
    await tap('Import 2 entries');

    expect(screen.getByText('Not imported')).toBeVisible();
  });

  it('are asked about table by table, and a table can be left out', async () => {
    await pick(await openApp(), zipOf({ 'ours.csv': SHEET, 'theirs.csv': DUTCH }));

    await tap('Continue');
    expect(screen.getByRole('heading', { name: 'Check table 2 of 2' })).toBeVisible();
    await tap('Import this table', 'checkbox');
    await tap('Continue');

    expect(screen.getByRole('button', { name: 'Import 3 entries' })).toBeVisible();
  });

  it('leave the screen when the vault locks', async () => {
    const phone = await openApp(LOCKS_AT_ONCE);
    await pick(phone);
    await tap('Show first values');
    const shown = () =>
      screen.queryAllByText(/^(Check the columns|hunter2)$/, { includeHiddenElements: true });
    expect(shown()).toHaveLength(2);

    await stayAway(phone);

    expect(shown()).toEqual([]);
  });
});

it('imports a row that looks like a total only once it is ticked', async () => {
  await preview(await openApp(), `${SHEET}\nTotal,5521,,`);
  expect(screen.getByRole('checkbox', { name: 'Total' })).not.toBeChecked();

  await tap('Total', 'checkbox');
  await tap('Import 4 entries');
  await tap('Open vault');

  expect(screen.getByText('Total')).toBeVisible();
});
