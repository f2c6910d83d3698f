import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { openApp } from '../app';
import { makeEntry, makeField } from '../entries';
import { countOn, FAMILY, listedTitles } from '../listing';
import { hold, tap, type } from '../user';

async function select(titles, entries = FAMILY) {
  const phone = await openApp({ entries });
  await tap('Select entries');
  for (const title of titles) await tap(new RegExp(title), 'checkbox');
  return phone;
}

afterEach(() => jest.restoreAllMocks());

it('counts the selected entries', async () => {
  await select(['Garage', 'Bike']);

  expect(screen.getByRole('heading', { name: '2 selected' })).toBeVisible();
});

it('starts from the long-press sheet, with that entry', async () => {
  await openApp({ entries: FAMILY });
  await hold(/Bike/);

  await tap('Select');

  expect(screen.getByRole('checkbox', { name: /Bike/ })).toBeChecked();
});

it('offers nothing to do until an entry is selected', async () => {
  await select([]);

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('selects all of what is shown, and no more', async () => {
  await select([]);
  await tap('PIN');

  await tap('Select all', 'checkbox');
  await tap('All');

  expect(screen.getByText('2 selected')).toBeVisible();
});

it('leaves out a ticked entry that the filter hides', async () => {
  await select(['Garage', 'Everyday']);

  await tap('Card');

  expect(screen.getByText('1 selected')).toBeVisible();
});

it("takes the tab bar's place until it is stopped", async () => {
  await select(['Bike']);
  expect(screen.queryByRole('tab', { name: 'Vault' })).toBeNull();

  await tap('Stop selecting');

  expect(screen.getByRole('tab', { name: 'Vault' })).toBeVisible();
});

if (Platform.OS === 'android') {
  it('stops at the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await select(['Bike']);
    const [, pressBack] = addListener.mock.lastCall;

    await act(async () => pressBack());

    expect(screen.getByRole('button', { name: 'Select entries' })).toBeVisible();
  });
}

it('stars several', async () => {
  await select(['Garage', 'Bike']);

  await tap('Add to favourites');

  expect(countOn('Favourites')).toBe('2');
});

it('takes the stars off when all have one', async () => {
  const starred = FAMILY.map((entry) => ({ ...entry, favorite: true }));
  await select(['Garage', 'Bike', 'Everyday'], starred);

  await tap('Remove from favourites');

  expect(countOn('Favourites')).toBe('1');
});

it('deletes several', async () => {
  await select(['Garage', 'Bike']);

  for (const name of ['Delete', 'Delete', 'Yes, delete']) await tap(name);

  expect(listedTitles()).toEqual(['Tom’s passport', 'Everyday']);
});

describe('tagging several', () => {
  async function openTags(titles, entries = FAMILY) {
    const phone = await select(titles, entries);
    await tap('Tags');
    return phone;
  }

  it('adds a tag that is in use', async () => {
    await openTags(['Everyday', 'Bike']);

    await tap('House');
    await tap('Save');

    expect(countOn('Tag: House')).toBe('3');
  });

  it('adds a tag that was only typed', async () => {
    await openTags(['Everyday', 'Bike']);

    await type('New tag', 'Travel');
    await tap('Save');

    expect(countOn('Tag: Travel')).toBe('2');
  });

  it('takes a tag off, whatever its case', async () => {
    await openTags(['Garage', 'Everyday']);

    await tap('Tom');
    await tap('Save');

    expect(countOn('Tag: Tom')).toBe('1');
  });

  it('says when only some have a tag', async () => {
    await openTags(['Garage', 'Bike']);

    expect(countOn('House')).toBe('1 of 2');
  });

  it('names the entry that has no room, and its limit', async () => {
    const fields = Array.from({ length: 100 }, () => makeField());
    await openTags(['Crowded'], [makeEntry({ title: 'Crowded', fields })]);

    await type('New tag', 'Travel');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/“Crowded” has no room.*100 fields/);
  });

  it('keeps what was typed when the save fails', async () => {
    const phone = await openTags(['Bike']);
    await type('New tag', 'Travel');
    phone.faults.fillDisk();

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('New tag')).toHaveDisplayValue('Travel');
  });
});
