import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { createRestoredVault, exportWithMasterPassword, openBackupFile } from './backupSteps';
import { installApp, launchAndUnlock, openApp, stayAway } from '../app';
import { exportedPhotos, zippedWithout } from '../backupZips';
import { damagePart, storedFileIds } from '../files';
import { PASSWORD } from '../stores';
import { openSetting, settle, tap, tapInTurn, type } from '../user';

let photos;
beforeEach(async () => {
  jest.useRealTimers();
  photos = await exportedPhotos();
});

/** Lets the work get as far as its progress bar, and holds it there until the result is called. */
async function startAndHold(phone, button, call) {
  let release = phone.faults.hold(call);
  await tap(button);
  while (!screen.queryByRole('progressbar')) {
    release();
    release = phone.faults.hold(call);
    await settle();
  }
  return () => {
    release();
    return settle();
  };
}

describe('exporting', () => {
  async function startExport() {
    const phone = await launchAndUnlock(photos.app.phone);
    await openSetting('Export backup');
    await type('Master password', PASSWORD);
    return { phone, goOn: await startAndHold(phone, 'Export', 'file.append') };
  }

  it('shares a ZIP', async () => {
    const phone = await launchAndUnlock(photos.app.phone);
    await exportWithMasterPassword();

    await tap('Share or save');

    expect(phone.files.shared.map(({ type }) => type)).toEqual(['application/zip']);
  });

  it('names a damaged file that is left out', async () => {
    await damagePart(await launchAndUnlock(photos.app.phone), photos.front.file);

    await exportWithMasterPassword();

    expect(screen.root).toHaveTextContent(/Not every file is in this backup.*front\.jpgPassport/);
  });

  it('stops at Cancel, and says so', async () => {
    const { goOn } = await startExport();

    await tap('Cancel');
    await goOn();

    expect(screen.getByText('Cancelled. Nothing was saved.')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('can be started again after Cancel', async () => {
    const { goOn } = await startExport();
    await tap('Cancel');
    await goOn();

    await tap('Export');

    expect(await screen.findByText(/encrypted and checked/)).toBeVisible();
  });

  it('says on the Unlock screen that a lock stopped it', async () => {
    const { phone, goOn } = await startExport();

    await stayAway(phone, 60);
    await goOn();

    expect(screen.getByText(/^Stopped because Innerpocket locked/)).toBeVisible();
  });

  it('deletes the file when its screen is left', async () => {
    const phone = await launchAndUnlock(photos.app.phone);
    await exportWithMasterPassword();

    await tap('Back');

    expect(phone.files.cache.size).toBe(0);
  });
});

describe('importing', () => {
  async function openPreviewOf(bytes) {
    const phone = await openApp();
    phone.files.queuePick('backup', bytes);
    await openSetting('Import backup');
    await openBackupFile();
    return phone;
  }

  it('counts the files in the preview', async () => {
    await openPreviewOf(photos.zip);

    expect(screen.root).toHaveTextContent(/Photos and files2/);
  });

  it('warns in the preview when only backup.json was picked', async () => {
    await openPreviewOf(unzipSync(photos.zip)['backup.json']);

    expect(screen.getByText(/choose the whole ZIP file/)).toBeVisible();
  });

  it('names a missing file, and counts those that came back', async () => {
    await openPreviewOf(zippedWithout(photos.zip, photos.front));

    await tap('Merge');

    expect(screen.root).toHaveTextContent(/damaged or missing.*front\.jpg.*Files restored1/);
  });

  it('is back at the preview, with no file stored, after Cancel during Replace', async () => {
    const phone = await openPreviewOf(photos.zip);
    await tap('Replace');
    const goOn = await startAndHold(phone, 'Yes, replace', 'file.read');

    await tap('Cancel');
    await goOn();

    expect(screen.getByRole('button', { name: 'Merge' })).toBeEnabled();
    expect(await storedFileIds(phone)).toEqual([]);
  });

  it.each([
    ['the import has finished', ['Merge']],
    ['the user goes back to choose another', ['Back', 'Back']],
  ])('deletes the picker’s copy when %s', async (_, buttons) => {
    const phone = await openPreviewOf(photos.zip);

    await tapInTurn(...buttons);

    expect(phone.files.cache.size).toBe(0);
  });
});

describe('restoring a backup that lacks a file', () => {
  async function startRestore() {
    const phone = await installApp();
    phone.files.queuePick('backup', zippedWithout(photos.zip, photos.front));
    await tap('Restore from backup');
    await openBackupFile();
    await createRestoredVault();
    return phone;
  }

  it('names the file before it makes a vault', async () => {
    await startRestore();

    expect(screen.getByLabelText('Not every file can be restored')).toHaveTextContent(/front\.jpg/);
  });

  it('restores the rest when the user agrees', async () => {
    const phone = await startRestore();

    await tap('Restore the rest');

    await screen.findByRole('button', { name: 'Not now' });
    expect(await storedFileIds(phone)).toEqual([photos.back.file.id]);
  });

  it('deletes the picker’s copy once the vault exists', async () => {
    const phone = await startRestore();

    await tap('Restore the rest');

    expect(phone.files.cache.size).toBe(0);
  });

  it('keeps no file when the question is left open for a minute', async () => {
    const phone = await startRestore();

    await stayAway(phone, 60);

    expect(await storedFileIds(phone)).toEqual([]);
  });
});
