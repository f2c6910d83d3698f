import { vaultWithPhotos } from './backupZips';
import { pinEntry } from './entries';
import { createPhone } from './phone';
import { quickCrypto } from './phone/crypto';
import { makeFolder, type TestFolder } from './phone/folders';
import { launchStores, openVault, PASSWORD, type Running } from './stores';
import { backUpNow } from '../src/actions/autoBackup';
import { chooseBackup, pickBackupFolder } from '../src/actions/importBackup';
import { pickFolder } from '../src/actions/pickFolder';
import { openBackupToRestore, restoreBackup } from '../src/actions/restoreBackup';
import { turnOnAutoBackup } from '../src/actions/setUpAutoBackup';
import { findBackups, readFoundBackup } from '../src/backup/backupFolder';
import { decryptCarried, tryEachFile } from '../src/backup/carriedFiles';
import { openWithFiles } from '../src/backup/readBackup';
import { BACKUP_DELAY_MS } from '../src/store/autoBackupStore';

export const DAY = 24 * 60 * 60 * 1000;

export async function turnOn(app: Running, { folder = makeFolder(), password = PASSWORD } = {}) {
  app.phone.folders.queuePick(folder);
  const proof = { password: PASSWORD };
  await turnOnAutoBackup(app, { folder: await pickFolder(app), proof, password });
  return folder;
}

/** A vault with the entry Safe, and the folder that has its first backup. */
export async function backedUpVault() {
  const safe = pinEntry('Safe', '4821');
  const app = await openVault({ entries: [safe] });
  return { app, safe, folder: await turnOn(app) };
}

export async function backedUpPhotos(options?) {
  const photos = await vaultWithPhotos(options);
  const [passport] = photos.app.vault.getState().entries;
  return { ...photos, passport, folder: await turnOn(photos.app) };
}

export function whenIdle({ autoBackup }: Running) {
  return autoBackup.betweenRuns(async () => {});
}

/** Lets the delay pass, and waits for any backup that it starts. */
export function soon(app: Running) {
  app.phone.timers.pass(BACKUP_DELAY_MS);
  return whenIdle(app);
}

export function add({ vault }: Running, title: string) {
  return vault.change((transaction) => transaction.save(pinEntry(title, '0077')));
}

export async function addAndWait(app: Running, title: string) {
  await add(app, title);
  await soon(app);
}

export async function backUpDaily(app: Running, days: number) {
  for (let day = 0; day < days; day++) {
    app.phone.clock.advance(DAY);
    await backUpNow(app);
  }
}

/** In the order in which they were written. */
export function jsonPaths({ files }: TestFolder) {
  return [...files.keys()].filter((path) => path.endsWith('.json'));
}

export function pathOf({ files }: TestFolder, { file }) {
  return [...files.keys()].find((path) => path.endsWith(file.id));
}

/** The titles in each backup that opens with the password and has all its files, newest first. */
export async function goodBackups(folder: TestFolder, password = PASSWORD) {
  const { folders } = createPhone();
  folders.queuePick(folder);
  const good = [];
  for (const found of await findBackups(await folders.pick())) {
    const opened = await readFoundBackup(quickCrypto, found)
      .then((backup) => openWithFiles(quickCrypto, backup, password))
      .catch(() => null);
    if (!opened) continue;
    const lacking = await tryEachFile(opened.entries, (file) =>
      decryptCarried(quickCrypto, opened.files, file, () => {}),
    );
    if (lacking.length === 0) good.push(opened.entries.map(({ title }) => title).sort());
  }
  return good;
}

/** A new phone, restored from the newest backup in the folder. */
export async function restoredFrom(folder: TestFolder, password = PASSWORD) {
  const app = await launchStores(createPhone({ crypto: quickCrypto }));
  app.phone.folders.queuePick(folder);
  const found = await pickBackupFolder(app);
  await openBackupToRestore(app, await chooseBackup(app, found[0], found), password);
  await restoreBackup(app, PASSWORD);
  await app.vault.whenLoaded();
  return app;
}
