import { Credentials, ProtectedValue } from 'kdbxweb';

import { bytesOf, read, refusalOf, templateOf } from '../../../test/importing';
import { KDBX_PASSWORD as password, kdbxOf } from '../../../test/kdbx';

const CONTENTS = ['Safe: 4821', 'Shed: ключ 🔑', 'the manual'];

async function contentsOf(file, options = { password }) {
  const { entries, attachments } = await read(file, options);
  const lines = entries.map((entry) => `${entry.title}: ${templateOf(entry).password}`);
  return [...lines, ...[...attachments.values()].map((bytes) => Buffer.from(bytes).toString())];
}

it.each([
  { version: 3 },
  { version: 4 },
  { derivation: 'Argon2d' },
  { derivation: 'Argon2id', cipher: 'ChaCha20' },
])('opens a database with %j', async (options) => {
  expect(await contentsOf(await kdbxOf(options))).toEqual(CONTENTS);
});

it('opens a database that is not compressed', async () => {
  const file = await kdbxOf({ edit: ({ header }) => (header.compression = 0) });
  expect(await contentsOf(file)).toEqual(CONTENTS);
});

it('derives a key with more rounds than one step takes', async () => {
  const file = await kdbxOf({
    version: 3,
    edit: ({ header }) => (header.keyEncryptionRounds = 70_000),
  });
  expect(await contentsOf(file)).toEqual(CONTENTS);
});

it('reads a password that follows a long protected value', async () => {
  const long = ProtectedValue.fromString('x'.repeat(9000));
  const file = await kdbxOf({
    edit: (database) => database.getDefaultGroup().entries[0].fields.set('Key', long),
  });
  expect(await contentsOf(file)).toEqual(CONTENTS);
});

describe('a key file', () => {
  const photo = bytesOf('any file at all');

  it.each([
    ['XML of version 1', () => Credentials.createRandomKeyFile(1)],
    ['XML of version 2', () => Credentials.createRandomKeyFile(2)],
    ['32 bytes', () => new Uint8Array(32).fill(7)],
    ['64 hexadecimal digits', () => bytesOf('a1'.repeat(32))],
    ['any other file', () => photo],
  ])('can be %s', async (_, make) => {
    const keyFile = await make();
    expect(await contentsOf(await kdbxOf({ keyFile }), { password, keyFile })).toEqual(CONTENTS);
  });

  it.each([null, ''])('opens a database by itself when its password is %j', async (none) => {
    const file = await kdbxOf({ password: none, keyFile: photo });
    expect(await contentsOf(file, { password: '', keyFile: photo })).toEqual(CONTENTS);
  });
});

describe.each([3, 4])('version %d', (version) => {
  it('asks for its key', async () => {
    expect(await refusalOf(await kdbxOf({ version }))).toBe('needsKey');
  });

  it('refuses a wrong password', async () => {
    expect(await refusalOf(await kdbxOf({ version }), { password: 'wrong' })).toBe('wrongKey');
  });

  it('calls a file that was cut off damaged', async () => {
    const file = await kdbxOf({ version });
    expect(await refusalOf(file.slice(0, -50), { password })).toBe('damaged');
  });

  it('gives no altered value, whichever byte of the header is changed', async () => {
    const file = await kdbxOf({ version });
    // In version 3, a change to the upper bytes of the rounds only makes the test slow.
    const rounds = Buffer.from(file).indexOf('0608000300', 0, 'hex');
    for (let at = 0; at < 300; at += 1) {
      if (rounds !== -1 && at === rounds + 6) continue;
      const changed = file.map((byte, index) => (index === at ? byte ^ 1 : byte));
      expect(
        await contentsOf(changed).catch(({ name }) => name === 'ImportError' && CONTENTS),
      ).toEqual(CONTENTS);
    }
  });
});

it('refuses endless rounds before it asks for the password', async () => {
  const file = Buffer.from(await kdbxOf({ version: 3 }));
  file[file.indexOf('0608000300', 0, 'hex') + 8] = 1;
  expect(await refusalOf(file)).toBe('tooMuchWork');
});

it('calls version 3 damaged when its header wrongly says that it is not compressed', async () => {
  const file = Buffer.from(await kdbxOf({ version: 3 }));
  file[file.indexOf('03040001000000', 0, 'hex') + 3] = 0;
  expect(await refusalOf(file, { password })).toBe('damaged');
});
