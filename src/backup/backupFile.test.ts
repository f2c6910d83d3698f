import fc from 'fast-check';
import { inspect } from 'node:util';

import {
  BackupError,
  fitsInBackup,
  MAX_IMPORT_BYTES,
  openBackup,
  parseBackup,
  writeBackup,
} from './backupFile';
import { anyEntries, anyText, anyTime, mutationsOf } from '../../test/arbitraries';
import { makeEntry, pinEntry } from '../../test/entries';
import { nodeCrypto, quickCrypto } from '../../test/phone/crypto';
import { propertyRuns } from '../../test/propertyRuns';
import { encrypt } from '../security/aes';
import { freshKdfParameters, withPasswordKey } from '../security/passwordKey';

const PASSWORD = 'pão com café';
const ENTRY = pinEntry('Bike lock', '0042');
const [FIELD] = ENTRY.fields;
const CONTENTS = { entries: [ENTRY], exportedAt: '2027-01-07T12:00:00.000Z' };

const zeros = (length) => Buffer.alloc(length).toString('base64');
const write = (entries = [ENTRY]) => writeBackup(quickCrypto, { ...CONTENTS, entries }, PASSWORD);

async function read(file, password = PASSWORD) {
  return openBackup(quickCrypto, parseBackup(nodeCrypto, Buffer.from(file)), password);
}

async function fileWith(changes) {
  return Buffer.from(JSON.stringify({ ...JSON.parse(await write()), ...changes }));
}

/** Opens a file that is soundly encrypted, whatever is inside. */
async function openAround(plaintext) {
  const parameters = freshKdfParameters(quickCrypto);
  const sealed = await withPasswordKey(quickCrypto, PASSWORD, parameters, (key) =>
    encrypt(quickCrypto, key, Buffer.from(plaintext)),
  );
  return openBackup(quickCrypto, { ...parameters, ...sealed }, PASSWORD);
}

describe('writing', () => {
  it('writes the seven documented keys', async () => {
    expect(JSON.parse(await write())).toEqual({
      format: 'vault-backup',
      version: 1,
      kdf: 'PBKDF2-SHA256',
      iterations: 600_000,
      salt: expect.stringMatching(/^\S{22}==$/),
      nonce: expect.stringMatching(/^\S{16}$/),
      ciphertext: expect.any(String),
    });
  });

  it.each(['salt', 'nonce'])('takes a fresh %s each time', async (key) => {
    expect(JSON.parse(await write())[key]).not.toBe(JSON.parse(await write())[key]);
  });

  it('leaves deleted entries out', async () => {
    expect(await write([ENTRY, makeEntry({ deleted: true })])).toHaveLength((await write()).length);
  });
});

describe('reading', () => {
  it('gives back any vault in any script, unknown keys included', async () => {
    await fc.assert(
      fc.asyncProperty(anyEntries, anyTime, anyText, async (entries, exportedAt, password) => {
        const file = await writeBackup(quickCrypto, { entries, exportedAt }, password);
        expect(await read(file, password)).toEqual({ entries, exportedAt });
      }),
      propertyRuns(100),
    );
  });

  it.each([
    ['a byte order mark', (json) => `\ufeff${JSON.stringify(json)}`],
    [
      'indentation and CRLF',
      (json) => `${JSON.stringify(json, null, '\t')}\n`.replaceAll('\n', '\r\n'),
    ],
    ['another key order', (json) => JSON.stringify(json, Object.keys(json).sort())],
    ['an added key', (json) => JSON.stringify({ ...json, comment: 'ważne' })],
  ])('reads a file re-saved with %s', async (_name, resave) => {
    expect(await read(resave(JSON.parse(await write())))).toEqual(CONTENTS);
  });

  it('gives back a vault that is encoded in several chunks', async () => {
    const entries = [makeEntry({ title: 'x'.repeat(200_000) })];
    expect((await read(await write(entries))).entries).toEqual(entries);
  });

  it('takes the password with decomposed accents', async () => {
    expect(await read(await write(), PASSWORD.normalize('NFD'))).toEqual(CONTENTS);
  });

  it('passes over a deleted entry that another writer left in', async () => {
    const entries = [ENTRY, makeEntry({ deleted: true })];
    expect(await openAround(JSON.stringify({ ...CONTENTS, entries }))).toEqual(CONTENTS);
  });
});

describe('bad input', () => {
  it.each(['', 'pao com cafe', `${PASSWORD} `])('calls %j a wrong password', async (password) => {
    await expect(read(await write(), password)).rejects.toMatchObject({ reason: 'wrongPassword' });
  });

  it.each(['null', '[]', '{}', 'title,pin\nBike,0042'])('refuses the file %j', (text) => {
    expect(() => parseBackup(nodeCrypto, Buffer.from(text))).toThrow(new BackupError('invalid'));
  });

  it('refuses a file cut off at any point', async () => {
    const bytes = Buffer.from(await write());
    for (let length = 0; length < bytes.length; length++) {
      expect(() => parseBackup(nodeCrypto, bytes.subarray(0, length))).toThrow(
        new BackupError('invalid'),
      );
    }
  });

  it.each([
    { format: 'other' },
    { version: 2 },
    { version: '1' },
    { kdf: 'Argon2id' },
    { iterations: 0 },
    { iterations: 1.5 },
    { iterations: '600000' },
    { salt: zeros(15) },
    { salt: 'not base64!' },
    { nonce: zeros(16) },
    { nonce: null },
    { ciphertext: zeros(15) },
    { ciphertext: zeros(99).slice(1) },
  ])('refuses a file with %j before asking for its password', async (changes) => {
    const bytes = await fileWith(changes);
    expect(() => parseBackup(nodeCrypto, bytes)).toThrow(new BackupError('invalid'));
  });

  it.each([
    ['no export date', { exportedAt: undefined }],
    ['no list of entries', { entries: {} }],
    ['an entry twice', { entries: [ENTRY, ENTRY] }],
    ['an entry that is null', { entries: [ENTRY, null] }],
    ['a number for a category', { entries: [{ ...ENTRY, category: 7 }] }],
    ['a negative count of edits', { edits: { [ENTRY.id]: { phone: -1 } } }],
    ['a field twice', { entries: [{ ...ENTRY, fields: [FIELD, FIELD] }] }],
    ['a number for a value', { entries: [{ ...ENTRY, fields: [{ ...FIELD, value: 42 }] }] }],
  ])('refuses contents with %s', async (_name, changes) => {
    await expect(openAround(JSON.stringify({ ...CONTENTS, ...changes }))).rejects.toMatchObject({
      reason: 'invalid',
    });
  });

  it('quotes nothing of the contents in its error', async () => {
    const error = await openAround('hunter2').catch((thrown) => thrown);
    expect(inspect(error)).not.toContain('hunter2');
  });

  it.each([
    ['file', write, read],
    ['contents', () => JSON.stringify(CONTENTS), openAround],
  ])('answers any mutation of the %s with entries or a BackupError', async (_name, make, open) => {
    await fc.assert(
      fc.asyncProperty(mutationsOf(Buffer.from(await make())), (bytes) =>
        open(bytes).then(
          ({ entries }) => Array.isArray(entries),
          (error) => error instanceof BackupError,
        ),
      ),
      propertyRuns(300),
    );
  });
});

describe('limits', () => {
  const entryOf = (bytes) => makeEntry({ title: 'ż'.repeat(bytes / 2) });
  const ROOM = (MAX_IMPORT_BYTES * 3) / 4;

  it('takes 10,000,000 iterations', async () => {
    expect(parseBackup(nodeCrypto, await fileWith({ iterations: 10_000_000 })).iterations).toBe(
      10_000_000,
    );
  });

  it('refuses one iteration more', async () => {
    const bytes = await fileWith({ iterations: 10_000_001 });
    expect(() => parseBackup(nodeCrypto, bytes)).toThrow(new BackupError('tooManyIterations'));
  });

  it('takes a file of exactly 64 MiB', async () => {
    expect(await read((await write()).padEnd(MAX_IMPORT_BYTES))).toEqual(CONTENTS);
  });

  it('refuses one byte more', () => {
    expect(() => parseBackup(nodeCrypto, new Uint8Array(MAX_IMPORT_BYTES + 1))).toThrow(
      new BackupError('tooLarge'),
    );
  });

  it('has room for entries of nearly 48 MiB', async () => {
    expect(await fitsInBackup([entryOf(ROOM - 2048)])).toBe(true);
  });

  it('has no room once entries add up to 48 MiB', async () => {
    expect(await fitsInBackup([entryOf(ROOM / 2), entryOf(ROOM / 2)])).toBe(false);
  });

  it('refuses to write a file that is too large to read', async () => {
    await expect(write([entryOf(ROOM)])).rejects.toMatchObject({ reason: 'tooLarge' });
  });
});
