import { screen } from '@testing-library/react-native';

import { chooseInMenu } from './entrySteps';
import { CARD_FACES } from '../../src/constants/colors';
import { openEditor, openEntry, stayAway } from '../app';
import { makeEntry, pinEntry, roleField } from '../entries';
import { tap } from '../user';

const card = makeEntry({
  title: 'Debit',
  category: 'card',
  fields: [
    roleField('cardNumber', '4242424242424242'),
    roleField('cardholder', 'Anna Reed'),
    roleField('expiry', '2019-08'),
    roleField('pin', '4821'),
    roleField('bank', 'Harbour Bank'),
  ],
});
const passport = makeEntry({
  title: 'Papers',
  category: 'idDocument',
  template: 'passport',
  fields: [
    roleField('surname', 'Reed'),
    roleField('givenNames', 'Tom'),
    roleField('nationality', 'British'),
    roleField('expiry', '2079-03-04'),
  ],
});

const drawn = (text) => screen.queryAllByText(text, { includeHiddenElements: true });
const fills = () =>
  JSON.stringify(screen.toJSON(), ['children', 'props', 'style', 'backgroundColor']);

function allHidden(entry) {
  return { ...entry, fields: entry.fields.map((field) => ({ ...field, hidden: true })) };
}

async function pickColor(name) {
  await tap('Edit');
  await tap(name, 'radio');
  await tap('Save');
}

describe('a card', () => {
  it('names its category', async () => {
    await openEntry(card);

    expect(screen.getByText('Card')).toBeVisible();
  });

  it('has its PIN first', async () => {
    await openEntry(card);

    expect(screen.getAllByRole('button', { name: /^Copy/ })[0]).toHaveAccessibleName('Copy PIN');
  });

  it('draws no hidden value', async () => {
    await openEntry(allHidden(card));

    expect(drawn(/4242|Reed|08\/19|4821|Harbour/)).toHaveLength(0);
  });

  it('has a revealed number on its face as well as in its field', async () => {
    await openEntry(card);

    await tap('Show Card number');

    expect(drawn('4242 4242 4242 4242')).toHaveLength(2);
  });

  it('masks its face again after a visit to another app', async () => {
    const phone = await openEntry(card);
    await tap('Show Card number');

    await stayAway(phone, 5);

    expect(drawn(/4242/)).toHaveLength(0);
  });
});

describe('a colour', () => {
  it('fills the face once it is picked', async () => {
    await openEntry(card);

    await pickColor('Red');

    expect(fills()).toContain(CARD_FACES.red);
  });

  it.each([['gold'], [['red']], [{ toString: 1 }]])('of %j shows as the default', async (color) => {
    await openEntry({ ...card, color });

    expect(fills()).toContain(CARD_FACES.blue);
  });

  it('is the checked one in the editor', async () => {
    await openEditor({ ...card, color: 'teal' });

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Teal');
  });

  it('is named among the changes to an earlier version', async () => {
    await openEntry(card);
    await pickColor('Red');

    await chooseInMenu('Earlier versions');
    await tap('Changed: Colour');

    expect(screen.getByText('Red')).toBeVisible();
  });

  it('is offered only for a card', async () => {
    await openEditor(pinEntry('Bike', '0742'));

    expect(screen.queryByText('Colour')).toBeNull();
  });
});

describe('a document', () => {
  it('is headed by its holder', async () => {
    await openEntry(passport);

    expect(screen.getByRole('heading', { name: 'Tom Reed' })).toBeVisible();
  });

  it.each([
    ['2079-03-04', 'Valid until March 4, 2079'],
    ['2079-03', 'Valid until March 2079'],
  ])('says how long it is valid, given %s', async (expiry, words) => {
    await openEntry({ ...passport, fields: [roleField('expiry', expiry)] });

    expect(screen.getByText(words)).toBeVisible();
  });

  it('draws no hidden value', async () => {
    await openEntry(allHidden(passport));

    expect(drawn(/Tom|Reed|British|2079/)).toHaveLength(0);
  });
});
