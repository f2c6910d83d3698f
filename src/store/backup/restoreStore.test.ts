import { BACKUP_PASSWORD, EXPORTED_AT, markedEntry, queueBackup } from '../../../test/backups';
import { manyEntries } from '../../../test/entries';
import { createPhone } from '../../../test/phone';
import { quickCrypto } from '../../../test/phone/crypto';
import { launchStores, PASSWORD, reopen, restart, titlesOf } from '../../../test/stores';

async function pickOnNewPhone(entries) {
  const app = await launchStores(createPhone({ crypto: quickCrypto }));
  await queueBackup(app.phone, entries);
  return { ...app, file: await app.backupImport.pick() };
}

async function openOnNewPhone(entries = manyEntries(3)) {
  const app = await pickOnNewPhone(entries);
  await app.restore.open(app.file, BACKUP_PASSWORD);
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

  await app.restore.createVault(PASSWORD);

  expect(await app.vault.whenLoaded()).toEqual([marked]);
});

it('restores more entries than the free plan can add', async () => {
  const app = await openOnNewPhone(manyEntries(8));

  await app.restore.createVault(PASSWORD);

  expect(titlesOf(await reopen(app))).toHaveLength(8);
});

it('counts the restored vault as backed up', async () => {
  const { restore, settings } = await openOnNewPhone();

  await restore.createVault(PASSWORD);

  expect(settings.getState()).toMatchObject({
    lastExportAt: EXPORTED_AT,
    backupAwaitedSince: null,
  });
});

it('creates no vault when a write fails midway', async () => {
  const app = await openOnNewPhone();
  app.phone.faults.failWrite(3);

  await expect(app.restore.createVault(PASSWORD)).rejects.toThrow('disk');

  expect((await restart(app)).session.getState().phase).toBe('noVault');
});

describe('the decrypted backup', () => {
  it('is dropped once the vault exists', async () => {
    const { restore } = await openOnNewPhone();

    await restore.createVault(PASSWORD);

    expect(restore.getState().contents).toBeNull();
  });

  it('stays through a short visit to another app', async () => {
    const { phone, restore } = await openOnNewPhone();

    stayAway(phone, 30);

    expect(restore.getState().contents.entries).toHaveLength(3);
  });

  it('is dropped after a minute in the background', async () => {
    const { phone, restore } = await openOnNewPhone();

    stayAway(phone, 60);

    expect(restore.getState().contents).toBeNull();
  });

  it('is thrown away when that minute passed while it was being opened', async () => {
    const { file, phone, restore } = await pickOnNewPhone(manyEntries(1));
    const opening = restore.open(file, BACKUP_PASSWORD);

    stayAway(phone, 60);
    await opening;

    expect(restore.getState().contents).toBeNull();
  });
});
