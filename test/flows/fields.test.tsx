import { screen } from '@testing-library/react-native';

import { openEntry } from '../app';
import { makeEntry, makeField } from '../entries';
import { tap, type } from '../user';

const entry = makeEntry({
  fields: [makeField({ label: 'First' }), makeField({ label: 'Second' })],
});

async function openEditor() {
  await openEntry(entry);
  await tap('Edit');
}

async function savedLabels() {
  await tap('Save');
  return screen.getAllByText(/^(First|Second|Third)$/).map((label) => label.props.children);
}

it('adds a custom field', async () => {
  await openEditor();

  await tap('Add field');
  await type('Label', 'Third');
  await tap('Add');
  await type('Third', '3');

  expect(await savedLabels()).toEqual(['First', 'Second', 'Third']);
});

it('needs a label for a custom field', async () => {
  await openEditor();
  await tap('Add field');

  await tap('Add');

  expect(screen.getByRole('alert')).toHaveTextContent('Give the field a label.');
});

it('moves a field', async () => {
  await openEditor();

  await tap('Options for Second');
  await tap('Move up');

  expect(await savedLabels()).toEqual(['Second', 'First']);
});

it('removes a filled field once that is confirmed', async () => {
  await openEditor();

  await tap('Options for First');
  await tap('Remove field');
  await tap('Remove field');

  expect(await savedLabels()).toEqual(['Second']);
});

it('keeps a filled field when its removal is cancelled', async () => {
  await openEditor();
  await tap('Options for First');
  await tap('Remove field');

  await tap('Cancel');

  expect(await savedLabels()).toEqual(['First', 'Second']);
});

it('removes an empty field without asking', async () => {
  await openEditor();
  await type('First', '');

  await tap('Options for First');
  await tap('Remove field');

  expect(screen.queryByLabelText('First', { includeHiddenElements: true })).toBeNull();
});

it('stops hiding a field', async () => {
  await openEditor();
  await tap('Options for First');
  await tap('Change label or kind');

  await tap('Hidden', 'switch');
  await tap('Done');
  await tap('Save');

  expect(screen.getByText('value')).toBeVisible();
});

it('renders no other input while one is typed in', async () => {
  await openEditor();
  const otherProps = () => ['Title', 'Second'].map((label) => screen.getByLabelText(label).props);
  const [title, second] = otherProps();

  await type('First', 'typing');

  expect(otherProps()[0]).toBe(title);
  expect(otherProps()[1]).toBe(second);
});
