import { createHash } from 'node:crypto';

import {
  fixture,
  read,
  readEntry,
  refusalOf,
  templateOf,
  valuesByLabel,
} from '../../../test/importing';
import { nodeCrypto } from '../../../test/phone/crypto';

const file = fixture('bitwarden.json');

function protectedFile(changes = {}) {
  return JSON.stringify({ ...JSON.parse(fixture('bitwardenProtected.json')), ...changes });
}

describe('a Bitwarden export', () => {
  it('gives a card its roles, with month and year joined', async () => {
    expect(templateOf(await readEntry(file, 'Visa'))).toEqual({
      category: 'card',
      cardNumber: '4111111111111111',
      cardholder: 'Mira Novak',
      expiry: '2029-02',
      securityCode: '042',
    });
  });

  it('keeps the star and the time of the last change', async () => {
    expect(await readEntry(file, 'Visa')).toMatchObject({
      favorite: true,
      updatedAt: '2023-04-05T06:07:08.000Z',
    });
  });

  it('makes the folder a tag', async () => {
    expect(valuesByLabel(await readEntry(file, 'Visa')).Tags).toBe('Wallet');
  });

  it('keeps every value of a login', async () => {
    expect(valuesByLabel(await readEntry(file, 'Mail'))).toEqual({
      Username: 'mira',
      Password: 'tide pool',
      Website: 'https://mail.example',
      URL: 'https://post.example',
      'One-time code key': 'JBSWY3DP',
      'Memorable word': 'heron',
      Note: 'Ask for Ines',
    });
  });

  it('makes a passport an ID document', async () => {
    expect(templateOf(await readEntry(file, 'Passport'))).toEqual({
      category: 'idDocument',
      documentNumber: 'P0012345',
      givenNames: 'Mira',
      surname: 'Novak',
      issuer: 'UE Ljubljana',
      issuedOn: '2021-03-04',
      expiry: '2031-03-04',
    });
  });

  it('still says which number an identity holds', async () => {
    const [number] = (await readEntry(file, 'Me')).fields;
    expect(number).toMatchObject({ role: 'documentNumber', label: 'SSN', hidden: true });
  });

  it('brings an SSH key along hidden', async () => {
    expect((await readEntry(file, 'Server')).fields).toMatchObject([
      { label: 'Private key', value: 'first\nsecond', kind: 'multiline', hidden: true },
      { label: 'Public key', value: 'ssh-ed25519 AAAA', hidden: true },
    ]);
  });

  it('lists what stays behind', async () => {
    expect((await read(file)).skipped).toEqual([
      { title: 'Mail', reason: 'passkey', whole: false },
      { title: 'Mail', reason: 'oldVersions', whole: false },
      { title: 'Old note', reason: 'trashed', whole: true },
    ]);
  });

  it('is refused when a value has a shape that would be lost', async () => {
    expect(await refusalOf(file.replace('"Ask for Ines"', '{"text":"Ines"}'))).toBe('damaged');
  });
});

describe('a protected Bitwarden export', () => {
  it('opens with its password', async () => {
    const { entries } = await read(protectedFile(), { password: 'file password' });
    expect(entries.map(templateOf)).toEqual([{ category: 'note', note: '12-34-56' }]);
  });

  it('asks for the password', async () => {
    expect(await refusalOf(protectedFile())).toBe('needsPassword');
  });

  it('refuses a wrong password', async () => {
    expect(await refusalOf(protectedFile(), { password: 'another' })).toBe('wrongPassword');
  });

  it('tells altered data from a wrong password', async () => {
    const data = JSON.parse(protectedFile()).data.replace(/\|..../, '|AAAA');
    expect(await refusalOf(protectedFile({ data }), { password: 'file password' })).toBe('damaged');
  });

  it.each([
    ['tooMuchWork', { kdfType: 1, kdfIterations: 3, kdfMemory: 1024, kdfParallelism: 4 }],
    ['accountLocked', { passwordProtected: undefined }],
    ['damaged', { kdfIterations: 2_000_000_000 }],
  ])('is refused as %s before any password is asked for', async (reason, changes) => {
    expect(await refusalOf(protectedFile(changes))).toBe(reason);
  });
});

it('derives the key of an Argon2 export as Bitwarden does', async () => {
  const settings = { kdfType: 1, kdfIterations: 3, kdfMemory: 64, kdfParallelism: 4 };
  const protectedFile = { ...JSON.parse(fixture('bitwardenProtected.json')), ...settings };
  const argon2 = jest.fn(async () => new Uint8Array(32));

  await refusalOf(JSON.stringify(protectedFile), {
    password: 'a',
    crypto: { ...nodeCrypto, argon2 },
  });

  const salt = Uint8Array.from(createHash('sha256').update(protectedFile.salt).digest());
  expect(argon2.mock.lastCall[1]).toEqual({
    variant: 'argon2id',
    salt,
    kibibytes: 65_536,
    passes: 3,
    lanes: 4,
  });
});
