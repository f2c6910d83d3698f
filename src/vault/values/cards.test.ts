import { bareCardNumber, cardBrand, failsCheckDigit, groupCardNumber } from './cards';

describe.each([
  ['Visa', '4111111111111111', '4111 1111 1111 1111'],
  ['Mastercard', '2223003122003222', '2223 0031 2200 3222'],
  ['American Express', '378282246310005', '3782 822463 10005'],
  ['Diners Club', '30569309025904', '3056 930902 5904'],
])('a number from %s', (brand, bare, printed) => {
  it('shows its brand', () => {
    expect(cardBrand(printed)).toBe(brand);
  });

  it('is grouped as printed', () => {
    expect(groupCardNumber(bare)).toBe(printed);
  });

  it('is copied without spaces', () => {
    expect(bareCardNumber(printed)).toBe(bare);
  });

  it('passes its check digit', () => {
    expect(failsCheckDigit(printed)).toBe(false);
  });
});

describe.each(['', '4242', '12-34 56', 'ends in 4242', 'GB29 NWBK 6016 1331 9268 19'])(
  '%j, which is no card number,',
  (value) => {
    it('has no brand', () => {
      expect(cardBrand(value)).toBeNull();
    });

    it('is shown as typed', () => {
      expect(groupCardNumber(value)).toBe(value);
    });
  },
);

it('copies a ten-digit number without spaces', () => {
  expect(bareCardNumber('0012 345 678')).toBe('0012345678');
});

it('copies words as typed', () => {
  expect(bareCardNumber('ends in 4242')).toBe('ends in 4242');
});

it.each([' 3782-8224-6310-005 ', '\u202a3782\u00a0822463\u00a010005\u202c', '٣٧٨٢٨٢٢٤٦٣١٠٠٠٥'])(
  'regroups a number pasted as %j',
  (number) => {
    expect(groupCardNumber(number)).toBe('3782 822463 10005');
  },
);

it('groups a card of no known brand in fours', () => {
  expect(groupCardNumber('001234567890123456')).toBe('0012 3456 7890 1234 56');
});

it('notices a mistyped digit', () => {
  expect(failsCheckDigit('4111 1111 1111 1112')).toBe(true);
});

it.each([
  ['an unfinished number', '4111 1111 1111 11'],
  ['a store card', '0012 3456 7890 1234'],
  ['a UnionPay card, which may have no check digit', '6212 3456 7890 1234'],
  ['words', 'in the drawer'],
])('gives no hint for %s', (_name, number) => {
  expect(failsCheckDigit(number)).toBe(false);
});
