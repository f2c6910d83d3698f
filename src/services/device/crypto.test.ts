import { bytesToHex, utf8ToBytes } from '@noble/ciphers/utils.js';
import { getRandomValues } from 'expo-crypto';
import { pbkdf2 as nodePbkdf2 } from 'node:crypto';
import { argon2, pbkdf2 } from 'react-native-quick-crypto';

import { crypto } from './crypto';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-quick-crypto', () => ({ argon2: jest.fn(), pbkdf2: jest.fn() }));

const derive = () => crypto.pbkdf2(utf8ToBytes('passwd'), utf8ToBytes('salt'), 1);

it("takes random bytes from the system's generator", () => {
  getRandomValues.mockImplementation((bytes) => bytes.fill(7));
  expect(crypto.randomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

it('asks for the key of RFC 7914 section 11', async () => {
  pbkdf2.mockImplementation(nodePbkdf2);
  expect(bytesToHex(await derive())).toBe(
    '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
  );
});

it('rejects when the derivation fails', async () => {
  pbkdf2.mockImplementation((...parameters) => parameters.at(-1)(new Error('Out of memory')));
  await expect(derive()).rejects.toThrow('Out of memory');
});

it('rejects when Argon2 fails, although the library then hands over an empty key', async () => {
  argon2.mockImplementation((_variant, _parameters, done) =>
    done(new Error('Out of memory'), Buffer.alloc(0)),
  );
  await expect(crypto.argon2(utf8ToBytes('passwd'), {})).rejects.toThrow('Out of memory');
});
