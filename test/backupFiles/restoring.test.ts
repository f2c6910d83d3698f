import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { pickBackup } from '../../src/actions/importBackup';
import { restoreBackup } from '../../src/actions/restoreBackup';
import { BackupError, MAX_IMPORT_BYTES } from '../../src/backup/backupFile';
import {
  BACK,
  cancellingAt,
  exportedPhotos,
  FRONT,
  openToRestore,
  wholePhotosIn,
  zippedAgain,
  zippedWithout,
} from '../backupZips';
import { makeContent, storedFileIds } from '../files';
import { zipOf } from '../importing';
import { withBitFlipped } from '../mutations';
import { propertyRuns } from '../propertyRuns';
import { openVault, PASSWORD } from '../stores';

const FLAGS_AT = 8;
const CRC_AT = 16;

let photos;
beforeAll(async () => {
  photos = await exportedPhotos();
});

/** Restores on a new phone, and tells what came back and what was named as lacking. */
async function outcomeOf(bytes, original = photos) {
  const app = await openToRestore(bytes);
  let lacking = [];
  await restoreBackup(app, PASSWORD, undefined, async (files) => (lacking = files));
  const entries = await app.vault.whenLoaded();
  return { entries, whole: await wholePhotosIn(app, original), lacking };
}

function allBut(lacking, { app } = photos) {
  const whole = [FRONT, BACK].filter((photo) => !lacking.includes(photo));
  return { entries: app.vault.getState().entries, whole: whole.map(({ label }) => label), lacking };
}

it('brings back the entries and their files', async () => {
  expect(await outcomeOf(photos.zip)).toEqual(allBut([]));
});

describe('a backup that was unzipped and zipped again', () => {
  it.each([
    ['with deflate', (name) => name],
    ['inside folders', (name) => `Sicherung für Ines/2027/${name}`],
    ['with backslashes', (name) => `Backup/${name}`.replaceAll('/', '\\')],
    ['by macOS', (name) => `My old backup/${name}`, { '__MACOSX/backup.json': 'x' }],
  ])('restores the same %s', async (_, ...[rename, added]) => {
    expect(await outcomeOf(zippedAgain(photos.zip, rename, added))).toEqual(allBut([]));
  });
});

describe('a backup with something wrong', () => {
  it('names a missing file, and restores the rest', async () => {
    expect(await outcomeOf(zippedWithout(photos.zip, photos.front))).toEqual(allBut([FRONT]));
  });

  it('names a damaged file, and restores the rest', async () => {
    expect(await outcomeOf(withBitFlipped(photos.zip, 8 * 50_000))).toEqual(allBut([FRONT]));
  });

  it('names a file that no longer inflates, and restores the rest', async () => {
    const zip = Buffer.from(zippedAgain(photos.zip));
    zip[zip.indexOf(photos.front.path) + photos.front.path.length] = 0xff;

    expect(await outcomeOf(zip)).toEqual(allBut([FRONT]));
  });

  it('takes no file for another', async () => {
    const { front, back, zip } = photos;
    const swapped = { [front.path]: back.path, [back.path]: front.path };

    const outcome = await outcomeOf(zippedAgain(zip, (name) => swapped[name] ?? name));

    expect(outcome).toEqual(allBut([FRONT, BACK]));
  });

  it('gives the entries when only backup.json is picked', async () => {
    expect(await outcomeOf(unzipSync(photos.zip)['backup.json'])).toEqual(allBut([FRONT, BACK]));
  });

  it('gives what comes before a cut', async () => {
    expect(await outcomeOf(photos.zip.subarray(0, -700))).toEqual(allBut([BACK]));
  });

  it('gives everything when only the directory is wrong', async () => {
    const bit = 8 * (directoryOffsetOf(photos.zip) + CRC_AT);

    expect(await outcomeOf(withBitFlipped(photos.zip, bit))).toEqual(allBut([]));
  });

  it('makes no vault and keeps no file when the user will not do without one', async () => {
    const app = await openToRestore(zippedWithout(photos.zip, photos.front));

    await expect(restoreBackup(app, PASSWORD, undefined, cancellingAt(1))).rejects.toThrow();

    expect(app.session.getState().phase).toBe('noVault');
    expect(await storedFileIds(app.phone)).toEqual([]);
  });
});

it('leaves a lost vault’s files alone when it is cancelled', async () => {
  const app = await openToRestore(photos.zip);
  const { id } = await app.files.stored.add(makeContent());

  await expect(restoreBackup(app, PASSWORD, cancellingAt(4))).rejects.toThrow();

  expect(await storedFileIds(app.phone)).toEqual([id]);
});

function directoryOffsetOf(zip) {
  return zip.readUInt32LE(zip.length - 6);
}

/** As `zip -e` marks it: encrypted, and with its sizes after the data. */
function markedEncrypted(zip) {
  const marked = Buffer.from(zip);
  marked[FLAGS_AT - 2] = marked[directoryOffsetOf(zip) + FLAGS_AT] = 0b1001;
  return marked;
}

it.each([
  ['is cut off within its entries', 'damaged', (zip) => zip.subarray(0, 500)],
  ['has a password of its own', 'unsupported', markedEncrypted],
  ['holds no backup', 'invalid', () => zipOf({ 'photo.jpg': 'x' })],
  [
    'unpacks past the limit',
    'tooLarge',
    () => zipOf({ 'backup.json': new Uint8Array(MAX_IMPORT_BYTES + 1) }, { level: 1 }),
  ],
])('refuses a ZIP that %s as %s, and deletes the picker’s copy', async (_, reason, spoil) => {
  const app = await openVault();
  app.phone.files.queuePick('backup.zip', spoil(photos.zip));

  await expect(pickBackup(app)).rejects.toThrow(new BackupError(reason));

  expect(app.phone.files.cache.size).toBe(0);
});

it('restores nothing altered and names all that it lacks, whichever bit is changed', async () => {
  const small = await exportedPhotos({ sizes: [300, 0] });
  const outcomes = [[], [FRONT], [BACK]].map((lacking) => allBut(lacking, small));
  const bits = fc.noBias(fc.nat(small.zip.length * 8 - 1));

  const property = fc.asyncProperty(bits, async (bit) => {
    const outcome = await outcomeOf(withBitFlipped(small.zip, bit), small).catch(
      ({ name }) => name,
    );
    expect([...outcomes, 'BackupError']).toContainEqual(outcome);
  });
  await fc.assert(property, propertyRuns(300));
});
