import { exportBackup, shareBackup } from './exportBackup';
import { mergeBackup, openBackupToImport, pickBackup } from './importBackup';
import { unlockWithPassword } from './unlock';
import { BACKUP_PASSWORD, damage, markedEntry } from '../../test/backups';
import { exportFrom } from '../../test/backupZips';
import { pinEntry } from '../../test/entries';
import { untilQuiet } from '../../test/faults/drivers';
import { nodeCrypto, quickCrypto } from '../../test/phone/crypto';
import { openVault, PASSWORD, reopen, restart } from '../../test/stores';
import { BackupError, openBackup, parseBackup } from '../backup/backupFile';
import { readAll } from '../lib/byteSource';
import { VaultLockedError } from '../security/vaultKey';

const bike = pinEntry('Bike lock', '0042');

async function entriesIn({ file }) {
  return (
    await openBackup(quickCrypto, parseBackup(nodeCrypto, await readAll(file)), BACKUP_PASSWORD)
  ).entries;
}

it('carries favourites, roles and used codes into another vault', async () => {
  const marked = markedEntry();
  const backup = await exportFrom(await openVault({ entries: [marked] }));
  const app = await openVault();
  app.phone.files.queuePick(backup.name, await readAll(backup.file));

  await mergeBackup(app, await openBackupToImport(app, await pickBackup(app), BACKUP_PASSWORD));

  expect(app.vault.getState().entries).toEqual([marked]);
});

it('names the file after the app and the day', async () => {
  const { name } = await exportFrom(await openVault());
  expect(name).toMatch(/^innerpocket-\d{4}-\d\d-\d\d\.json$/);
});

it('writes no file for a wrong master password', async () => {
  const app = await openVault();

  expect(await exportBackup(app, { password: 'not the password' }, BACKUP_PASSWORD)).toBeNull();
  expect(app.phone.files.cache.size).toBe(0);
});

it('takes a biometric check in place of the master password', async () => {
  const app = await openVault({ entries: [bike], withBiometrics: true });
  expect(await entriesIn(await exportBackup(app, 'biometrics', BACKUP_PASSWORD))).toEqual([bike]);
});

it('does not take a biometric check while biometric unlock is off', async () => {
  const app = await openVault();
  expect(await exportBackup(app, 'biometrics', BACKUP_PASSWORD)).toBeNull();
});

it('counts the damaged entries that it leaves out', async () => {
  const app = await openVault({ entries: [bike, markedEntry()] });
  await damage(app.phone, bike);

  expect(await exportFrom(await reopen(app))).toMatchObject({ entryCount: 1, damagedCount: 1 });
});

it('does not offer a file that was cut short on disk', async () => {
  const app = await openVault({ entries: [bike] });
  const release = app.phone.faults.hold('file.read');
  const exporting = exportFrom(app);
  await untilQuiet(app);

  for (const file of app.phone.files.cache) file.bytes = file.bytes.subarray(0, 30);
  release();

  await expect(exporting).rejects.toThrow(BackupError);
});

it('writes no file once the vault has locked', async () => {
  const app = await openVault({ entries: [bike] });

  app.phone.faults.duringCall(4, () => app.session.lock('app'));

  await expect(exportFrom(app)).rejects.toThrow(VaultLockedError);

  expect(app.phone.files.cache.size).toBe(0);
});

it('reports its progress to the end', async () => {
  const onProgress = jest.fn();

  await exportFrom(await openVault({ entries: [bike] }), onProgress);

  expect(onProgress).toHaveBeenLastCalledWith(1, 1);
});

describe('the file in the cache', () => {
  it('goes at a lock', async () => {
    const app = await openVault();
    await exportFrom(app);

    app.session.lock('app');
    await untilQuiet(app);

    expect(app.phone.files.cache.size).toBe(0);
  });

  it('outlives a lock while the receiving app may still be reading it', async () => {
    const app = await openVault({ platform: 'android' });
    await shareBackup(app, await exportFrom(app));

    app.session.lock('app');
    await unlockWithPassword(app, PASSWORD);

    expect(app.phone.files.cache.size).toBe(1);
  });

  it('goes at the next launch', async () => {
    const app = await openVault();
    await exportFrom(app);

    await restart(app);
    await new Promise(setImmediate);

    expect(app.phone.files.cache.size).toBe(0);
  });

  it('goes when the vault is deleted', async () => {
    const app = await openVault();
    await exportFrom(app);

    await app.session.erase();
    await new Promise(setImmediate);

    expect(app.phone.files.cache.size).toBe(0);
  });
});
