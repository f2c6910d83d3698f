import fc from 'fast-check';

import { makeEntry, makeField, roleField } from '../../../test/entries';
import { makeContent } from '../../../test/files';
import { nodeCrypto } from '../../../test/phone/crypto';
import { propertyRuns } from '../../../test/propertyRuns';
import { search } from '../../../test/searching';
import { fileField } from '../editing/draftFiles';
import { newFileRef } from '../files/storedFiles';

const finds = async (query, overrides, scope) =>
  (await search([makeEntry(overrides)], query, scope)).length === 1;
const withField = (field) => ({ fields: [makeField(field)] });
const showing = (...values) => ({
  fields: values.map((value) => makeField({ label: '', value, hidden: false })),
});
const titlesFound = async (query, entries) =>
  (await search(entries.map(makeEntry), query)).map(({ title }) => title);

const visa = { category: 'card', fields: [roleField('cardNumber', '4000 0566 5566 5556')] };

it.each([
  ['lodz', 'Łódź'],
  ['καρτα', 'Κάρτα'],
  ['ΚΩΔΙΚΟΣ', 'Κωδικός'],
  ['strasse', 'Hauptstraße'],
  ['card bank', 'Bank card'],
  ["mum's", 'Mum’s safe'],
  ['mums', 'Mum’s safe'],
  ['wifi', 'Home Wi-Fi'],
  ['wi-fi', 'Home WiFi'],
  ['  київ ', 'КИЇВ'],
  ['بطاقة', 'بِطَاقَة'],
  ['بطاقه', 'بطاقة'],
  ['احمد', 'أحمد'],
  ['اقامة', 'إقامة'],
  ['كليد', 'کلید'],
  ['\u200fبنك', 'بنك'],
  ['٤٢', 'Locker 42'],
  ['ｶｰﾄﾞ', 'カード'],
  ['まいなんばー', 'マイナンバー'],
  ['ﾏｲﾅﾝﾊﾞｰ', 'まいなんばー'],
  ['山田太郎', '山田\u3000太郎'],
  ['(old)', 'Visa (old)'],
  ['tom & anna', 'Tom and Anna'],
])('"%s" finds the value "%s"', async (query, value) => {
  expect(await finds(query, showing(value))).toBe(true);
});

it.each([
  ['+442079460100', '+44 20 7946 0100'],
  ['2079460100', '+44 (20) 7946-0100'],
  ['7946 0100', '02079460100'],
  ['123456', '12-34-56'],
  ['gb82west1234', 'GB82 WEST 1234 5698'],
])('"%s" finds the number "%s"', async (query, value) => {
  expect(await finds(query, showing(value))).toBe(true);
});

it.each([
  ['14/03/2027', '2027-03-14'],
  ['3/14/2027', '2027-03-14'],
  ['14/03/27', '2027-03-14'],
  ['23.04.1985', '1985-04-23'],
  ['23.4.1985', '1985-04-23'],
  ['1985-04-23', '1985-04-23'],
  ['1985-04-23', '23 April 1985'],
  ['08/2029', '2029-08'],
  ['2029/08', '2029-08'],
  ['2029-08', '2029-08'],
])('"%s" finds the date %s', async (query, value) => {
  expect(await finds(query, withField({ kind: 'date', value, hidden: false }))).toBe(true);
});

it('needs every word', async () => {
  expect(await finds('bank pin', { title: 'Bank card' })).toBe(false);
});

it('takes one word from the title and another from a value', async () => {
  expect(await finds('savings harbour', { title: 'Savings', ...showing('Harbour') })).toBe(true);
});

it.each([
  ['1234', '12-', '-34'],
  ['1234', '12 ', ' 34'],
  ['annareed', 'Anna.', 'Reed'],
])('does not find "%s" across the values "%s" and "%s"', async (query, first, second) => {
  expect(await finds(query, showing(first, second))).toBe(false);
});

it('passes over the label of an empty field', async () => {
  expect(await finds('puk', withField({ label: 'PUK', value: '' }))).toBe(false);
});

describe('a query without letters or digits', () => {
  const entries = [{ title: 'Flat #2' }, { title: 'Home 🏠' }, { title: 'Mum \u2764' }];

  it.each([
    ['#', 'Flat #2'],
    ['🏠', 'Home 🏠'],
    ['\u2764\ufe0f', 'Mum \u2764'],
  ])('finds "%s" only where it is written', async (query, title) => {
    expect(await titlesFound(query, entries)).toEqual([title]);
  });

  it('is never taken for a pattern', async () => {
    expect(await titlesFound('^.+|$^', entries)).toEqual([]);
  });

  it('finds everything when nothing in it can be seen', async () => {
    expect(await titlesFound(' \u200f ', entries)).toHaveLength(3);
  });
});

describe('what a row or an entry shows', () => {
  const passport = { category: 'idDocument', template: 'passport' };
  const expiring = (date) => ({ fields: [roleField('expiry', date)] });

  it.each([
    ['visa', visa],
    ['passport', passport],
    ['id document', passport],
    ['4 March 2029', { ...passport, ...expiring('2029-03-04') }],
    ['08/29', { category: 'card', ...expiring('2029-08') }],
    ['august 2029', { category: 'card', ...expiring('2029-08') }],
    ['expired', { category: 'card', ...expiring('2026-12') }],
    ['next spring', expiring('Next spring')],
    ['2 left', { fields: [roleField('recoveryCodes', 'a1b2-c3d4\ne5f6-g7h8')] }],
    ['none', { category: 'wifi', fields: [roleField('wifiSecurity', 'unsecured')] }],
    ['travel', { fields: [roleField('tags', 'House\nTravel')] }],
  ])('is found by "%s"', async (query, entry) => {
    expect(await finds(query, entry)).toBe(true);
  });

  it('is not "expired" while the card is good', async () => {
    expect(await finds('expired', { category: 'card', ...expiring('2027-01') })).toBe(false);
  });
});

describe('a hidden value', () => {
  it('is found by its label', async () => {
    expect(await finds('puk', withField({ label: 'PUK', hidden: true }))).toBe(true);
  });

  it('makes no difference to what is found', async () => {
    const secrets = fc.string({ minLength: 1 });
    const roles = fc.constantFrom('note', 'pin', 'fullName', 'tags', 'birthDate', 'wifiSecurity');

    await fc.assert(
      fc.asyncProperty(secrets, secrets, roles, async (secret, other, role) => {
        const holding = (value) => ({ fields: [roleField(role, value, { hidden: true })] });

        expect(await finds(secret, holding(secret))).toBe(await finds(secret, holding(other)));
      }),
      propertyRuns(100),
    );
  });

  it('is not found through the badge of its expiry date', async () => {
    const fields = [roleField('expiry', '2026-12', { hidden: true })];

    expect(await finds('12/26', { category: 'card', fields })).toBe(false);
  });

  it('is not found by the last four digits that its row does not show', async () => {
    expect(await finds('5556', visa)).toBe(false);
  });

  it('is found by the last four digits that its row shows', async () => {
    expect(await finds('5556', visa, { showsLastFour: true })).toBe(true);
  });

  it('is not found by a fifth digit', async () => {
    expect(await finds('65556', visa, { showsLastFour: true })).toBe(false);
  });

  it('is found when the user asks for that', async () => {
    expect(await finds('05665566', visa, { includesHidden: true })).toBe(true);
  });
});

describe('the order', () => {
  it('puts titles first, and otherwise stays as it was', async () => {
    const entries = [
      { title: 'Savings', ...showing('Harbour Bank') },
      { title: 'Old harbour gate' },
      { title: 'Boat', ...showing('Harbour') },
      { title: 'Harbour' },
    ];

    expect(await titlesFound('harbour', entries)).toEqual([
      'Old harbour gate',
      'Harbour',
      'Savings',
      'Boat',
    ]);
  });

  it('puts a slip after what matches exactly', async () => {
    const entries = [{ title: 'Lisa' }, { title: 'Everyday', ...visa }];

    expect(await titlesFound('visa', entries)).toEqual(['Everyday', 'Lisa']);
  });
});

describe('a slip of the finger', () => {
  it.each([
    ['passpirt', 'Passport'],
    ['oassport', 'Passport'],
    ['pasport', 'Passport'],
    ['passsport', 'Passport'],
    ['paspsort', 'Passport'],
    ['apssport', 'Passport'],
    ['paspo', 'Passport'],
    ['tom pasport', 'Tom’s passport'],
    ['bnak', 'Harbour Bank'],
    ['bnk', 'Harbour Bank'],
    ['wfi', 'Home Wi-Fi'],
    ['homewifi', 'Home Wi-Fi'],
    ['americanexpress', 'American Express'],
    ['wifi', 'Office Wi Fi'],
    ['passp0rt', 'Passport'],
    ['بطاكة', 'البطاقة'],
    ['asurance', 'L’assurance'],
    ['паспрот', 'Паспорт'],
    ['まいなんまー', '父のマイナンバー'],
  ])('in "%s" still finds the title "%s"', async (query, title) => {
    expect(await finds(query, { title })).toBe(true);
  });

  it.each([
    ['a short word', 'pin', 'Bin'],
    ['a number', '48213', 'Locker 48214'],
    ['the number after a word', 'safe2', 'Safe 3'],
    ['two words of which the title has one', 'homewifi', 'Home alarm'],
    ['four letters against a longer word', 'card', 'Hardware'],
    ['the middle of a word', 'spirt', 'Passport'],
    ['a word with two slips', 'paspirt', 'Passport'],
  ])('is not forgiven in %s', async (_, query, title) => {
    expect(await finds(query, { title })).toBe(false);
  });

  it('is not forgiven outside the title', async () => {
    expect(await finds('harbuor', showing('Harbour'))).toBe(false);
  });

  it('is not assumed when a title matches as typed', async () => {
    expect(await titlesFound('bank', [{ title: 'Band' }, { title: 'Bank' }])).toEqual(['Bank']);
  });
});

it('finds an entry by the name of its file', async () => {
  const file = newFileRef(nodeCrypto, makeContent('scan.pdf', 1));

  expect(await finds('boarding', withField(fileField('a', 'Boarding pass', file)))).toBe(true);
});
