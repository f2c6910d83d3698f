import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { ADD_BUTTON_SIZE } from '../../src/components/ui/inputs/AddButton';
import { openApp } from '../app';
import { makeEntry, manyEntries, pinEntry } from '../entries';
import { hold, tap, type } from '../user';

const usualWindow = Dimensions.get('window');

/** How far above the bottom edge an element floats. */
function liftOf(element) {
  return StyleSheet.flatten(element.props.style)?.bottom ?? liftOf(element.parent);
}

afterEach(() => act(() => Dimensions.set({ window: usualWindow })));

it('keeps a snackbar above the add button', async () => {
  await openApp({ entries: [pinEntry('Bike lock', '0742')] });
  await hold(/Bike lock/);

  await tap('Copy PIN');

  const addButton = screen.getByRole('button', { name: 'Add entry' });
  expect(liftOf(screen.getByText(/^Copied/))).toBeGreaterThan(liftOf(addButton) + ADD_BUTTON_SIZE);
});

it('counts the free plan’s entries in the header of a small phone', async () => {
  await openApp({ entries: manyEntries(2) });

  act(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } }));

  expect(screen.getByText('Free plan · 2 / 5')).toBeVisible();
  expect(screen.queryByText('Upgrade')).toBeNull();
});

it('offers no search in an empty vault', async () => {
  await openApp();

  expect(screen.queryByLabelText('Search entries')).toBeNull();
});

it('leaves the counts off the chips during a search', async () => {
  await openApp({ entries: manyEntries(2) });

  await type('Search entries', 'nothing like it');

  expect(screen.getByText('All')).toBeVisible();
  expect(screen.queryByText('2')).toBeNull();
});

it('leaves the notices out while entries are selected', async () => {
  await openApp({ entries: manyEntries(2) });

  await tap('Select entries');

  expect(screen.queryByText('Free plan')).toBeNull();
});

it('does not repeat under a title the template that it starts with', async () => {
  const title = 'Passport, Tom Reed';
  await openApp({ entries: [makeEntry({ title, category: 'idDocument', template: 'passport' })] });

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.queryByText('Passport')).toBeNull();
});

it('names the category under a title that only starts with its letters', async () => {
  await openApp({ entries: [makeEntry({ title: 'Cardiff account', category: 'card' })] });

  expect(screen.getByRole('button', { name: /Cardiff account/ })).toHaveTextContent(/Card$/);
});
