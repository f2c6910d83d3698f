import { makeEntry, makeField, pinEntry, roleField } from '../../test/entries';
import { findingsIn, titlesIn } from '../../test/findings';

const VISA = '4929 7361 5082 9471';
const MASTERCARD = '5355 2208 6417 3906';

const holding = (...fields) => makeEntry({ fields });

function card(title, number, pin) {
  const fields = [roleField('cardNumber', number), roleField('pin', pin)];
  return makeEntry({ title, category: 'card', fields });
}

async function reasonsFor(...entries) {
  return (await findingsIn(entries, 'pins')).map(({ reason }) => reason);
}

it.each([
  ['a template’s PIN', roleField('pin', '0000')],
  ['a SIM’s second PIN', roleField('pin2', '1111')],
  ['a door code of digits', roleField('doorCode', '25 80')],
  ['a door code of Arabic-Indic digits', roleField('doorCode', '١٩٨٥')],
  ['a hand-made PIN field', makeField({ kind: 'pin', label: 'Locker', value: '1234' })],
  ['a PIN that was imported as text', roleField('pin', '12 34', { kind: 'text' })],
  [
    'an imported field that is called a PIN',
    makeField({ label: 'Bank: Telephone PIN', value: '1234' }),
  ],
  ['a secret that was renamed to PIN', roleField('secret', '1234', { label: 'PIN' })],
])('checks %s', async (_name, field) => {
  expect(await reasonsFor(holding(field))).toEqual(['guessable']);
});

it.each([
  ['a security code', roleField('securityCode', '123')],
  ['a PUK', roleField('puk', '12345678')],
  ['a second PUK', roleField('puk2', '12345678')],
  ['a door code with letters among its digits', roleField('doorCode', '12A34B')],
  ['a good door code that ends in #', roleField('doorCode', '4821#')],
  ['a number that is no PIN', makeField({ kind: 'number', label: 'Built in', value: '1985' })],
  ['a password that is called a PIN', makeField({ kind: 'password', label: 'PIN', value: '1234' })],
])('passes over %s', async (_name, field) => {
  expect(await reasonsFor(holding(field))).toEqual([]);
});

it.each(['1234#', '#1234', '*0000#', 'C1234', '1234A'])(
  'checks the digits of the door code %s',
  async (code) => {
    expect(await reasonsFor(holding(roleField('doorCode', code)))).toEqual(['guessable']);
  },
);

it.each(['CVV', 'cvc2', 'SIM PUK', 'Card security code'])(
  'passes over a hand-made PIN field called %j',
  async (label) => {
    expect(await reasonsFor(holding(makeField({ kind: 'pin', label, value: '1234' })))).toEqual([]);
  },
);

describe('a date of birth in the vault', () => {
  const born = (date) => holding(roleField('birthDate', date));

  it.each([
    '1947',
    '2708',
    '0827',
    '0847',
    '4708',
    '270847',
    '082747',
    '470827',
    '081947',
    '27081947',
    '08271947',
    '19470827',
  ])('gives away %s', async (pin) => {
    expect(await reasonsFor(born('1947-08-27'), pinEntry('Phone', pin))).toEqual(['birthDate']);
  });

  it.each(['7384', '3784', '731984'])('gives away %s, which drops its zeros', async (pin) => {
    expect(await reasonsFor(born('1984-03-07'), pinEntry('Phone', pin))).toEqual(['birthDate']);
  });

  it.each(['1984-03-07', '07/03/1984', '03/07/84'])(
    'is read from %s in an imported field',
    async (value) => {
      const imported = holding(makeField({ label: 'Birth date', value }));

      expect(await reasonsFor(imported, pinEntry('Phone', '0703'))).toEqual(['birthDate']);
    },
  );

  it('does not count against another day and month', async () => {
    expect(await reasonsFor(born('1947-08-27'), pinEntry('Phone', '2608'))).toEqual([]);
  });

  it('is not confused with a date of issue', async () => {
    const issued = holding(roleField('issuedOn', '2021-08-27'));

    expect(await reasonsFor(issued, pinEntry('Phone', '2708'))).toEqual([]);
  });
});

describe('a card’s PIN', () => {
  it.each(['4929', '7361', '9471'])('must not be %s, from its own number', async (pin) => {
    expect(await reasonsFor(card('Visa', VISA, pin))).toEqual(['cardNumber']);
  });

  it('may be part of another card’s number', async () => {
    expect(await reasonsFor(card('Visa', VISA, '3906'), card('Joint', MASTERCARD, ''))).toEqual([]);
  });

  it('is found when it is also used elsewhere, however it is spaced', async () => {
    const findings = await findingsIn([card('Visa', VISA, '4821'), pinEntry('Garage', '48 21')]);

    expect(findings).toMatchObject([
      { subject: { title: 'Visa' }, reason: 'usedElsewhere', otherTitle: 'Garage' },
    ]);
  });

  it('is found on both of two cards that share it', async () => {
    const cards = [card('Visa', VISA, '4821'), card('Joint', MASTERCARD, '4821')];

    expect(titlesIn(await findingsIn(cards))).toEqual(['Visa', 'Joint']);
  });

  it('is found on two cards whose numbers are not stored', async () => {
    expect(await findingsIn([card('Visa', '', '4821'), card('Joint', '', '4821')])).toHaveLength(2);
  });

  it('is not used elsewhere when the same card is stored twice', async () => {
    expect(await reasonsFor(card('Visa', VISA, '4821'), card('Old Visa', VISA, '4821'))).toEqual(
      [],
    );
  });
});

it('lets two locks share a PIN', async () => {
  expect(await reasonsFor(pinEntry('Bike', '4821'), pinEntry('Shed', '4821'))).toEqual([]);
});
