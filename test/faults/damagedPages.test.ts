import fc from 'fast-check';

import { checkVaultFile, countUnreadable, repairVault } from '../../src/actions/repair';
import { PAGE_BYTES, recordsOnPage } from '../../src/vault/repair/sqliteRecords';
import { exportedContents } from '../backups';
import { reopenAndCheck, withPageZeroed } from '../damage';
import { makeEntry, manyEntries, roleField } from '../entries';
import { createPhone } from '../phone';
import { quickCrypto } from '../phone/crypto';
import { propertyRuns } from '../propertyRuns';
import { openVault, reopen } from '../stores';

const letter = makeEntry({ title: 'Letter', fields: [roleField('note', 'word '.repeat(1900))] });
const entries = [...manyEntries(199), letter];
let sound;

beforeAll(async () => {
  const app = await openVault({ entries, isPro: true });
  await checkVaultFile(app);
  const rows = await app.phone.database.all('SELECT id, ciphertext FROM entries');
  sound = {
    rows,
    file: app.phone.database.bytes(),
    settings: await app.phone.preferences.get('settings'),
  };
});

function openWith(file) {
  const phone = createPhone({ crypto: quickCrypto });
  phone.database.replaceWith(file);
  phone.preferences.values.set('settings', sound.settings);
  return reopenAndCheck({ phone });
}

/** The entries whose ciphertext still stands in the file in one piece. */
function intactIdsIn(file) {
  const bytes = Buffer.from(file);
  return sound.rows.filter(({ ciphertext }) => bytes.includes(ciphertext)).map(({ id }) => id);
}

const idsOf = (list) => list.map(({ id }) => id).sort();

async function expectAllThatIsLeft(file) {
  const app = await openWith(file);
  const shown = idsOf(app.vault.getState().entries);

  expect(shown).toEqual(expect.arrayContaining(intactIdsIn(file)));
  expect(countUnreadable(app)).toBe(entries.length - shown.length);
  expect(idsOf((await exportedContents(app)).entries)).toEqual(shown);
  await repairVault(app);
  expect(idsOf((await reopen(app)).vault.getState().entries)).toEqual(shown);
  app.phone.kill();
}

it('shows, counts, exports and repairs all that is left, whichever page is zeroed', async () => {
  for (let number = 1; number <= sound.file.length / PAGE_BYTES; number += 1) {
    await expectAllThatIsLeft(withPageZeroed(sound.file, number));
  }
});

it.each([0.3, 0.6, 0.99])('does so too for a file cut off at %d of its length', async (share) => {
  await expectAllThatIsLeft(sound.file.slice(0, sound.file.length * share));
});

it('loses no entry, however long, with the page that holds the schema', async () => {
  const app = await openWith(withPageZeroed(sound.file, 1));

  expect(idsOf(app.vault.getState().entries)).toEqual(idsOf(entries));
});

it('shows no altered entry when bytes anywhere in the rows are changed', async () => {
  const changes = fc.array(fc.tuple(fc.nat(sound.file.length - 1), fc.nat(255)), { minLength: 20 });

  const property = fc.asyncProperty(fc.noBias(changes), async (changed) => {
    const file = withPageZeroed(sound.file, 1);
    for (const [position, byte] of changed) file[position] = byte;

    const app = await openWith(file);

    const shown = app.vault.getState().entries;
    expect(shown.length).toBeGreaterThan(150);
    expect(shown).toEqual(shown.map(({ id }) => entries.find((entry) => entry.id === id)));
    app.phone.kill();
  });

  await fc.assert(property, propertyRuns(10));
});

describe('one changed byte that harms no row', () => {
  /** Where a leaf of the index by time begins. */
  function inIndex(file) {
    const isLeaf = (page) => {
      const records = recordsOnPage(file, page);
      return records.length > 20 && records[0].rowId === null && records[0].values.length === 3;
    };
    let page = 1;
    while (!isLeaf(page)) page += 1;
    return (page - 1) * PAGE_BYTES;
  }

  it.each([
    [
      'the name of a column',
      (file) => file.indexOf('ciphertext', file.indexOf('TABLE entries')),
      1,
    ],
    ['the version', () => 63, 2],
    ['the format', () => 47, 8],
    ["the number of an index page's cells", (file) => inIndex(file) + 4, 16],
    [
      'a time in the index',
      (file) => file.indexOf(letter.updatedAt.slice(0, 5), inIndex(file)) + 2,
      2,
    ],
  ])('hides no entry when it is in %s', async (_, positionIn, bits) => {
    const file = Buffer.from(sound.file);
    file[positionIn(file)] ^= bits;

    await expectAllThatIsLeft(file);
  });
});
