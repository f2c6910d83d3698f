import { expiryWarningOf, rowDetailOf } from './rowWords';
import { makeEntry, roleField } from '../../test/entries';
import { WORDING } from '../../test/searching';

describe('the detail', () => {
  const detailOf = (entry, wording) => rowDetailOf(makeEntry(entry), { ...WORDING, ...wording });
  const card = (number) => ({ category: 'card', fields: [roleField('cardNumber', number)] });

  it('says whose passport it is', () => {
    const fields = [roleField('surname', 'Reed'), roleField('givenNames', 'Tom')];

    expect(detailOf({ category: 'idDocument', template: 'passport', fields })).toBe('Tom Reed');
  });

  it('counts the recovery codes that are left', () => {
    const codes = roleField('recoveryCodes', 'a1b2-c3d4\ne5f6-g7h8', { usedCodes: ['a1b2-c3d4'] });

    expect(detailOf({ fields: [roleField('account', 'tom'), codes] })).toBe('1 of 2 left');
  });

  it('gives no digit of a card at first', () => {
    expect(detailOf(card('4000056655665556'))).toBe('Visa');
  });

  it('gives the last four digits when the user wants them', () => {
    expect(detailOf(card('4000 0566 5566 5556'), { showsLastFour: true })).toBe(
      'Visa ••\u00a05556',
    );
  });

  it.each(['4821', '4821907', '48219073355'])('gives no digit of the short number %s', (number) => {
    expect(detailOf(card(number), { showsLastFour: true })).toBe('');
  });
});

describe('the expiry warning', () => {
  const warningOf = (category, date, field) =>
    expiryWarningOf(makeEntry({ category, fields: [roleField('expiry', date, field)] }), WORDING);

  it.each([
    ['card', '2027-01', 'Expires 01/27'],
    ['card', '2026-03-04', 'Expired 03/26'],
    ['idDocument', '2026-03-04', 'Expired 4 March 2026'],
    ['idDocument', '2027-02', 'Expires February 2027'],
  ])('of a %s that ends on %s is "%s"', (category, date, label) => {
    expect(warningOf(category, date).label).toBe(label);
  });

  it('is absent long before the date', () => {
    expect(warningOf('card', '2029-08')).toBeNull();
  });

  it.each([
    ['hidden', { hidden: true }],
    ['of an unknown kind', { kind: 'lunarDate' }],
  ])('leaves out a date that is %s', (_, field) => {
    expect(warningOf('card', '2026-03', field).label).toBe('Expired');
  });
});
