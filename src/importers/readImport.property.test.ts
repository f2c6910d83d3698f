import fc from 'fast-check';
import Papa from 'papaparse';

import { ImportError } from './importError';
import { bytesOf, fitsTheVault, fixture, read, zipOf } from '../../test/importing';
import { applyEdit, withBitFlipped } from '../../test/mutations';
import { propertyRuns } from '../../test/propertyRuns';
import { contentOf } from '../vault/model/content';

const JSON_FILES = [
  'bitwarden',
  'bitwardenProtected',
  'enpass',
  'googleKeep',
  'keeper',
  'onePassword',
  'protonPass',
  'safariCards',
  'simplenote',
  'standardNotes',
].map((name) => fixture(`${name}.json`));
const FILES = [
  ...JSON_FILES,
  fixture('keePass.xml'),
  fixture('lastPass.csv'),
  fixture('nordPass.csv'),
  fixture('enpass.csv'),
  fixture('evernote.enex'),
  fixture('keeper.csv'),
  fixture('mSecure.csv'),
  fixture('mSecure3.csv'),
  fixture('protonPass.csv'),
  fixture('roboForm.csv'),
  fixture('safeInCloud.xml'),
  '# Shed\n* [X] Code 0042\n![Lock](lock%20a.png)',
  zipOf({ 'export.data': fixture('onePassword.json') }),
  zipOf({ 'a.csv': fixture('nordPass.csv'), 'b.csv': 'Title,PIN\nGym,1' }, { level: 0 }),
];
const SYNTAX = [...'"\',;\t\r\n<>/&{}[]:\\-9', '<Entry>', '</Entry>', '<![CDATA[', '&#99999999;'];

const insertion = fc.oneof(
  fc.constantFrom('', ...SYNTAX).map(bytesOf),
  fc.uint8Array({ maxLength: 4 }),
);
const position = fc.noBias(fc.nat());
const edit = fc.record({ position, insertion, removed: fc.option(fc.nat(40), { freq: 2 }) });
const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom('__proto__', 'constructor', ' ', 1e300, -1, 'x'.repeat(10_001), { toString: 1 }),
);

function placesIn(parent) {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.keys(parent).flatMap((key) => [{ parent, key }, ...placesIn(parent[key])]);
}

function replaceValue(file, position, value) {
  const json = JSON.parse(file);
  const places = placesIn(json);
  const { parent, key } = places[position % places.length];
  parent[key] = value;
  return JSON.stringify(json);
}

async function isReadOrRefused(file) {
  try {
    const { entries } = await read(file, { password: 'file password' });
    return entries.every(fitsTheVault);
  } catch (error) {
    if (error instanceof ImportError) return true;
    throw error;
  }
}

describe('readImport', () => {
  it('answers changed bytes with valid entries or a refusal', async () => {
    const edits = fc.array(edit, { minLength: 1, maxLength: 3 });
    const property = fc.asyncProperty(fc.constantFrom(...FILES), edits, (file, changes) =>
      isReadOrRefused(changes.reduce(applyEdit, bytesOf(file))),
    );
    await fc.assert(property, propertyRuns(500));
  });

  it('imports no altered value, whichever bit of a 1PUX is changed', async () => {
    const zip = zipOf({ 'export.data': fixture('onePassword.json') });
    const outcomeOf = (file) =>
      read(file).then(
        ({ entries }) => entries.map(contentOf),
        (error) => error.name,
      );
    const outcomes = [await outcomeOf(zip), 'ImportError'];

    const property = fc.asyncProperty(position, async (bit) => {
      expect(outcomes).toContainEqual(await outcomeOf(withBitFlipped(zip, bit % (zip.length * 8))));
    });
    await fc.assert(property, propertyRuns(500));
  });

  it('answers any value in any place of a JSON export with valid entries or a refusal', async () => {
    const files = fc.constantFrom(...JSON_FILES);
    const property = fc.asyncProperty(files, position, oddValue, (file, at, value) =>
      isReadOrRefused(replaceValue(file, at, value)),
    );
    await fc.assert(property, propertyRuns(500));
  });

  it('keeps any text in a cell as it is', async () => {
    const unit = fc.oneof(fc.constantFrom(...'",;\t\n '), fc.string({ unit: 'grapheme' }));
    const cell = fc.string({ unit, maxLength: 4 }).filter((text) => text.trim() !== '');
    const delimiters = fc.constantFrom(',', ';', '\t');
    const property = fc.asyncProperty(cell, cell, delimiters, async (Password, Box, delimiter) => {
      const { entries } = await read(Papa.unparse([{ Title: 'It', Password, Box }], { delimiter }));
      expect(entries).toMatchObject([{ fields: [{ value: Password }, { value: Box }] }]);
    });
    await fc.assert(property, propertyRuns(200));
  });
});
