import { createDecipheriv } from 'node:crypto';

import { createFileFolder } from './fileFolder';
import { PART_BYTES } from './parts';
import { createStoredFiles } from './storedFiles';
import { withPageZeroed } from '../../../test/damage';
import { damagePart, databaseOf, makeContent } from '../../../test/files';
import { createPhone } from '../../../test/phone';

afterEach(() => jest.restoreAllMocks());

function newDevice() {
  const phone = createPhone();
  const { crypto, fileDatabases } = phone.services;
  return { phone, stored: createStoredFiles(createFileFolder(fileDatabases), crypto, () => {}) };
}

async function deviceWithFile(content = makeContent()) {
  const device = newDevice();
  const file = await device.stored.add(content);
  const parts = await Promise.all([0, 1, 2].map((index) => device.stored.readPart(file, index)));
  return { ...device, content, file, parts, source: async (index) => parts[index] };
}

it.each([0, 1, PART_BYTES - 1, PART_BYTES, PART_BYTES + 1, 3 * PART_BYTES])(
  'gives a file of %d bytes back as it came',
  async (size) => {
    const { stored, file, content } = await deviceWithFile(makeContent('scan.bin', size));

    expect(Buffer.compare(await stored.open(file), content.bytes)).toBe(0);
  },
);

it('seals a part as the format says', async () => {
  const { file, content, parts } = await deviceWithFile();
  const [nonce, ciphertext, tag] = [[0, 12], [12, -16], [-16]].map((at) => parts[1].slice(...at));

  const decipher = createDecipheriv('aes-256-gcm', Buffer.from(file.key, 'base64'), nonce);
  decipher.setAAD(Buffer.from(`file|1|${file.id}|1|3`)).setAuthTag(tag);
  const plaintext = Buffer.concat([decipher.update(ciphertext), decipher.final()]);

  expect(plaintext.equals(content.bytes.slice(131_072, 262_144))).toBe(true);
});

it('lacks every part of a file that it has never seen', async () => {
  const { file } = await deviceWithFile();

  expect(await newDevice().stored.lackingParts(file)).toEqual([0, 1, 2]);
});

it('does not open a file that has only partly arrived', async () => {
  const { file, source } = await deviceWithFile();
  const { stored } = newDevice();

  await stored.storeParts(file, [0, 2], source);

  expect(await stored.open(file)).toBeNull();
  expect(await stored.lackingParts(file)).toEqual([1]);
});

it.each([
  ['opened', (stored, file) => stored.open(file)],
  ['backed up', (stored, file) => stored.readPart(file, 2)],
  ['checked', (stored, file) => stored.checkParts(file)],
])('decrypts nothing to tell what an arriving file lacks, once it was %s', async (_, use) => {
  const { file, source } = await deviceWithFile();
  const { stored } = newDevice();
  await stored.storeParts(file, [0, 1], source);
  await use(stored, file);
  const decrypt = jest.spyOn(crypto.subtle, 'decrypt');

  await stored.lackingParts(file);

  expect(decrypt).not.toHaveBeenCalled();
});

it('refuses a part that is given in the place of another', async () => {
  const { file, parts } = await deviceWithFile();
  const { stored } = newDevice();

  expect(await stored.storeParts(file, [0, 1, 2], async () => parts[1])).toBe(false);
  expect(await stored.lackingParts(file)).toEqual([0, 2]);
});

it('hands on no damaged part', async () => {
  const { phone, stored, file } = await deviceWithFile();
  await damagePart(phone, file, 1);

  expect(await stored.readPart(file, 1)).toBeNull();
});

it('counts a damaged part as lacking once a read has met it', async () => {
  const { phone, stored, file } = await deviceWithFile();
  await stored.lackingParts(file);
  await damagePart(phone, file, 1);

  await stored.open(file);

  expect(await stored.lackingParts(file)).toEqual([1]);
});

it.each([1, 2, 3, 20])('heals a file whose database has lost page %d', async (page) => {
  const { phone, stored, file, source } = await deviceWithFile();
  const database = databaseOf(phone, file);
  database.replaceWith(withPageZeroed(database.bytes(), page));

  await stored.storeParts(file, await stored.checkParts(file), source);

  expect(await stored.checkParts(file)).toEqual([]);
});

it('keeps a thumbnail sealed', async () => {
  const { phone, stored, file } = await deviceWithFile();

  await stored.storeThumbnail(file, Buffer.from('a small picture'));

  expect(Buffer.from(await stored.openThumbnail(file)).toString()).toBe('a small picture');
  expect(Buffer.from(databaseOf(phone, file).bytes()).includes('small picture')).toBe(false);
});

describe('going through a whole file', () => {
  const indexes = Array.from({ length: 10 }, (_, index) => index);

  async function readInTurn(read) {
    const parts = [];
    for (const index of indexes) parts.push(await read(index));
    return parts;
  }

  const withLargeFile = () => deviceWithFile(makeContent('scan.bin', 10 * PART_BYTES));

  it('gives the same parts as reading each alone', async () => {
    const { stored, file } = await withLargeFile();

    const parts = await readInTurn(stored.partReader(file));

    const alone = await readInTurn((index) => stored.readPart(file, index));
    expect(Buffer.concat(parts).equals(Buffer.concat(alone))).toBe(true);
  });

  it('opens its database once for every eight parts', async () => {
    const { phone, stored, file } = await withLargeFile();
    phone.faults.calls.length = 0;

    await readInTurn(stored.partReader(file));

    expect(phone.faults.calls.filter((call) => call === 'databases.open')).toHaveLength(2);
  });

  it('withholds only the damaged part', async () => {
    const { phone, stored, file } = await withLargeFile();
    await damagePart(phone, file, 3);

    const parts = await readInTurn(stored.partReader(file));

    expect(indexes.filter((index) => parts[index] === null)).toEqual([3]);
  });
});
