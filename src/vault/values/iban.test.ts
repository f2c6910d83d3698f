import { textToCopy } from './fieldText';
import { groupIban, ibanDoubt, ibanOf } from './iban';
import { makeField, roleField } from '../../../test/entries';

const IBAN = 'GB29NWBK60161331926819';

it.each([
  'GB29 NWBK 6016 1331 9268 19',
  'gb29nwbk60161331926819',
  'IBAN: GB29\u00a0NWBK-601613-31926819\n',
])('copies %j without spaces', (typed) => {
  expect(textToCopy(roleField('accountNumber', typed))).toBe(IBAN);
});

it('groups in fours', () => {
  expect(groupIban(IBAN)).toBe('GB29 NWBK 6016 1331 9268 19');
});

describe.each(['0031 9268', '12-3456-7890123-00', 'ZZ12 3456 7890 1234'])(
  'the plain account number %j',
  (number) => {
    it('is copied as typed', () => {
      expect(textToCopy(roleField('accountNumber', number))).toBe(number);
    });

    it('raises no doubt', () => {
      expect(ibanDoubt(number)).toBeNull();
    });
  },
);

it('has no doubt about a valid IBAN', () => {
  expect(ibanDoubt(IBAN)).toBeNull();
});

it('notices two swapped digits', () => {
  expect(ibanDoubt('GB29 NWBK 6016 1331 9268 91')).toEqual({ kind: 'checkDigits' });
});

it('counts the characters of an unfinished one', () => {
  expect(ibanDoubt('GB29 NWBK 6016 1331')).toEqual({ kind: 'short', typed: 16, total: 22 });
});

it("recognises a valid IBAN in a field of the user's own", () => {
  expect(ibanOf(makeField({ value: IBAN.toLowerCase() }))).toBe(IBAN);
});

it("takes nothing else in a field of the user's own for one", () => {
  expect(ibanOf(makeField({ value: 'GB29NWBK60161331926891' }))).toBeNull();
});

it('never alters a password', () => {
  const value = IBAN.toLowerCase();
  expect(textToCopy(makeField({ kind: 'password', value }))).toBe(value);
});

it('does not run a word after the IBAN into it', () => {
  expect(textToCopy(roleField('accountNumber', `${IBAN} savings`))).toBe(`${IBAN} savings`);
});
