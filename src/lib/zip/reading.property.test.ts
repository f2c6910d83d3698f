import fc from 'fast-check';

import { ZipError } from './format';
import { listZip, salvageZip } from './listZip';
import { zipOf } from '../../../test/importing';
import { applyEdit, withBitFlipped } from '../../../test/mutations';
import { propertyRuns } from '../../../test/propertyRuns';
import { sampleZip, unzip } from '../../../test/zips';

const FILES = { 'a.csv': 'Title,PIN\nGym,0042\n'.repeat(9), 'b.zip': zipOf({ 'a.csv': 'inner' }) };
const ZIPS = [
  zipOf(FILES),
  zipOf(FILES, { level: 0 }),
  ...['zip64', 'streamed', 'comment', 'dosName'].map(sampleZip),
];

const insertion = fc.oneof(
  fc.uint8Array({ maxLength: 8 }),
  fc
    .constantFrom('00000000', 'ffffffff', 'ffff', '504b0102', '504b0304', '504b0506', '504b0607')
    .map((hex) => Buffer.from(hex, 'hex')),
);
const edit = fc.record({
  position: fc.noBias(fc.nat()),
  insertion,
  // Mostly it overwrites, which leaves the offsets right and so gets furthest.
  removed: fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, fc.nat(500)),
});

/** None when the ZIP is refused. Empty files do not count, since a misspelt folder is one. */
async function contentsOf(zip, list = listZip) {
  try {
    return Object.values(await unzip(zip, list)).filter((content) => content !== '');
  } catch (error) {
    if (error instanceof ZipError) return [];
    throw error;
  }
}

it('gives all the contents or none, whichever bit is changed', async () => {
  for (const zip of ZIPS) {
    const outcomes = [await contentsOf(zip), []];
    for (let bit = 0; bit < zip.length * 8; bit++) {
      expect(outcomes).toContainEqual(await contentsOf(withBitFlipped(zip, bit)));
    }
  }
});

it('answers changed bytes with unaltered contents or a refusal', async () => {
  const edits = fc.array(edit, { minLength: 1, maxLength: 4 });
  const lists = fc.constantFrom(listZip, salvageZip);
  const property = fc.asyncProperty(
    fc.constantFrom(...ZIPS),
    edits,
    lists,
    async (zip, changes, list) => {
      const contents = await contentsOf(changes.reduce(applyEdit, zip), list);
      expect(await contentsOf(zip)).toEqual(expect.arrayContaining(contents));
    },
  );
  await fc.assert(property, propertyRuns(1000));
});
