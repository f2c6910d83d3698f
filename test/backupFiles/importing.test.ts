import { unzipSync } from 'fflate';

import { mergeBackup, replaceWithBackup } from '../../src/actions/importBackup';
import { sourceOf } from '../../src/lib/byteSource';
import { sealPiece } from '../../src/vault/files/parts';
import { PlanLimitError } from '../../src/vault/plan';
import { backupOf } from '../backups';
import { exportedPhotos, FRONT, openToImport, wholePhotosIn, zippedWithout } from '../backupZips';
import { makeEntry, makeField, manyEntries } from '../entries';
import { damagePart, databaseOf } from '../files';
import { withBitFlipped } from '../mutations';
import { nodeCrypto } from '../phone/crypto';
import { openVault, reopen } from '../stores';

const BOTH = ['front.jpg', 'back.jpg'];

describe.each(Object.entries({ mergeBackup, replaceWithBackup }))('%s', (_, action) => {
  const importInto = async (app, bytes) => action(app, await openToImport(app, bytes));

  it('brings files that outlast a restart and a sweep', async () => {
    const photos = await exportedPhotos();
    const app = await openVault();

    await importInto(app, photos.zip);

    const reopened = await reopen(app);
    await reopened.files.sweep();
    expect(await wholePhotosIn(reopened, photos)).toEqual(BOTH);
  });

  it('names a file that the backup lacks, and brings the rest', async () => {
    const { front, zip } = await exportedPhotos();

    const outcome = await importInto(await openVault(), zippedWithout(zip, front));

    expect(outcome).toMatchObject({ added: [{}], restoredFileCount: 1, lackingFiles: [FRONT] });
  });

  it.each([
    ['has a damaged part', ({ phone }, file) => damagePart(phone, file)],
    [
      'is no database any more',
      ({ phone }, file) => databaseOf(phone, file).replaceWith(Buffer.alloc(9000, 7)),
    ],
    ['is missing', ({ files }, file) => files.stored.erase([file.id])],
  ])('heals a file that %s, although its entry is unchanged', async (_, spoil) => {
    const { app, ...photos } = await exportedPhotos();
    await spoil(app, photos.front.file);

    const outcome = await importInto(app, photos.zip);

    expect(outcome).toMatchObject({ overwritten: [], restoredFileCount: 1 });
    expect(await wholePhotosIn(app, photos)).toEqual(BOTH);
  });

  it('heals a file from a backup that is damaged in another part of it', async () => {
    const { app, ...photos } = await exportedPhotos();
    await damagePart(app.phone, photos.front.file, 1);

    const { lackingFiles } = await importInto(app, withBitFlipped(photos.zip, 8 * 50_000));

    expect(lackingFiles).toEqual([]);
    expect(await wholePhotosIn(app, photos)).toEqual(BOTH);
  });

  it('misses no file that the device has whole', async () => {
    const { app, zip } = await exportedPhotos();

    const outcome = await importInto(app, unzipSync(zip)['backup.json']);

    expect(outcome).toMatchObject({ restoredFileCount: 0, lackingFiles: [] });
  });

  it('keeps the vault’s file when the backup has another under its ID', async () => {
    const { app, ...photos } = await exportedPhotos();
    const file = { ...photos.back.file, id: photos.front.file.id };
    const sealed = await sealPiece(nodeCrypto, file, 0, photos.back.content.bytes);
    const backup = backupOf([makeEntry({ fields: [makeField({ file })] })]);

    await action(app, { ...backup, files: { open: async () => sourceOf(sealed) } });

    expect(await wholePhotosIn(app, photos)).toEqual(BOTH);
  });
});

it('brings the files of a version that a merge keeps as a conflict copy', async () => {
  const photos = await exportedPhotos();
  const [passport] = photos.app.vault.getState().entries;
  const app = await openVault({ entries: [{ ...passport, fields: [], revision: 9 }] });

  await mergeBackup(app, await openToImport(app, photos.zip));

  await app.files.sweep();
  expect(await wholePhotosIn(app, photos)).toEqual(BOTH);
});

it('refuses a merge past the free plan before it copies any file', async () => {
  const { zip } = await exportedPhotos();
  const app = await openVault({ entries: manyEntries(5) });
  const onProgress = jest.fn();

  const merging = mergeBackup(app, await openToImport(app, zip), onProgress);

  await expect(merging).rejects.toThrow(PlanLimitError);
  expect(onProgress).not.toHaveBeenCalled();
});

it('deletes the picker’s copy of a JSON file as soon as it is read', async () => {
  const { app, zip } = await exportedPhotos();

  await openToImport(app, unzipSync(zip)['backup.json']);

  expect(app.phone.files.cache.size).toBe(0);
});
