import { unzipSync } from 'fflate';

import { recordBackupSaved } from '../../src/actions/backupHealth';
import { readAll } from '../../src/lib/byteSource';
import { SEALED_PART_BYTES } from '../../src/vault/files/parts';
import { BACK, exportedPhotos, exportFrom, FRONT, vaultWithPhotos } from '../backupZips';
import { makeEntry } from '../entries';
import { damagePart } from '../files';
import { save } from '../history';
import { withBitFlipped } from '../mutations';

const namesIn = async ({ file }) => Object.keys(unzipSync(await readAll(file)));

/** Passes all that the app appends to an outgoing file through `change`. */
function interceptAppends({ phone }, change) {
  const { create } = phone.files;
  phone.files.create = async (...request) => {
    const file = await create(...request);
    return { ...file, append: (bytes) => file.append(change(bytes)) };
  };
}

it('writes a ZIP of the entries first, and then each file under its ID', async () => {
  const { app, front, back } = await vaultWithPhotos();

  const backup = await exportFrom(app);

  expect(backup.name).toMatch(/^innerpocket-[\d-]{10}\.zip$/);
  expect(await namesIn(backup)).toEqual(['backup.json', front.path, back.path]);
});

it('writes a file as its stored parts, end to end', async () => {
  const { app, front, zip } = await exportedPhotos();
  const parts = await Promise.all([0, 1].map((at) => app.files.stored.readPart(front.file, at)));

  expect(Buffer.concat(parts).equals(unzipSync(zip)[front.path])).toBe(true);
});

it('shows no title, name, key or content in the ZIP', async () => {
  const { front, zip } = await exportedPhotos();
  const secrets = ['Passport', 'front.jpg', front.file.key, front.content.bytes.subarray(0, 16)];

  expect(secrets.filter((secret) => zip.includes(secret))).toEqual([]);
});

it('writes a file once, although two entries name it', async () => {
  const { app } = await vaultWithPhotos();
  const before = await exportFrom(app);
  await save(app, makeEntry({ fields: app.vault.getState().entries[0].fields }));

  const after = await exportFrom(app);

  expect(after.size - before.size).toBeLessThan(5000);
});

it('writes no more than a part at a time', async () => {
  const { app } = await vaultWithPhotos();
  const appended = jest.fn((bytes) => bytes);
  interceptAppends(app, appended);

  await exportFrom(app);

  expect(Math.max(...appended.mock.calls.map(([{ length }]) => length))).toBe(SEALED_PART_BYTES);
});

it('does not offer a ZIP in which the disk altered a file', async () => {
  const { app } = await vaultWithPhotos();
  interceptAppends(app, (bytes) =>
    bytes.length === SEALED_PART_BYTES ? withBitFlipped(bytes, 999) : bytes,
  );

  await expect(exportFrom(app)).rejects.toThrow('not read back');

  expect(app.phone.files.cache.size).toBe(0);
});

it('names a damaged file, and exports the rest', async () => {
  const { app, front, back } = await vaultWithPhotos();
  await damagePart(app.phone, front.file, 1);

  const backup = await exportFrom(app);

  expect(backup.lackingFiles).toEqual([FRONT]);
  expect(await namesIn(backup)).toEqual(['backup.json', back.path]);
});

it('names a file that has not arrived', async () => {
  const { app, back } = await vaultWithPhotos();
  await app.files.stored.erase([back.file.id]);

  expect((await exportFrom(app)).lackingFiles).toEqual([BACK]);
});

it('goes on counting a file that it left out as not backed up', async () => {
  const { app, back } = await vaultWithPhotos();
  await app.files.stored.erase([back.file.id]);

  await recordBackupSaved(app, await exportFrom(app));

  expect(app.settings.getState().changesSinceExport).toBe(1);
});

it('reports progress that only rises, to the end', async () => {
  const { app } = await vaultWithPhotos();
  const fractions = [];

  await exportFrom(app, (done, total) => fractions.push(done / total));

  expect(fractions).toEqual(fractions.toSorted());
  expect(fractions.at(-1)).toBe(1);
});
