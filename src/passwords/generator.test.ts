import fc from 'fast-check';

import {
  CHARACTER_CLASSES,
  DEFAULT_GENERATOR_OPTIONS,
  generatePassword,
  MAX_LENGTH,
  MIN_LENGTH,
} from './generator';
import { propertyRuns } from '../../test/propertyRuns';
import { repeatableCrypto } from '../../test/repeatableCrypto';

const NO_CLASS = { upper: false, lower: false, digits: false, symbols: false };
const PATTERNS = { upper: /[A-Z]/, lower: /[a-z]/, digits: /\d/, symbols: /[^A-Za-z\d]/ };

function generate(count, options) {
  const crypto = repeatableCrypto();
  return Array.from({ length: count }, () =>
    generatePassword(crypto, { ...DEFAULT_GENERATOR_OPTIONS, ...options }),
  );
}

it('makes twenty characters by default', () => {
  expect(generate(1)[0]).toHaveLength(20);
});

it.each([MIN_LENGTH, MAX_LENGTH])('makes %i characters when asked', (length) => {
  expect(generate(1, { length })[0]).toHaveLength(length);
});

it('uses every chosen class and no other', () => {
  const crypto = repeatableCrypto();
  const anyClasses = fc.subarray([...CHARACTER_CLASSES], { minLength: 1 });
  fc.assert(
    fc.property(anyClasses, fc.boolean(), (classes, excludeLookAlikes) => {
      const chosen = Object.fromEntries(classes.map((name) => [name, true]));
      const password = generatePassword(crypto, {
        ...NO_CLASS,
        ...chosen,
        length: MIN_LENGTH,
        excludeLookAlikes,
      });
      expect(CHARACTER_CLASSES.filter((name) => PATTERNS[name].test(password))).toEqual(classes);
    }),
    propertyRuns(300),
  );
});

it('leaves out look-alikes, and only those, when asked', () => {
  const all = new Set(generate(200).join(''));
  const clear = new Set(generate(200, { excludeLookAlikes: true }).join(''));
  expect(
    [...all]
      .filter((character) => !clear.has(character))
      .sort()
      .join(''),
  ).toBe('01IOlo|');
});

it('favours no character', () => {
  const letters = generate(4000, { ...NO_CLASS, lower: true, length: 64 }).join('');
  for (const letter of 'abcdefghijklmnopqrstuvwxyz') {
    const count = letters.split(letter).length - 1;
    // Taking each byte modulo 26 would leave the last four letters at 0.91.
    expect((count * 26) / letters.length).toBeCloseTo(1, 1);
  }
});

it('favours no mix of classes', () => {
  const passwords = generate(20_000, { ...NO_CLASS, lower: true, digits: true, length: 8 });
  const withOneDigit = passwords.filter((password) => /^\D*\d\D*$/.test(password));
  const expectedShare = (8 * 10 * 26 ** 7) / (36 ** 8 - 26 ** 8 - 10 ** 8);
  expect(withOneDigit.length / passwords.length / expectedShare).toBeCloseTo(1, 1);
});

it.each([7, 65, 8.5, NaN])('refuses a length of %p', (length) => {
  expect(() => generate(1, { length })).toThrow(RangeError);
});

it('refuses to work with no class', () => {
  expect(() => generate(1, NO_CLASS)).toThrow(RangeError);
});
