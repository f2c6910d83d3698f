import { checkBackup, verdictOf } from './checkBackup';
import { pickBackup } from './importBackup';
import { BACKUP_PASSWORD, queueBackup } from '../../test/backups';
import { exportedPhotos, FRONT } from '../../test/backupZips';
import { makeEntry } from '../../test/entries';
import { untilIdle } from '../../test/faults/drivers';
import { openVault } from '../../test/stores';

const checkQueued = async (app) => checkBackup(app, await pickBackup(app), BACKUP_PASSWORD);

function checkZip({ app, zip }) {
  app.phone.files.queuePick('backup.zip', zip);
  return checkQueued(app);
}

it('finds that a fresh backup matches', async () => {
  expect(verdictOf(await checkZip(await exportedPhotos()))).toBe('matches');
});

it('names what is newer or missing on each side', async () => {
  const app = await openVault({
    entries: ['Bike', 'Safe', 'Wi-Fi'].map((title) => makeEntry({ title })),
  });
  const held = (title) => app.vault.getState().entries.find((entry) => entry.title === title);
  await queueBackup(app.phone, [
    { ...held('Bike'), title: 'Old bike', updatedAt: '2020-01-01T00:00:00.000Z' },
    { ...held('Safe'), title: 'New safe', revision: 9 },
    makeEntry({ title: 'Locker' }),
  ]);

  expect((await checkQueued(app)).titles).toEqual({
    newerInVault: ['Bike'],
    newerInBackup: ['Safe'],
    onlyInVault: ['Wi-Fi'],
    onlyInBackup: ['Locker'],
  });
});

it('names a file with one changed byte, although the vault has it whole', async () => {
  const { app, zip } = await exportedPhotos();
  zip[zip.length >> 1] ^= 1;

  expect(await checkZip({ app, zip })).toMatchObject({ fileCount: 2, lackingFiles: [FRONT] });
});

it('writes nothing', async () => {
  const { app, zip } = await exportedPhotos();
  await untilIdle(app);
  const before = app.phone.faults.writes.length;

  await checkZip({ app, zip });

  expect(app.phone.faults.writes).toHaveLength(before);
});
