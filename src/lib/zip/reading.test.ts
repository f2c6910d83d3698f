import { deflateSync } from 'fflate';
import { randomBytes } from 'node:crypto';

import { METHODS, ZipError } from './format';
import { listZip, salvageZip } from './listZip';
import { openUnchecked, readEntry } from './readEntry';
import { zipOf } from '../../../test/importing';
import { MAX_UNPACKED_BYTES, sampleZip, unzip } from '../../../test/zips';
import { sourceOf } from '../byteSource';

const STORED = { level: 0 };
const DAMAGED = new ZipError('damaged');

/** The ZIP's only entry, and a count of the bytes that are read from then on. */
async function watched(bytes) {
  const [entry] = await listZip(sourceOf(bytes));
  const zip = sourceOf(bytes);
  const read = jest.spyOn(zip, 'read');
  const bytesRead = () => read.mock.calls.reduce((sum, [, length]) => sum + length, 0);
  return { zip, entry, bytesRead };
}

describe('a ZIP from another program', () => {
  it.each([
    ['ZIP64 records', 'zip64'],
    ['sizes that follow the data', 'streamed'],
    ['a comment that looks like an end record', 'comment'],
    ['a UTF-8 name without its flag', 'unflaggedName'],
    ['a DOS name with a backslash', 'dosName'],
  ])('is read when it has %s', async (_, name) => {
    expect(await unzip(sampleZip(name))).toEqual({
      'Export/Passwörter.csv': `Title,PIN\n${'Gym,0042\n'.repeat(20)}`,
    });
  });

  it.each(['encrypted', 'bzip2'])('is refused when it is %s', async (name) => {
    await expect(unzip(sampleZip(name))).rejects.toThrow(new ZipError('unsupported'));
  });

  it('is listed without its folders and what macOS adds', async () => {
    const zip = zipOf({ 'a/': '', 'a/.DS_Store': 'x', '__MACOSX/a/._b': 'x', 'a/b': 'kept' });
    expect(await unzip(zip)).toEqual({ 'a/b': 'kept' });
  });
});

describe('content that looks like part of a ZIP', () => {
  const inner = zipOf({ 'pins.csv': 'inner' }, STORED);
  const outer = zipOf({ 'old.zip': inner, 'pins.csv': 'outer' }, STORED);

  it('does not end an entry', async () => {
    const files = { note: 'before PK\x07\x08 and PK\x03\x04 after' };
    expect(await unzip(zipOf(files, STORED))).toEqual(files);
  });

  it('does not stand in for an entry of the same name', async () => {
    expect((await unzip(outer))['pins.csv']).toBe('outer');
  });

  it('does not stand in for a directory that was cut off', async () => {
    await expect(unzip(outer.subarray(0, -30))).rejects.toThrow(DAMAGED);
  });
});

describe('a bomb', () => {
  const bomb = zipOf({ zeros: new Uint8Array(64 * MAX_UNPACKED_BYTES) }, { level: 1 });

  it('is refused unread when it gives its size', async () => {
    const { zip, entry, bytesRead } = await watched(bomb);

    await expect(readEntry(zip, entry, MAX_UNPACKED_BYTES)).rejects.toThrow('tooLarge');

    expect(bytesRead()).toBe(0);
  });

  it('is refused as soon as it outgrows a false size', async () => {
    const { zip, entry, bytesRead } = await watched(bomb);

    await expect(readEntry(zip, { ...entry, size: 1000 }, Infinity)).rejects.toThrow(DAMAGED);

    expect(bytesRead()).toBeLessThan(bomb.length / 2);
  });

  it('is refused early when its packed bytes give nothing', async () => {
    const packed = Buffer.concat([deflateSync(Buffer.from('short')), Buffer.alloc(8_000_000)]);
    const { zip, entry, bytesRead } = await watched(zipOf({ packed }, STORED));

    const reading = readEntry(zip, { ...entry, method: METHODS.deflated }, Infinity);

    await expect(reading).rejects.toThrow(DAMAGED);
    expect(bytesRead()).toBeLessThan(packed.length / 10);
  });

  it('is refused when its entries share their bytes', async () => {
    const zip = Buffer.from(zipOf({ a: 'x'.repeat(1000), b: '' }, STORED));
    const [first, second] = [zip.indexOf('PK\x01\x02'), zip.lastIndexOf('PK\x01\x02')];
    zip.copy(zip, second, first, second);

    await expect(listZip(sourceOf(zip))).rejects.toThrow(DAMAGED);
  });
});

describe.each([
  ['stored', 0],
  ['deflated', 6],
])('a large %s entry', (_, level) => {
  const content = Buffer.concat([randomBytes(1_000_000), Buffer.alloc(500_000, 'PIN ')]);
  const bytes = zipOf({ content }, { level });

  it('gives its start without the rest being read', async () => {
    const { zip, entry, bytesRead } = await watched(bytes);

    await (await openUnchecked(zip, entry)).read(0, 1000);

    expect(bytesRead()).toBeLessThan(100_000);
  });

  it('gives any piece, in any order', async () => {
    const { zip, entry } = await watched(bytes);
    const source = await openUnchecked(zip, entry);

    for (const offset of [999_950, 7, 1_499_990, 2_000_000]) {
      const piece = Buffer.from(await source.read(offset, 100));
      expect(piece).toEqual(content.subarray(offset, offset + 100));
    }
  });
});

it('salvages the entries before a cut', async () => {
  const zip = Buffer.from(zipOf({ first: 'one', second: 'two', third: 'three' }));
  const cut = zip.subarray(0, zip.indexOf('third'));

  expect(await unzip(cut, salvageZip)).toEqual({ first: 'one', second: 'two' });
});
