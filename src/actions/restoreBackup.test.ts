import { isBackupOverdue } from './backupHealth';
import { pickBackup } from './importBackup';
import { openBackupToRestore, restoreBackup } from './restoreBackup';
import { BACKUP_PASSWORD, EXPORTED_AT, markedEntry, queueBackup } from '../../test/backups';
import { manyEntries } from '../../test/entries';
import { createPhone } from '../../test/phone';
import { quickCrypto } from '../../test/phone/crypto';
import { launchStores, PASSWORD, reopen, restart, titlesOf } from '../../test/stores';

async function pickOnNewPhone(entries) {
  const app = await launchStores(createPhone({ crypto: quickCrypto }));
  await queueBackup(app.phone, entries);
  return { ...app, file: await pickBackup(app) };
}

async function openOnNewPhone(entries = manyEntries(3)) {
  const app = await pickOnNewPhone(entries);
  await openBackupToRestore(app, app.file, BACKUP_PASSWORD);
  return app;
}

function stayAway({ clock, lifecycle }, seconds) {
  lifecycle.leave();
  clock.advance(seconds * 1000);
  lifecycle.comeBack();
}

it('restores an entry just as it was exported', async () => {
  const marked = markedEntry();
  const app = await openOnNewPhone([marked]);

  await restoreBackup(app, PASSWORD);

  expect(await app.vault.whenLoaded()).toEqual([marked]);
});

it('restores more entries than the free plan can add', async () => {
  const app = await openOnNewPhone(manyEntries(8));

  await restoreBackup(app, PASSWORD);

  expect(titlesOf(await reopen(app))).toHaveLength(8);
});

it('counts the restored vault as backed up', async () => {
  const app = await openOnNewPhone();

  await restoreBackup(app, PASSWORD);

  expect(app.settings.getState()).toMatchObject({
    lastExportAt: EXPORTED_AT,
    backupAwaitedSince: null,
  });
});

it('asks the new phone for backups of its own', async () => {
  const app = await openOnNewPhone(manyEntries(3));

  await restoreBackup(app, PASSWORD);
  await app.vault.whenLoaded();
  await new Promise(setImmediate);

  expect(isBackupOverdue(app.settings.getState(), app.phone.clock.now())).toBe(true);
});

it('creates no vault when a write fails midway', async () => {
  const app = await openOnNewPhone();
  app.phone.faults.failWrite(3);

  await expect(restoreBackup(app, PASSWORD)).rejects.toThrow('disk');

  expect((await restart(app)).session.getState().phase).toBe('noVault');
});

describe('the decrypted backup', () => {
  it('is dropped once the vault exists', async () => {
    const app = await openOnNewPhone();

    await restoreBackup(app, PASSWORD);

    expect(app.openedBackup.getState().contents).toBeNull();
  });

  it('stays through a short visit to another app', async () => {
    const app = await openOnNewPhone();

    stayAway(app.phone, 30);

    expect(app.openedBackup.getState().contents.entries).toHaveLength(3);
  });

  it('is dropped after a minute in the background', async () => {
    const app = await openOnNewPhone();

    stayAway(app.phone, 60);

    expect(app.openedBackup.getState().contents).toBeNull();
  });

  it('is thrown away when that minute passed while it was being opened', async () => {
    const app = await pickOnNewPhone(manyEntries(1));
    const opening = openBackupToRestore(app, app.file, BACKUP_PASSWORD);

    stayAway(app.phone, 60);
    await opening;

    expect(app.openedBackup.getState().contents).toBeNull();
  });
});
