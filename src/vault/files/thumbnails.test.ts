import { pinEntry } from '../../../test/entries';
import { attach, databaseOf, makeContent } from '../../../test/files';
import { decodePicture, pictureContent } from '../../../test/phone/pictures';
import { openVault, PASSWORD, reopen } from '../../../test/stores';
import { unlockWithPassword } from '../../actions/unlock';
import { pause } from '../../lib/slices';
import { VaultLockedError } from '../../security/vaultKey';

const safe = pinEntry('Safe', '4821');

async function vaultWith(content = pictureContent()) {
  const app = await openVault({ entries: [safe] });
  const { file } = await attach(app, safe, content);
  return { app, file };
}

const thumbnailOf = (app, file) => app.thumbnails.open(file, app.session.vault().key);
const redrawings = ({ phone }) => phone.faults.calls.filter((call) => call === 'pictures.redraw');

/** Starts on a thumbnail, and holds it up while its picture is being decoded. */
async function startMaking(app, file) {
  const release = app.phone.faults.hold('pictures.redraw');
  const making = thumbnailOf(app, file);
  while (redrawings(app).length === 0) await pause();
  return () => {
    release();
    return making;
  };
}

it('makes a small picture of a photo', async () => {
  const { app, file } = await vaultWith();

  const thumbnail = decodePicture(await thumbnailOf(app, file));

  expect(thumbnail).toEqual({ shows: 'a passport', width: 128, height: 96 });
});

it('makes it only once, also across a restart', async () => {
  const { app, file } = await vaultWith();
  const [first] = await Promise.all([thumbnailOf(app, file), thumbnailOf(app, file)]);

  expect(await thumbnailOf(await reopen(app), file)).toEqual(first);
  expect(redrawings(app)).toHaveLength(1);
});

it('stores it sealed', async () => {
  const { app, file } = await vaultWith();

  await thumbnailOf(app, file);

  expect(Buffer.from(databaseOf(app.phone, file).bytes()).includes('a passport')).toBe(false);
});

it('makes one at a time', async () => {
  const { app, file } = await vaultWith();
  const second = await attach(app, safe, pictureContent());
  const finish = await startMaking(app, file);

  const waiting = thumbnailOf(app, second.file);
  await pause(50);

  expect(redrawings(app)).toHaveLength(1);
  await Promise.all([finish(), waiting]);
});

it('gives an empty one for a picture that will not decode', async () => {
  const { app, file } = await vaultWith(makeContent('broken.jpg', 100));

  expect(await thumbnailOf(app, file)).toHaveLength(0);
});

it('gives null for a file that is not on this device', async () => {
  const { app, file } = await vaultWith(makeContent('visa.pdf', 100, 'application/pdf'));
  await app.files.stored.erase([file.id]);

  expect(await thumbnailOf(app, file)).toBeNull();
});

it('gives nothing out when the vault locks meanwhile', async () => {
  const { app, file } = await vaultWith();
  const finish = await startMaking(app, file);

  app.session.lock('user');

  await expect(finish()).rejects.toThrow(VaultLockedError);
});

it('tries again after a lock cut it short', async () => {
  const { app, file } = await vaultWith();
  const finish = await startMaking(app, file);
  app.session.lock('user');
  await finish().catch(() => undefined);

  await unlockWithPassword(app, PASSWORD);

  expect(decodePicture(await thumbnailOf(app, file)).shows).toBe('a passport');
});

it('tries again after a lock cut it short and the app was restarted', async () => {
  const { app, file } = await vaultWith();
  const finish = await startMaking(app, file);
  app.session.lock('user');
  await finish().catch(() => undefined);

  expect(decodePicture(await thumbnailOf(await reopen(app), file)).shows).toBe('a passport');
});

it('does not decode a picture again that the app died on', async () => {
  const { app, file } = await vaultWith();
  await startMaking(app, file);

  expect(await thumbnailOf(await reopen(app), file)).toHaveLength(0);
});
