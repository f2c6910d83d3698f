import { roleField, makeEntry } from './entries';
import type { Phone } from './phone';
import { nodeCrypto } from './phone/crypto';
import { PASSWORD, type Running } from './stores';
import { exportBackup } from '../src/actions/exportBackup';
import { restoreBackup } from '../src/actions/restoreBackup';
import {
  openBackup,
  parseBackup,
  writeBackup,
  type BackupContents,
} from '../src/backup/backupFile';
import { readAll } from '../src/lib/byteSource';
import type { Entry } from '../src/vault/model/entry';

export const BACKUP_PASSWORD = 'copper meadow violin';
export const EXPORTED_AT = '2026-03-14T12:00:00.000Z';

/** A backup as it is once it has been opened. */
export function backupOf(entries: Entry[]) {
  return { entries, exportedAt: EXPORTED_AT };
}

/** Makes a backup of these entries the file that the user picks next. */
export async function queueBackup(phone: Phone, entries: Entry[]) {
  const text = await writeBackup(phone.services.crypto, backupOf(entries), BACKUP_PASSWORD);
  phone.files.queuePick('backup.json', text);
}

/** An entry with a star, a role and a ticked code. */
export function markedEntry() {
  const codes = roleField('recoveryCodes', 'aaaa-1111\nbbbb-2222', { usedCodes: ['aaaa-1111'] });
  return makeEntry({
    title: 'Mail codes',
    category: 'recoveryCodes',
    favorite: true,
    fields: [codes],
  });
}

/** Spoils an entry's row on disk. The app finds out at its next unlock. */
export function damage(phone: Phone, { id }: Entry) {
  return phone.database.run('UPDATE entries SET ciphertext = zeroblob(40) WHERE id = ?', [id]);
}

/** Exports the vault, and opens that file again. */
export async function exportedContents(app: Running) {
  const backup = await exportBackup(app, { password: PASSWORD }, BACKUP_PASSWORD);
  if (!backup) throw new Error('The export was refused.');
  return openBackup(
    app.services.crypto,
    parseBackup(nodeCrypto, await readAll(backup.file)),
    BACKUP_PASSWORD,
  );
}

/** Makes the backup the vault of a phone that has none. */
export async function restoreOn<App extends Running>(app: App, contents: BackupContents) {
  await app.openedBackup.hold(Promise.resolve(contents));
  await restoreBackup(app, PASSWORD);
  await app.vault.whenLoaded();
  return app;
}
