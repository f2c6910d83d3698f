import { BackupOutdatedError, eraseAndRestore, saveToStartAgain } from './startAgain';
import { unlockWithPassword } from './unlock';
import { FRONT, vaultWithPhotos, wholePhotosIn } from '../../test/backupZips';
import { makeEntry, manyEntries } from '../../test/entries';
import { damagePart } from '../../test/files';
import { NEW_PASSWORD, startAgain } from '../../test/startingAgain';
import { openVault, PASSWORD, reopen, restart, titlesOf } from '../../test/stores';

async function forgottenVault(options = {}) {
  const photos = await vaultWithPhotos({ withBiometrics: true, ...options });
  return { ...photos, folder: photos.app.phone.folders.queuePick() };
}

it('brings the photos back under the new password', async () => {
  const { app, ...photos } = await forgottenVault();

  await startAgain(app);

  const reopened = await reopen(app, NEW_PASSWORD);
  expect(await wholePhotosIn(reopened, photos)).toEqual(['front.jpg', 'back.jpg']);
});

it('leaves a vault that the old password does not open', async () => {
  const { app } = await forgottenVault();

  await startAgain(app);

  expect(await unlockWithPassword(await restart(app), PASSWORD)).toBe(false);
});

it('brings back more entries than the free plan allows', async () => {
  const app = await openVault({ entries: manyEntries(8), withBiometrics: true });
  app.phone.folders.queuePick();

  await startAgain(app);

  expect(await app.vault.whenLoaded()).toHaveLength(8);
});

it('keeps an immediate auto-lock', async () => {
  const { app } = await forgottenVault({ settings: { autoLockSeconds: 0 } });

  await startAgain(app);

  expect(app.settings.getState().autoLockSeconds).toBe(0);
});

it('saves nothing unless biometrics confirm the owner', async () => {
  const { app, folder } = await forgottenVault();
  app.phone.biometrics.changeEnrolment();

  expect(await saveToStartAgain(app, NEW_PASSWORD)).toBe('notConfirmed');
  expect(folder.files.size).toBe(0);
});

it('refuses and removes a copy that the folder cut off', async () => {
  const { app, folder } = await forgottenVault();
  folder.cutsOffNextWrite = true;

  await expect(saveToStartAgain(app, NEW_PASSWORD)).rejects.toThrow();
  expect(folder.files.size).toBe(0);
});

it.each(['ios', 'android'])('keeps a backup of the same day on %s', async (platform) => {
  const { app, folder } = await forgottenVault({ platform });
  await saveToStartAgain(app, NEW_PASSWORD);
  app.phone.folders.queuePick(folder);

  await saveToStartAgain(app, NEW_PASSWORD);

  expect(folder.files.size).toBe(2);
});

it('names a file that did not get into the backup', async () => {
  const { app, front } = await forgottenVault();
  await damagePart(app.phone, front.file);

  expect(await saveToStartAgain(app, NEW_PASSWORD)).toMatchObject({ lackingFiles: [FRONT] });
});

it('does not erase a vault that has changed since the backup', async () => {
  const { app } = await forgottenVault();
  const saved = await saveToStartAgain(app, NEW_PASSWORD);
  await app.vault.change((transaction) => transaction.save(makeEntry({ title: 'Visa' })));

  await expect(eraseAndRestore(app, saved)).rejects.toThrow(BackupOutdatedError);
  expect(titlesOf(app)).toContain('Visa');
});

it.each([
  ['starred', (vault, id) => vault.mark(id, (entry) => ({ ...entry, favorite: true }))],
  ['deleted', (vault, id) => vault.remove(id)],
])('does not erase a vault whose entry was %s since the backup', async (_, change) => {
  const { app } = await forgottenVault();
  const saved = await saveToStartAgain(app, NEW_PASSWORD);
  await change(app.vault, app.vault.getState().entries[0].id);

  await expect(eraseAndRestore(app, saved)).rejects.toThrow(BackupOutdatedError);
});
