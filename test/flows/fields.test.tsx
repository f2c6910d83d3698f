import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openEditor } from '../app';
import { makeEntry, makeField } from '../entries';
import { tap, tapInTurn, type } from '../user';

const entry = makeEntry({
  fields: [makeField({ label: 'First' }), makeField({ label: 'Second' })],
});

async function savedLabels() {
  await tap('Save');
  return screen.getAllByText(/^(First|Second|Third)$/).map((label) => label.props.children);
}

it('adds a custom field', async () => {
  await openEditor(entry);

  await tap('Your own field');
  await type('Label', 'Third');
  await tap('Add');
  await type('Third', '3');

  expect(await savedLabels()).toEqual(['First', 'Second', 'Third']);
});

it('needs a label for a custom field', async () => {
  await openEditor(entry);
  await tap('Your own field');

  await tap('Add');

  expect(screen.getByRole('alert')).toHaveTextContent('Give the field a label.');
});

it('moves a field', async () => {
  await openEditor(entry);

  await tap('Options for Second');
  await tap('Move up');

  expect(await savedLabels()).toEqual(['Second', 'First']);
});

it('removes a filled field once that is confirmed', async () => {
  await openEditor(entry);

  await tap('Options for First');
  await tap('Remove field');
  await tap('Remove field');

  expect(await savedLabels()).toEqual(['Second']);
});

it('keeps a filled field when its removal is cancelled', async () => {
  await openEditor(entry);
  await tap('Options for First');
  await tap('Remove field');

  await tap('Cancel');

  expect(await savedLabels()).toEqual(['First', 'Second']);
});

it('removes an empty field without asking', async () => {
  await openEditor(entry);
  await type('First', '');

  await tap('Options for First');
  await tap('Remove field');

  expect(screen.queryByLabelText('First', { includeHiddenElements: true })).toBeNull();
});

it('stops hiding a field', async () => {
  await openEditor(entry);
  await tap('Options for First');
  await tap('Rename or change type');

  await tap('Hidden', 'switch');
  await tap('Done');
  await tap('Save');

  expect(screen.getByText('value')).toBeVisible();
});

it('keeps lines apart when their field becomes a one-line kind', async () => {
  const field = makeField({ label: 'Address', kind: 'multiline', hidden: false, value: '12\n34' });
  await openEditor(makeEntry({ fields: [field] }));

  await tapInTurn('Options for Address', 'Rename or change type', 'Text', 'Done');

  expect(screen.getByLabelText('Address').props).toMatchObject({
    multiline: true,
    value: '12\n34',
  });
});

it('renders no other input while one is typed in', async () => {
  await openEditor(entry);
  const otherProps = () => ['Title', 'Second'].map((label) => screen.getByLabelText(label).props);
  const [title, second] = otherProps();

  await type('First', 'typing');

  expect(otherProps()[0]).toBe(title);
  expect(otherProps()[1]).toBe(second);
});

describe('the keyboard of a hidden field', () => {
  const input = () => screen.getByLabelText('Secret');

  async function editHidden(kind) {
    const field = makeField({ label: 'Secret', kind, hidden: true, value: '2031' });
    await openEditor(makeEntry({ fields: [field] }));
  }

  async function changeKind(name) {
    await tap('Options for Secret');
    await tap('Rename or change type');
    await tap(name);
    await tap('Done');
  }

  it('has letters, and still masks, when a PIN becomes text', async () => {
    await editHidden('pin');

    await changeKind('Text');

    expect(input().props).toMatchObject({ keyboardType: 'default', secureTextEntry: true });
  });

  it('offers every script for revealed text', async () => {
    await editHidden('text');

    await tap('Show Secret');

    expect(input()).toHaveProp('keyboardType', 'default');
  });

  it('has its quotes and dashes stored as they came, straight or curled', async () => {
    const text = `it's--"так" it’s—“نعم”`;
    await editHidden('text');

    await type('Secret', text);
    await tap('Save');
    await tap('Show Secret');

    expect(screen.getByText(text)).toBeVisible();
  });

  if (Platform.OS === 'ios') {
    it('changes within the same input, which so keeps its focus', async () => {
      await editHidden('password');
      const masked = input();

      fireEvent(masked, 'focus');

      expect(masked).toHaveProp('keyboardType', 'ascii-capable');
    });
  }

  if (Platform.OS === 'android') {
    it('comes with a new input when a PIN becomes text, since the old one would unmask', async () => {
      await editHidden('pin');
      const pinInput = input();

      await changeKind('Text');

      expect(pinInput).not.toBeOnTheScreen();
    });

    it('comes with a new input when a date is hidden again', async () => {
      await editHidden('date');
      await tap('Show Secret');
      const revealed = input();

      await tap('Hide Secret');

      expect(revealed).not.toBeOnTheScreen();
    });

    it('stays open when a password is revealed for editing', async () => {
      await editHidden('password');

      fireEvent(input(), 'focus');

      expect(input().props).toMatchObject({ keyboardType: 'visible-password', autoFocus: true });
    });

    it('stays closed when a password is only shown', async () => {
      await editHidden('password');

      await tap('Show Secret');

      expect(input()).toHaveProp('autoFocus', false);
    });

    it('closes when a password is hidden, since the focus would reveal it again', async () => {
      await editHidden('password');
      fireEvent(input(), 'focus');

      await tap('Hide Secret');

      expect(input().props).toMatchObject({ secureTextEntry: true, autoFocus: false });
    });
  }
});
