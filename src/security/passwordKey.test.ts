import { hex, utf8 } from '@scure/base';
import { PBKDF2, SHA256Algo } from 'crypto-es';

import { newPasswordProblem, withPasswordKey } from './passwordKey';
import { nodeCrypto } from '../../test/phone/crypto';

const derive = (password, salt, iterations) =>
  withPasswordKey(nodeCrypto, password, { salt: utf8.decode(salt), iterations }, hex.encode);

describe('the password key', () => {
  it.each([
    ['passwd', 'salt', 1, '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc'],
    ['Password', 'NaCl', 80000, '4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56'],
  ])('matches RFC 7914 section 11 for "%s"', async (password, salt, iterations, expected) => {
    expect(await derive(password, salt, iterations)).toBe(expected);
  });

  it('is the key that crypto-es derives', async () => {
    const expected = PBKDF2('żółć 鍵', 'salt', { keySize: 8, iterations: 500, hasher: SHA256Algo });

    expect(await derive('żółć 鍵', 'salt', 500)).toBe(expected.toString());
  });

  it('is the same for composed and decomposed accents', async () => {
    expect(await derive('caf\u00e9', 'salt', 1)).toBe(await derive('cafe\u0301', 'salt', 1));
  });

  it('depends on a trailing space', async () => {
    expect(await derive('secret ', 'salt', 1)).not.toBe(await derive('secret', 'salt', 1));
  });

  it('is zeroed after use', async () => {
    const parameters = { salt: new Uint8Array(16), iterations: 1 };

    const key = await withPasswordKey(nodeCrypto, 'secret', parameters, (lent) => lent);

    expect(key).toEqual(new Uint8Array(32));
  });
});

describe('a new password', () => {
  it('passes with ten characters', () => {
    expect(newPasswordProblem('abcdefghij', 'abcdefghij')).toBeNull();
  });

  it.each(['abcdefghi', '🔑🔑🔑🔑🔑'])('is too short as "%s"', (password) => {
    expect(newPasswordProblem(password, password)).toBe('tooShort');
  });

  it('may not be the current one, however its accents are composed', () => {
    const composed = 'caf\u00e9 au lait';

    expect(newPasswordProblem(composed, composed, 'cafe\u0301 au lait')).toBe('unchanged');
  });

  it('must match its repetition', () => {
    expect(newPasswordProblem('abcdefghij', 'abcdefghik')).toBe('mismatch');
  });
});
