import {
  hasArrivedWhole,
  importFromApp,
  pickAppExport,
  previewImport,
  splitOffer,
  VaultTooLargeError,
} from './importFromApp';
import { makeEntry, manyEntries } from '../../test/entries';
import { bytesOf, zipOf } from '../../test/importing';
import { openVault, reopen, titlesOf } from '../../test/stores';
import { MAX_IMPORT_BYTES } from '../backup/backupFile';
import { ImportError } from '../importers/importError';
import { filesNamedBy } from '../vault/model/fileRef';
import { PlanLimitError } from '../vault/plan';

const SHEET = 'Title,PIN\nBike lock,0042\nSafe,7310\nLocker,1185';

const previewOf = (app, text = SHEET) =>
  previewImport(app, { name: 'pins.csv', bytes: bytesOf(text) });

function add(app, preview, ticked = preview.offered) {
  return importFromApp(app, preview, new Set(ticked.map(({ id }) => id)));
}

it('adds only the ticked entries', async () => {
  const app = await openVault();
  const preview = await previewOf(app);

  await add(app, preview, [preview.offered[1]]);

  expect(titlesOf(await reopen(app))).toEqual(['Safe']);
});

it('offers nothing of a file that was imported before', async () => {
  const app = await openVault();

  await add(app, await previewOf(app));

  expect((await previewOf(app)).offered).toEqual([]);
});

it('passes over entries that arrived after the preview', async () => {
  const app = await openVault();
  const preview = await previewOf(app);
  await add(app, await previewOf(app, 'Title,PIN\nSafe,7310'));

  expect(await add(app, preview)).toBe(2);
});

it('adds the second of two equal items to a vault that holds the first', async () => {
  const app = await openVault();
  await add(app, await previewOf(app, 'Title,PIN\nSafe,7310'));

  await add(app, await previewOf(app, 'Title,PIN\nSafe,7310\nSafe,7310'));

  expect(titlesOf(app)).toEqual(['Safe', 'Safe']);
});

it('adds none when the free plan lacks room for all', async () => {
  const app = await openVault({ entries: manyEntries(3) });

  await expect(add(app, await previewOf(app))).rejects.toThrow(PlanLimitError);

  expect(titlesOf(app)).toHaveLength(3);
});

it('adds none when a write fails midway', async () => {
  const app = await openVault({ isPro: true });
  const entries = manyEntries(120);
  app.phone.faults.failWrite(2);

  await expect(add(app, { entries, doubtful: [] }, entries)).rejects.toThrow('disk');

  expect(titlesOf(await reopen(app))).toEqual([]);
});

it('refuses what would make the vault too large to export', async () => {
  const entries = [makeEntry({ title: 'x'.repeat((MAX_IMPORT_BYTES * 3) / 4) })];
  await expect(add(await openVault(), { entries, doubtful: [] }, entries)).rejects.toThrow(
    VaultTooLargeError,
  );
});

it('refuses a file past the size limit', async () => {
  const app = await openVault();
  app.phone.files.queuePick('film.mov', new Uint8Array(MAX_IMPORT_BYTES + 1));

  await expect(pickAppExport(app)).rejects.toThrow(new ImportError('tooLarge'));
});

describe('an export with an attachment', () => {
  const login = { type: 1, name: 'Tax', login: { password: 'kelp-58' } };

  async function importZip(app, moreFiles = {}) {
    const data = JSON.stringify({ encrypted: false, items: [login] });
    const bytes = zipOf({ 'data.json': data, 'attachments/Tax/codes.txt': '4410', ...moreFiles });
    const preview = await previewImport(app, { name: 'export.zip', bytes });
    const added = await importFromApp(app, preview, new Set(preview.offered.map(({ id }) => id)));
    return { preview, added };
  }

  it('brings the file into the vault', async () => {
    const app = await openVault();

    await importZip(app);

    const [file] = filesNamedBy(app.vault.getState().entries);
    expect(Buffer.from(await app.files.open(file)).toString()).toBe('4410');
  });

  it('adds nothing the second time', async () => {
    const app = await openVault();
    await importZip(app);

    expect((await importZip(app)).added).toBe(0);
  });

  it.each([
    [true, {}],
    [false, { 'stray.txt': 'text' }],
  ])('has arrived whole (%s) only when nothing is left behind', async (isWhole, moreFiles) => {
    const { preview, added } = await importZip(await openVault(), moreFiles);

    expect(hasArrivedWhole(preview, added)).toBe(isWhole);
  });
});

describe('a copy of an imported text file under another name', () => {
  async function previewCopy(app) {
    const bytes = bytesOf('Shed 0042');
    await add(app, await previewImport(app, { name: 'codes.txt', bytes }));
    return previewImport(app, { name: 'codes (1).txt', bytes });
  }

  it('starts unticked', async () => {
    const preview = await previewCopy(await openVault());
    expect(splitOffer(preview)).toMatchObject({ sure: [], lookAlikes: [{ title: 'codes (1)' }] });
  });

  it('is added once it is ticked', async () => {
    const app = await openVault();
    expect(await add(app, await previewCopy(app))).toBe(1);
  });
});

it('knows an imported attachment again after the vault was reopened', async () => {
  const file = '<en-export><note><resource><data>MTExMQ==</data></resource></note></en-export>';
  const app = await openVault();
  await add(app, await previewOf(app, file));

  expect((await previewOf(await reopen(app), file)).offered).toEqual([]);
});
