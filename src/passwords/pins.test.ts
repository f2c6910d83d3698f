import { generatePin, isGuessablePin } from './pins';
import { pinWeakness } from './pinWeakness';
import { repeatableCrypto } from '../../test/repeatableCrypto';

it.each([4, 12])('makes %i digits', (length) => {
  expect(generatePin(repeatableCrypto(), length)).toMatch(new RegExp(`^\\d{${length}}$`));
});

it.each([4, 6, 8])('makes no guessable PIN of %i digits', (length) => {
  const crypto = repeatableCrypto();
  const pins = Array.from({ length: 3000 }, () => generatePin(crypto, length));
  expect(pins.filter(pinWeakness)).toEqual([]);
});

it.each([3, 13, NaN])('refuses a length of %p', (length) => {
  expect(() => generatePin(repeatableCrypto(), length)).toThrow(RangeError);
});

describe('a guessable PIN', () => {
  function guessableShare({ length, step }) {
    const pins = Array.from({ length: 10 ** length / step }, (_, index) =>
      String(index * step).padStart(length, '0'),
    );
    return pins.filter(isGuessablePin).length / pins.length;
  }

  it('is each of those that studies found most often', () => {
    const favourites = `1234 0000 2580 1111 5555 5683 0852 2222 1212 1998 6969 1379 1997 2468 9999 7777
      1996 2011 3333 1999 8888 1995 2525 1590 1235 1994 4444 1004 2000 6666 1122 1313 4321 2001 1010`;
    expect(favourites.split(/\s+/).filter((pin) => !isGuessablePin(pin))).toEqual([]);
  });

  it('is each of the usual choices of six digits', () => {
    const usual = `123456 654321 111111 000000 123123 666666 121212 112233 789456 159753 147258
      123321 696969 240885`;
    expect(usual.split(/\s+/).filter((pin) => !isGuessablePin(pin))).toEqual([]);
  });

  it.each(['12 34', ' 1234 ', '12-34-56', '١٢٣٤', '۱۹۸۵', '１２３４', '\u200f0000'])(
    'may be written as %j',
    (pin) => {
      expect(isGuessablePin(pin)).toBe(true);
    },
  );

  it.each(['4827', '739184', '0731', '', '1234A'])('is not %j', (pin) => {
    expect(isGuessablePin(pin)).toBe(false);
  });

  it('is at most one in ten of all four-digit PINs', () => {
    expect(guessableShare({ length: 4, step: 1 })).toBeLessThanOrEqual(0.1);
  });

  it('is at most one in ten of the six-digit PINs, counting every seventeenth', () => {
    expect(guessableShare({ length: 6, step: 17 })).toBeLessThanOrEqual(0.1);
  });
});
