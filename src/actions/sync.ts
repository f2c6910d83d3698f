import type { App } from './app';
import { confirmOwner, type OwnerProof } from './confirmOwner';
import { rescueCodeOf } from '../sync/codes';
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

/** False when the owner is not confirmed. It needs no plan. */
export async function eraseSyncedCopy(app: App, proof: OwnerProof): Promise<boolean> {
  if (!(await confirmOwner(app, proof))) return false;
  await app.sync.betweenRuns(async () => {
    const client = await app.sync.openClient();
    await pullAllThatIsLeft(client);
    await eraseOldSpaces(client);
    await client.space.erase();
    await app.sync.unlink({ wasUnlinked: false });
  });
  return true;
}
