import { generatePin } from './pins';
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
