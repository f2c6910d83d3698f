import { utf8ToBytes } from '@noble/ciphers/utils.js';

import type { App } from './app';
import { recordBackupSaved, takeCheckpoint, type Checkpoint } from './backupHealth';
import { confirmOwner, type OwnerProof } from './confirmOwner';
import { countUnreadable } from './repair';
import { backupFileName, openBackup, parseBackup, writeBackup } from '../backup/backupFile';
import { readAll } from '../lib/byteSource';
import type { OnProgress } from '../lib/slices';
import type { OutgoingFile } from '../services/files';

/** A backup in the app's cache, which has been read back but is not kept anywhere yet. */
export interface ExportedBackup extends Checkpoint {
  file: OutgoingFile;
  name: string;
  entryCount: number;
  /** Entries that could not be read, and so are not in the file. */
  damagedCount: number;
}

/** An unlocked vault is not enough to export. Null when the owner is not confirmed. */
export async function exportBackup(
  app: App,
  proof: OwnerProof,
  password: string,
  onProgress?: OnProgress,
): Promise<ExportedBackup | null> {
  if (!(await confirmOwner(app, proof))) return null;
  const { clock, crypto, files } = app.services;
  const { database, key } = app.session.vault();
  await database.check();
  await app.vault.whenLoaded();
  const { entries } = app.vault.getState();
  const damagedCount = countUnreadable(app);
  const edits = Object.fromEntries(entries.map(({ id }) => [id, app.vault.editsOf(id)]));
  const checkpoint = takeCheckpoint(app);
  const { exportedAt } = checkpoint;

  const text = await writeBackup(crypto, { entries, exportedAt, edits }, password);
  key.assertUnlocked();
  const name = backupFileName(clock.now());
  const file = await files.create(name, 'application/json');
  await file.append(utf8ToBytes(text));

  const written = parseBackup(crypto, await readAll(file));
  const readBack = await openBackup(crypto, written, password, onProgress);
  if (readBack.exportedAt !== exportedAt) throw new Error('An older backup was read back');
  app.diagnostics.record({ name: 'export' });
  const entryCount = readBack.entries.length;
  return { ...checkpoint, file, name, entryCount, damagedCount };
}

/** A cancelled share looks like a finished one, so this does not count as saving. */
export function shareBackup({ presence }: App, { file }: ExportedBackup): Promise<void> {
  return presence.withSystemUi(() => file.share());
}

/** False when the user cancels. */
export async function saveBackupToFolder(app: App, backup: ExportedBackup): Promise<boolean> {
  const isSaved = await app.presence.withSystemUi(() => backup.file.saveToFolder());
  if (isSaved) await recordBackupSaved(app, backup);
  return isSaved;
}
