import { screen } from '@testing-library/react-native';

import { openApp, openEntry } from '../app';
import { makeEntry, pinEntry, roleField } from '../entries';
import { tap, type } from '../user';

const garage = makeEntry({ title: 'Garage', fields: [roleField('tags', 'House\nTom')] });

async function edit(title) {
  await openApp({ entries: [garage, pinEntry('Bike', '0742')] });
  await tap(new RegExp(title));
  await tap('Edit');
}

async function savedTags() {
  await tap('Save');
  return screen.queryAllByText(/^(house|tom|anna)$/i).map((tag) => tag.props.children);
}

it('offers the tags that are in use', async () => {
  await edit('Bike');

  await tap('House');

  expect(await savedTags()).toEqual(['House']);
});

it('removes a tag', async () => {
  await edit('Garage');

  await tap('House');

  expect(await savedTags()).toEqual(['Tom']);
});

it('takes several typed tags, in the spelling that is in use', async () => {
  await edit('Bike');

  await type('New tag', 'house, Anna ,');
  await tap('Add tag');

  expect(await savedTags()).toEqual(['House', 'Anna']);
});

it('saves a tag that was typed but not added', async () => {
  await edit('Bike');

  await type('New tag', 'Anna');

  expect(await savedTags()).toEqual(['Anna']);
});

it('finds an entry by its tag', async () => {
  await openApp({ entries: [garage] });

  await type('Search entries', 'tom');

  expect(screen.getByRole('button', { name: /Garage/ })).toBeVisible();
});

it('keeps tags masked that another client has hidden', async () => {
  await openEntry(makeEntry({ fields: [roleField('tags', 'House', { hidden: true })] }));

  expect(screen.queryByText('House')).toBeNull();
});
