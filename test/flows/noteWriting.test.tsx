import { fireEvent, screen } from '@testing-library/react-native';

import { LOCKS_AT_ONCE, openApp, openEditor, openEntry, stayAway, unlock } from '../app';
import { makeEntry, makeField, roleField } from '../entries';
import { tap, tapInTurn, type } from '../user';

const note = roleField('note', 'Milk');
const away = makeEntry({ title: 'If I am away', category: 'note', fields: [note] });
const safe = makeEntry({
  title: 'Safe',
  category: 'pin',
  fields: [roleField('pin', '4821'), note],
});

const input = () => screen.getAllByLabelText('Note').find(({ props }) => props.multiline);

async function edit(entry = away) {
  const phone = await openEntry(entry, LOCKS_AT_ONCE);
  await tap('Show Note');
  await tap('Edit');
  return phone;
}

function putCaretAt(position: number) {
  const selection = { start: position, end: position };
  fireEvent(input(), 'selectionChange', { nativeEvent: { selection } });
}

it('shows a new note as it was written, once it is saved', async () => {
  await openApp({ entries: [away] });
  const noteFilter = screen.getByLabelText('Note');
  fireEvent.press(noteFilter);
  await tap('Add entry');

  await type('Title', 'Letter');
  await type('Note', '# Dear Anna');
  await tap('Save');

  expect(screen.getByRole('heading', { name: 'Dear Anna' })).toBeVisible();
});

it('keeps a revealed note revealed, into the editor and out again', async () => {
  await edit();
  expect(input()).toHaveDisplayValue('Milk');

  await type('Note', 'Post');
  await tap('Save');

  expect(screen.getByText('Post')).toBeVisible();
});

it('does not render a hidden note in the editor until it is revealed', async () => {
  await openEditor(away);
  expect(screen.queryByDisplayValue('Milk')).toBeNull();

  await tap('Show Note');

  expect(input()).toHaveDisplayValue('Milk');
});

it('makes a checkbox of the line that the caret is in', async () => {
  await edit();
  await type('Note', 'Car\nMilk');
  putCaretAt(1);

  await tap('Checklist');
  await tap('Save');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Car');
});

describe('Return in a list', () => {
  /** A phone reports the new text first, and then the caret within that text. */
  async function pressReturnAfter(text: string) {
    await type('Note', `${text}\n`);
    putCaretAt(text.length + 1);
  }

  beforeEach(async () => {
    await edit();
    await tap('Bulleted list');
    await pressReturnAfter('- Milk');
  });

  it('starts the next item, with the caret behind its marker', () => {
    expect(input()).toHaveProp('value', '- Milk\n- ');
    expect(input()).toHaveProp('selection', { start: 9, end: 9 });
  });

  it('ends the list the second time', async () => {
    await pressReturnAfter('- Milk\n- ');

    expect(input()).toHaveProp('value', '- Milk\n');
  });

  it('leaves the caret to the input from the next keystroke', async () => {
    await type('Note', '- Milk\n- C');

    expect(input().props.selection).toBeUndefined();
  });
});

it('lets a note be shown without revealing, from its details', async () => {
  await edit();

  await tap('Details');
  await tap('Keep the note hidden', 'switch');
  await tap('Save');
  await tap('Back');
  await tap(away.title);

  expect(screen.getByText('Milk')).toBeVisible();
});

it('turns to the details when a field there stands in the way of saving', async () => {
  const tooLong = makeField({ value: 'a'.repeat(10_001) });
  await edit(makeEntry({ category: 'note', fields: [note, tooLong] }));

  await tap('Save');

  expect(screen.getByText('A value can have at most 10,000 characters.')).toBeVisible();
});

describe('the limit', () => {
  it('is counted only once it is near, an emoji as one', async () => {
    await edit();
    expect(screen.queryByText(/of 10,000/)).toBeNull();

    await type('Note', '😀'.repeat(9_500));

    expect(screen.getByText('Characters: 9,500 of 10,000')).toBeVisible();
  });

  it('refuses to save, and cuts nothing', async () => {
    const pasted = 'a'.repeat(10_250);
    await edit();

    await type('Note', pasted);
    await tap('Save');

    expect(screen.getByText(/^A note can have at most 10,000 characters/)).toBeVisible();
    expect(input()).toHaveDisplayValue(pasted);
    expect(input().props.maxLength).toBeUndefined();
  });
});

describe.each([
  ['a Note entry', () => edit(), async () => {}],
  [
    'a note among other fields',
    async () => {
      const phone = await openEntry(safe, LOCKS_AT_ONCE);
      await tapInTurn('Note', 'Open Note on the whole screen', 'Show Note', 'Edit');
      return phone;
    },
    () => tap('Done'),
  ],
])('on the whole screen, the text of %s', (_, startWriting, stopWriting) => {
  async function write() {
    const phone = await startWriting();
    await type('Note', 'Post');
    return phone;
  }

  it('is saved', async () => {
    await write();
    await stopWriting();

    await tap('Save');

    expect(screen.getByText('Post')).toBeVisible();
  });

  it('is not discarded without a question', async () => {
    await write();
    await stopWriting();

    await tap('Back');
    await tap('Keep editing');

    expect(input()).toHaveDisplayValue('Post');
  });

  it('is kept when saving fails', async () => {
    const phone = await write();
    await stopWriting();
    phone.faults.fillDisk();

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(input()).toHaveDisplayValue('Post');
  });

  it('comes back after a lock, hidden', async () => {
    await stayAway(await write());
    await unlock();
    expect(screen.queryByDisplayValue('Post')).toBeNull();

    await tap('Show Note');

    expect(input()).toHaveDisplayValue('Post');
  });
});
