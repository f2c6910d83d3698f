import { addPickedFile, addPickedPhotos, rotatePicture } from './bringFiles';
import { unlockWithPassword } from './unlock';
import { entryIn } from '../../test/editing';
import { pinEntry } from '../../test/entries';
import { attach, makeContent, onEntry, opensAs, storedFileIds } from '../../test/files';
import { decodePicture, encodePicture, pictureContent } from '../../test/phone/pictures';
import { openVault, PASSWORD } from '../../test/stores';
import { VaultLockedError } from '../security/vaultKey';
import { UnreadablePictureError } from '../services/pictures';
import { fileFields } from '../vault/model/entry';
import { MAX_FILE_BYTES, MAX_FILES_PER_ENTRY } from '../vault/model/limits';

const safe = pinEntry('Safe', '4821');
const NOTHING = { fields: 0, stored: 0, cached: 0 };

const openSafe = (options = {}) => openVault({ entries: [safe], ...options });
const filesIn = (app) => fileFields(entryIn(app, safe.id));
const pictureIn = async (app, { file }) => decodePicture(await app.files.open(file));

function pickPhotos(app, photos = [encodePicture()]) {
  app.phone.pictures.queuePick(...photos);
  return addPickedPhotos(app, onEntry(safe), () => {});
}

function pickFile(app, { name, bytes, type } = makeContent()) {
  app.phone.files.queuePick(name, bytes, type);
  return addPickedFile(app, onEntry(safe));
}

async function whatIsLeft(app) {
  await app.files.sweep();
  const stored = await storedFileIds(app.phone);
  return { fields: filesIn(app).length, stored: stored.length, cached: app.phone.files.cache.size };
}

it('keeps a picked photo scaled, and without its location', async () => {
  const app = await openSafe();

  await pickPhotos(app, [encodePicture({ shows: 'a visa', location: 'home' })]);

  const kept = await pictureIn(app, filesIn(app)[0]);
  expect(kept).toEqual({ shows: 'a visa', width: 2400, height: 1800 });
});

it('numbers photos on from those that the entry has', async () => {
  const app = await openSafe();
  await pickPhotos(app);

  await pickPhotos(app, [encodePicture(), encodePicture()]);

  expect(filesIn(app).map(({ label }) => label)).toEqual(['Photo 1', 'Photo 2', 'Photo 3']);
});

it('adds several photos in one change', async () => {
  const app = await openSafe();
  const { revision } = entryIn(app, safe.id);

  await pickPhotos(app, [encodePicture(), encodePicture()]);

  expect(entryIn(app, safe.id).revision).toBe(revision + 1);
});

it('adds none of the photos when one will not decode', async () => {
  const app = await openSafe();

  const adding = pickPhotos(app, [encodePicture(), Uint8Array.of(0)]);

  await expect(adding).rejects.toThrow(UnreadablePictureError);
  expect(await whatIsLeft(app)).toEqual(NOTHING);
});

it('lets the user pick only as many photos as the entry has room for', async () => {
  const app = await openSafe();
  await pickPhotos(app);

  await pickPhotos(app, Array(MAX_FILES_PER_ENTRY).fill(encodePicture()));

  expect(filesIn(app)).toHaveLength(MAX_FILES_PER_ENTRY);
});

it('keeps a picked file byte for byte, even a photo', async () => {
  const app = await openSafe();
  const content = pictureContent('scan.jpg', { location: 'home' });

  await pickFile(app, content);

  expect(await opensAs(app, filesIn(app)[0].file, content)).toBe(true);
});

it('refuses a file by its size, without reading it', async () => {
  const app = await openSafe();

  const adding = pickFile(app, makeContent('film.mp4', MAX_FILE_BYTES + 1));

  await expect(adding).rejects.toMatchObject({ limit: 'fileTooLarge' });
  expect(app.phone.faults.calls).not.toContain('file.read');
  expect(await whatIsLeft(app)).toEqual(NOTHING);
});

describe.each([
  ['photos', pickPhotos],
  ['a file', pickFile],
])('picking %s', (_, pick) => {
  it("deletes the picker's copy at once", async () => {
    const app = await openSafe();

    await pick(app);

    expect(app.phone.files.cache.size).toBe(0);
  });

  it("does not trip Android's immediate auto-lock", async () => {
    const app = await openSafe({ platform: 'android', settings: { autoLockSeconds: 0 } });

    await pick(app);

    expect(filesIn(app)).toHaveLength(1);
  });

  it('leaves nothing when the vault was locked under the picker', async () => {
    const app = await openSafe();
    app.phone.lifecycle.duringNextSystemUi(async () => {
      app.session.lock('app');
      await unlockWithPassword(app, PASSWORD);
    });

    await expect(pick(app)).rejects.toThrow(VaultLockedError);
    expect(await whatIsLeft(app)).toEqual(NOTHING);
  });

  it('adds all or nothing, whichever write fails', async () => {
    const rehearsal = await openSafe();
    const writesBefore = rehearsal.phone.faults.writes.length;
    let writes;
    rehearsal.vault.onChange(
      () => (writes ??= rehearsal.phone.faults.writes.length - writesBefore),
    );
    await pick(rehearsal);
    expect(writes).toBeGreaterThan(3);

    for (let nth = 1; nth <= writes; nth += 1) {
      const app = await openSafe();
      app.phone.faults.failWrite(nth);
      const wasAdded = await pick(app).catch(() => false);
      expect(await whatIsLeft(app)).toEqual(
        wasAdded ? { ...NOTHING, fields: 1, stored: 1 } : NOTHING,
      );
    }
  });
});

it('rotates a picture into a new file, named for its new type', async () => {
  const app = await openSafe();
  const before = await attach(app, safe, { ...pictureContent('scan.heic'), type: 'image/heic' });

  await rotatePicture(app, onEntry(safe), before, 90);

  const [after] = filesIn(app);
  expect(after.file.id).not.toBe(before.file.id);
  expect(after.file).toMatchObject({ name: 'scan.jpg', type: 'image/jpeg' });
  expect(await pictureIn(app, after)).toMatchObject({ width: 3000, height: 4000 });
});
