import { base32 } from '@scure/base';

import { codeAt, isOneTimeKey, oneTimeKeyOf, readOneTimeKey, setUpCodeOf } from './oneTimeKey';
import { makeEntry, makeField, roleField } from '../../../test/entries';

const secretOf = (bytes) => base32.encode(Buffer.from('1234567890'.repeat(7).slice(0, bytes)));
const SECRETS = { SHA1: secretOf(20), SHA256: secretOf(32), SHA512: secretOf(64) };
const ADDRESS = `otpauth://totp/Mail:ada?secret=${SECRETS.SHA1}`;

const at = (text, seconds) =>
  codeAt(oneTimeKeyOf(makeEntry(), roleField('oneTimeKey', text)), new Date(seconds * 1000));

describe.each([
  [59, { SHA1: '94287082', SHA256: '46119246', SHA512: '90693936' }],
  [1111111109, { SHA1: '07081804', SHA256: '68084774', SHA512: '25091201' }],
  [1111111111, { SHA1: '14050471', SHA256: '67062674', SHA512: '99943326' }],
  [1234567890, { SHA1: '89005924', SHA256: '91819424', SHA512: '93441116' }],
  [2000000000, { SHA1: '69279037', SHA256: '90698825', SHA512: '38618901' }],
  [20000000000, { SHA1: '65353130', SHA256: '77737706', SHA512: '47863826' }],
])("RFC 6238's vectors at %d seconds", (seconds, codes) => {
  it.each(Object.entries(codes))('hold for %s', (algorithm, code) => {
    const address = `otpauth://totp/a?secret=${SECRETS[algorithm]}&algorithm=${algorithm}&digits=8`;
    expect(at(address, seconds).code).toBe(code);
  });
});

it.each([
  ['bare', SECRETS.SHA1],
  ['in small letters and groups', 'gezd gnbv gy3t qojq gezd gnbv gy3t qojq\n'],
  ['in an address with no name', `otpauth://totp/?secret=${SECRETS.SHA1}`],
  [
    'beside names that are not encoded',
    `otpauth://totp/100% A?issuer=AT&T&secret=${SECRETS.SHA1}&`,
  ],
])('reads a key %s', (_name, text) => {
  expect(at(text, 59).code).toBe('287082');
});

it("counts down the key's own period", () => {
  expect(at(`${ADDRESS}&period=60`, 70).secondsLeft).toBe(50);
});

it.each([
  `otpauth://hotp/a?secret=${SECRETS.SHA1}&counter=1`,
  `steam://${SECRETS.SHA1}`,
  `${ADDRESS}&encoder=steam`,
  `${ADDRESS}&algorithm=MD5`,
  'otpauth-migration://offline?data=AAAA',
])('refuses to work out the codes of %s', (text) => {
  expect(readOneTimeKey(text)).toBe('unsupported');
});

it.each([
  '',
  'Secret key JBSWY3DPEHPK3PXP',
  '234567',
  'JBSWY3DP0189',
  'https://example.com',
  'otpauth://totp/a?issuer=b',
])('finds no key in %j', (text) => {
  expect(readOneTimeKey(text)).toBe('unreadable');
});

describe('a field with no role', () => {
  it.each([
    ['One-time code key', 'JBSWY3DP'],
    ['Zugang: Schlüssel für Einmalcodes', 'JBSWY3DP'],
    ['Second factor', ADDRESS],
  ])('is a key when it was imported as %j', (label, value) => {
    expect(isOneTimeKey(makeField({ label, value }))).toBe(true);
  });

  it('is no key just because its label ends like that of one', () => {
    expect(isOneTimeKey(makeField({ label: 'Bank one-time password' }))).toBe(false);
  });

  it('is no key just because its letters would do for one', () => {
    expect(isOneTimeKey(makeField({ label: 'Memorable word', value: 'kingfisher' }))).toBe(false);
  });
});

describe('the code for another device', () => {
  function setUpCode(key, title = 'Post') {
    const field = roleField('oneTimeKey', key);
    return setUpCodeOf(makeEntry({ title, fields: [roleField('username', 'mira'), field] }), field);
  }

  it('names a bare key after its entry', () => {
    expect(setUpCode('jbsw y3dp')).toBe(
      'otpauth://totp/Post:mira?issuer=Post&secret=JBSWY3DP&algorithm=SHA1&digits=6&period=30',
    );
  });

  it("keeps an address's own name and settings", () => {
    expect(setUpCode('otpauth://totp/Mail:ada?secret=JBSWY3DP&digits=8&period=60')).toBe(
      'otpauth://totp/Mail:ada?issuer=Mail&secret=JBSWY3DP&algorithm=SHA1&digits=8&period=60',
    );
  });

  it('leaves half an emoji out of the name', () => {
    expect(setUpCode('JBSWY3DP', 'Post\ud83d')).toContain('/Post:mira?');
  });

  it('does not exist for a key that is too long to draw', () => {
    expect(setUpCode('A'.repeat(5000))).toBeNull();
  });
});
