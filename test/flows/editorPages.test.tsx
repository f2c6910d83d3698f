import { fireEvent, screen } from '@testing-library/react-native';

import { openEntry, stayAway } from '../app';
import { makeEntry, makeField, roleField } from '../entries';
import { tap, type } from '../user';

const TOO_LONG = 'a'.repeat(10_001);
const REFUSAL = 'A value can have at most 10,000 characters.';

async function edit(entry) {
  const phone = await openEntry(entry);
  await tap('Edit');
  return phone;
}

it('gives an input to the last of many fields', async () => {
  const fields = Array.from({ length: 30 }, (_, index) =>
    makeField({ label: `Code ${index + 1}` }),
  );

  await edit(makeEntry({ fields }));

  expect(await screen.findByLabelText('Code 30')).toHaveDisplayValue('value');
});

it('closes the calendar of a hidden date when the user leaves the app', async () => {
  const date = makeField({ label: 'Date', kind: 'date', value: '2031-08-02' });
  const phone = await edit(makeEntry({ fields: [date] }));
  await tap('Pick Date');
  expect(screen.getByText('August 2, 2031')).toBeOnTheScreen();

  await stayAway(phone);

  expect(screen.getByRole('button', { name: 'Show Date' })).toBeVisible();
  expect(screen.queryByText('August 2, 2031')).toBeNull();
});

describe('a note with a faulty field among its details', () => {
  const note = roleField('note', 'Milk', { hidden: false });
  const entry = makeEntry({ category: 'note', fields: [note, makeField({ value: TOO_LONG })] });

  it('turns to the details at every refusal', async () => {
    await edit(entry);
    await tap('Save');
    // The header's button. The row that changes the category has the same name.
    fireEvent.press(screen.getAllByRole('button', { name: 'Note' })[0]);

    await tap('Save');

    expect(screen.getByText(REFUSAL)).toBeVisible();
  });

  it('stays on its page while a faulty note is being shortened', async () => {
    await edit(entry);
    await type('Note', TOO_LONG);
    await tap('Save');

    await type('Note', 'Bread');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bread');
  });
});
