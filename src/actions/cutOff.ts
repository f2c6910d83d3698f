import type { App } from './app';
import { backUpUnderNewPassword } from './autoBackup';
import { renewKeychainKey } from './biometrics';
import { checkPassword } from './checkPassword';
import { turnOnSyncInNewSpace } from './sync';
import { followMasterPassword } from '../backup/automatic/setUp';
import { createVaultKeys, type VaultKeys } from '../security/vaultMeta';
import { rescueCodeOf } from '../sync/codes';
import { addOldVaultId } from '../sync/oldSpaces';
import { newVaultId } from '../sync/space';
import { listMissedIds } from '../sync/syncRows';
import { enterSpace, updateSyncState } from '../sync/syncState';
import type { FileRef } from '../vault/model/fileRef';

/** What a cut-off cannot take along. */
export interface LeftBehind {
  /** The entries of the old space that this device cannot read. */
  entryIds: string[];
  /** The files that this device lacks, and could not get from the old space or had no room for. */
  files: FileRef[];
}

export interface CutOffOptions {
  /** Changes the password in the same step, so that the old space never hears of the new one. */
  newPassword?: string;
  mayLeaveBehind?: (what: LeftBehind) => Promise<boolean>;
}

export type CutOffOutcome = 'done' | 'declined' | 'wrongPassword';

/**
 * Moves the vault to a new key and a new space, and shows its rescue code. The sync that follows
 * uploads entries and files and then erases the old space, however often it has to try.
 */
export async function cutOffOtherDevices(
  app: App,
  password: string,
  { newPassword = password, mayLeaveBehind = async () => false }: CutOffOptions = {},
): Promise<CutOffOutcome> {
  const { services, sync } = app;
  const nextLock = app.session.nextLock();
  if (!(await checkPassword(app, password))) return 'wrongPassword';
  // If this ends before its commit, the app asks again.
  await sync.note({ suggestedCutOff: newPassword === password ? 'plain' : 'withNewPassword' });

  const oldSalt = app.session.meta().salt;
  const vaultId = newVaultId(services.crypto);
  const keys = await sync.afterTakingAll(async (old, { missing: files }) => {
    const entryIds = await old.read(listMissedIds);
    const hasEverything = entryIds.length === 0 && files.length === 0;
    const ask = (): Promise<boolean> => mayLeaveBehind({ entryIds, files });
    if (!hasEverything && !(await answerBefore(nextLock, ask))) return null;

    const newKeys = await createVaultKeys(services.crypto, newPassword, services.clock.now());
    await moveToNewSpace(app, newKeys, newPassword, { from: old.vaultId, to: vaultId });
    return newKeys;
  });

  if (keys === null) return 'declined';

  if (newPassword === password) await noteSamePassword(app, oldSalt, keys.meta.salt);
  await turnOnSyncInNewSpace(app);
  void sync.requestWithNewKeys();
  void backUpUnderNewPassword(app);
  await renewKeychainKey(app);
  sync.setRescueCode(rescueCodeOf(keys.key, vaultId));
  return 'done';
}

/** The password has only a new salt, so a sheet or a backup that went with it still does. */
async function noteSamePassword({ settings }: App, oldSalt: string, salt: string): Promise<void> {
  const { lastExportSalt, sheetKeptForSalt } = settings.getState();
  if (sheetKeptForSalt === oldSalt) await settings.record({ sheetKeptForSalt: salt });
  if (lastExportSalt === oldSalt) await settings.record({ lastExportSalt: salt });
}

/** A lock counts as a no. Nobody can answer after it, and all syncing waits for the answer. */
async function answerBefore(nextLock: AbortSignal, ask: () => Promise<boolean>): Promise<boolean> {
  if (nextLock.aborted) return false;
  const locked = new Promise<boolean>((resolve) => {
    nextLock.addEventListener('abort', () => resolve(false));
  });
  return Promise.race([locked, ask()]);
}

/** Commits the new key, the new vault ID and the old one to erase, together. */
function moveToNewSpace(
  app: App,
  keys: VaultKeys,
  password: string,
  vaultIds: { from: string; to: string },
): Promise<void> {
  return app.vault.change(async (transaction) => {
    await app.session.replaceKeys(transaction, keys);
    await followMasterPassword(transaction.sql, app.services.crypto, keys, password);
    await enterSpace(transaction, vaultIds.to);
    await addOldVaultId(transaction, vaultIds.from);
    await updateSyncState(transaction.sql, { isNewSpace: true });
  });
}
