import { screen } from '@testing-library/react-native';

import { launchAndUnlock, openApp } from '../app';
import { makeEntry, roleField } from '../entries';
import { countOn, FAMILY, listedTitles } from '../listing';
import { hold, tap, type } from '../user';

const openFamily = () => openApp({ entries: FAMILY });

describe('chips', () => {
  it('count their entries', async () => {
    await openFamily();

    expect(['All', 'PIN', 'Note', 'Tag: Tom'].map(countOn)).toEqual(['4', '2', '0', '3']);
  });

  it("show a tag's entries, whatever its case", async () => {
    await openFamily();

    await tap('Tag: Tom');

    expect(listedTitles()).toEqual(['Garage', 'Tom’s passport', 'Everyday']);
  });

  it('combine a category and a tag', async () => {
    await openFamily();

    await tap('Tag: Tom');
    await tap('PIN');

    expect(listedTitles()).toEqual(['Garage']);
  });

  it('reach the rarest of many tags', async () => {
    const tags = Array.from({ length: 25 }, (_, index) => `Box ${index + 10}`);
    await openApp({ entries: [makeEntry({ fields: [roleField('tags', tags.join('\n'))] })] });

    await tap('More tags');

    expect(countOn('Tag: Box 34')).toBe('1');
  });
});

it('counts what is shown in the header', async () => {
  await openFamily();

  await tap('PIN');

  expect(screen.getByText('2 of 4 entries')).toBeVisible();
});

it('leads back to all entries when the last favourite goes', async () => {
  await openApp({ entries: [{ ...FAMILY[0], favorite: true }] });
  await tap('Favourites');
  await hold(/Garage/);
  await tap('Remove from favourites');

  await tap('Show all entries');

  expect(listedTitles()).toEqual(['Garage']);
});

describe('sorting', () => {
  async function sort(order) {
    await tap('Sort');
    await tap(order, 'radio');
  }

  it.each([
    ['By title', ['Bike', 'Everyday', 'Garage', 'Tom’s passport']],
    ['By expiry date', ['Tom’s passport', 'Everyday', 'Garage', 'Bike']],
  ])('offers "%s"', async (order, titles) => {
    await openFamily();

    await sort(order);

    expect(listedTitles()).toEqual(titles);
  });

  it('is remembered after a restart', async () => {
    const phone = await openFamily();
    await sort('By title');

    await launchAndUnlock(phone);

    expect(listedTitles()[0]).toBe('Bike');
  });
});

describe('renaming a tag', () => {
  async function typeNewName(tag, name) {
    await openFamily();
    await tap(`Tag: ${tag}`);
    await tap(`Rename “${tag}”`);
    await type('Name', name);
  }

  it('goes on showing its entries, under the new name', async () => {
    await typeNewName('Tom', 'Thomas');

    await tap('Rename');

    expect(screen.getByRole('button', { name: 'Tag: Thomas' })).toBeSelected();
    expect(listedTitles()).toEqual(['Garage', 'Tom’s passport', 'Everyday']);
  });

  it("says beforehand that another tag's name merges the two", async () => {
    await typeNewName('Tom', 'house');

    expect(screen.getByText(/“House” is already a tag/)).toBeVisible();
  });

  it('merges it into another tag', async () => {
    await typeNewName('Tom', 'house');

    await tap('Merge');

    expect(['Tag: House', 'Tag: Tom'].map(countOn)).toEqual(['3', undefined]);
  });

  it('refuses an empty name', async () => {
    await typeNewName('Tom', ' ');

    await tap('Rename');

    expect(screen.getByText('Give the tag a name.')).toBeVisible();
  });
});
