import type { App } from './app';
import { confirmOwner, type OwnerProof } from './confirmOwner';
import type { FilesLeft } from '../store/fileSync';
import type { SyncClient } from '../sync/client';
import { rescueCodeOf } from '../sync/codes';
import { FileNotSavedError } from '../sync/fileTransfers';
import { eraseOldSpaces } from '../sync/oldSpaces';
import { pullAllThatIsLeft } from '../sync/pull';
import { newVaultId } from '../sync/space';
import { enterSpace, readSyncState, readVaultId, updateSyncState } from '../sync/syncState';

/** Goes on with this device's space, or starts a new one and shows its rescue code. */
export async function turnOnSync({ services, settings, sync, vault }: App): Promise<void> {
  const newRescueCode = await vault.change(async (transaction) => {
    const { key } = transaction.vault;
    if (await readVaultId(transaction.sql, key)) return null;
    const vaultId = newVaultId(services.crypto);
    await enterSpace(transaction, vaultId);
    return rescueCodeOf(key, vaultId);
  });
  await sync.refresh();
  await settings.update({ syncEnabled: true });
  sync.setRescueCode(newRescueCode);
  void sync.requestWithNewKeys();
}

/** Turns sync on once a link or a cut-off is committed, even if a kill came between. Never rejects. */
export async function turnOnSyncInNewSpace({ session, settings, sync }: App): Promise<void> {
  await sync.betweenRuns(async () => {
    try {
      const { database } = session.vault();
      if (!(await database.read(readSyncState)).isNewSpace) return;
      await settings.update({ syncEnabled: true });
      await database.write((sql) => updateSyncState(sql, { isNewSpace: false }));
    } catch {
      // The next unlock tries again.
    }
  });
}

export async function turnOffSync({ settings, sync }: App): Promise<void> {
  await settings.update({ syncEnabled: false });
  sync.stop();
}

/** False when the owner is not confirmed. It needs no plan. A full disk is a `FileNotSavedError`. */
export async function eraseSyncedCopy(
  app: App,
  proof: OwnerProof,
  { downloadsFiles = true } = {},
): Promise<boolean> {
  const { sync } = app;
  if (!(await confirmOwner(app, proof))) return false;

  async function erase(client: SyncClient): Promise<void> {
    await eraseOldSpaces(client);
    await client.space.erase();
    await sync.unlink({ wasUnlinked: false });
  }

  async function eraseIfAllSaved(client: SyncClient, { unsaved }: FilesLeft): Promise<void> {
    if (unsaved.length > 0) throw new FileNotSavedError();
    await erase(client);
  }

  async function pullAndErase(): Promise<void> {
    const client = await sync.openClient();
    await pullAllThatIsLeft(client);
    await erase(client);
  }

  await (downloadsFiles ? sync.afterTakingAll(eraseIfAllSaved) : sync.betweenRuns(pullAndErase));
  return true;
}
