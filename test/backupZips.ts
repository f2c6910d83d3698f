import { unzipSync } from 'fflate';

import { BACKUP_PASSWORD } from './backups';
import { makeEntry } from './entries';
import { attach, makeContent, opensAs } from './files';
import { zipOf } from './importing';
import { createPhone } from './phone';
import { quickCrypto } from './phone/crypto';
import { launchStores, openVault, PASSWORD, type Running, type VaultOptions } from './stores';
import { exportBackup } from '../src/actions/exportBackup';
import { openBackupToImport, pickBackup } from '../src/actions/importBackup';
import { openBackupToRestore } from '../src/actions/restoreBackup';
import { readAll } from '../src/lib/byteSource';
import { CancelledError } from '../src/lib/progress';

export const FRONT = { entryTitle: 'Passport', label: 'front.jpg' };
export const BACK = { entryTitle: 'Passport', label: 'back.jpg' };

/** A vault whose one entry has two photos. By default the front has two parts, and the back one. */
export async function vaultWithPhotos({
  sizes = [140_000, 1000],
  ...options
}: VaultOptions & { sizes?: number[] } = {}) {
  const passport = makeEntry({ title: 'Passport' });
  const app = await openVault({ entries: [passport], ...options });
  async function photo({ label }, size) {
    const content = makeContent(label, size);
    const { file } = await attach(app, passport, content);
    return { content, file, path: `files/${file.id}` };
  }
  return { app, front: await photo(FRONT, sizes[0]), back: await photo(BACK, sizes[1]) };
}

export function exportFrom(app: Running, onProgress?) {
  return exportBackup(app, { password: PASSWORD }, BACKUP_PASSWORD, onProgress);
}

/** That vault, and the bytes of its backup. */
export async function exportedPhotos(options?) {
  const photos = await vaultWithPhotos(options);
  const { file } = await exportFrom(photos.app);
  const zip = Buffer.from(await readAll(file));
  await file.discard();
  return { ...photos, zip };
}

/** The labels of the photos that open to their own bytes in this app. */
export async function wholePhotosIn(app: Running, { front, back }) {
  const labels = [];
  for (const { file, content } of [front, back]) {
    if (await opensAs(app, file, content)) labels.push(file.name);
  }
  return labels;
}

/** Unzips, and zips again with deflate. A file whose new name is null is left out. */
export function zippedAgain(zip: Uint8Array, rename = (name) => name, added = {}) {
  const files = Object.entries(unzipSync(zip)).map(([name, bytes]) => [rename(name), bytes]);
  return zipOf({ ...added, ...Object.fromEntries(files.filter(([name]) => name).reverse()) });
}

export function zippedWithout(zip: Uint8Array, { path }) {
  return zippedAgain(zip, (name) => (name === path ? null : name));
}

/** Picks these bytes and opens them, ready to merge or replace. */
export async function openToImport(app: Running, bytes: Uint8Array) {
  app.phone.files.queuePick('backup', bytes);
  return openBackupToImport(app, await pickBackup(app), BACKUP_PASSWORD);
}

/** A phone without a vault, on which these bytes are picked and opened, ready to restore. */
export async function openToRestore(bytes: Uint8Array) {
  const app = await launchStores(createPhone({ crypto: quickCrypto }));
  app.phone.files.queuePick('backup', bytes);
  await openBackupToRestore(app, await pickBackup(app), BACKUP_PASSWORD);
  return app;
}

/** An `onProgress` whose user presses Cancel just before its nth report. */
export function cancellingAt(nth: number) {
  let reports = 0;
  return () => {
    if (++reports >= nth) throw new CancelledError();
  };
}
