import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { chooseInMenu } from './entrySteps';
import { openApp, openEntry } from '../app';
import { makeEntry, makeField, roleField } from '../entries';
import { tap, type } from '../user';

const passport = makeEntry({
  title: 'Tom’s passport',
  category: 'idDocument',
  template: 'passport',
  fields: [
    roleField('surname', 'Reed', { label: 'Surname' }),
    makeField({ label: 'Visa', value: 'B2', order: 1 }),
  ],
});

async function start(template) {
  await openApp();
  await tap('Add entry');
  await tap(template);
}

const input = (label) => screen.getByLabelText(label);
const focusedLabel = () => TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

it('starts in the category of the filter, without asking', async () => {
  await openApp({ entries: [passport] });
  await tap('Wi-Fi');

  await tap('Add entry');

  expect(input('Network name')).toBeVisible();
});

describe('the title', () => {
  it('is suggested from the name', async () => {
    await start('Passport');
    await type('Surname', 'Reed');
    await type('Given names', 'Tom');

    await tap('Save');

    expect(screen.getByRole('heading', { name: 'Passport, Tom Reed' })).toBeVisible();
  });

  it('is never suggested from a hidden value', async () => {
    await start('Passport');
    await type('Surname', 'Reed');
    await tap('Options for Surname');
    await tap('Rename or change type');
    await tap('Hidden', 'switch');

    await tap('Done');

    expect(input('Title')).toHaveProp('placeholder', 'Passport');
  });

  it('is asked for when nothing was typed', async () => {
    await start('Passport');

    await tap('Save');

    expect(screen.getByText('Give the entry a title.')).toBeVisible();
  });
});

describe('the focus', () => {
  it('starts in the first input', async () => {
    await start('SIM card');

    expect(focusedLabel()).toBe('Title');
  });

  it('moves on with Next', async () => {
    await start('SIM card');

    fireEvent(input('PIN'), 'submitEditing');

    expect(focusedLabel()).toBe('PUK');
  });

  it.each(['Carrier', 'Note'])('goes to a field that was just added: %s', async (label) => {
    await start('SIM card');

    await tap(`Add field: ${label}`);

    expect(focusedLabel()).toBe(label);
  });
});

it('gives a number pad a Next key', async () => {
  await start('SIM card');

  expect(input('PIN').props).toMatchObject({
    keyboardType: 'number-pad',
    returnKeyType: 'next',
    inputAccessoryViewButtonLabel: 'Next',
  });
});

it('gives capitals to a name, and none to a secret', async () => {
  await start('Software licence');

  const capitals = ['Licensed to', 'Licence key'].map((label) => input(label).props.autoCapitalize);

  expect(capitals).toEqual(['words', 'none']);
});

it('marks a network as hidden with the one tap that adds that field', async () => {
  await start('Wi-Fi');

  await tap('Add field: Hidden network');

  expect(screen.getByRole('button', { name: 'Yes' })).toBeSelected();
});

it('adds a question together with its answer', async () => {
  await start('Security questions');

  await tap('Another question');

  expect(screen.getAllByLabelText(/^(Question|Answer)$/)).toHaveLength(6);
});

describe('a duplicate', () => {
  async function saveDuplicateOf(entry) {
    await openEntry(entry);
    await chooseInMenu('Duplicate');
    await tap('Save');
  }

  it('stands beside the original, with its values', async () => {
    await saveDuplicateOf(passport);

    await tap('Back');
    await tap('Back');

    expect(screen.getAllByText('Passport · Reed')).toHaveLength(2);
  });

  it('gets its own name in a suggested title', async () => {
    await openEntry({ ...passport, title: 'Passport, Reed' });
    await chooseInMenu('Duplicate');
    await type('Surname', 'Stone');

    await tap('Save');

    expect(screen.getByRole('heading', { name: 'Passport, Stone' })).toBeVisible();
  });

  it('does not offer a spent recovery code again', async () => {
    const codes = roleField('recoveryCodes', '1111-2222\n3333-4444', { usedCodes: ['1111-2222'] });

    await saveDuplicateOf(makeEntry({ category: 'recoveryCodes', fields: [codes] }));

    expect(screen.getByText(/1 of 2/)).toBeVisible();
  });
});

it('adds another with the same fields and none of their values', async () => {
  await openEntry(passport);

  await chooseInMenu('Add another like this');

  expect(['Title', 'Surname', 'Visa'].map((label) => input(label).props.value)).toEqual([
    '',
    '',
    '',
  ]);
});
