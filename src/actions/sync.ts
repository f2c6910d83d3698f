import type { App } from './app';
import { pull } from '../sync/pull';
import { newVaultId, SpaceErasedError } from '../sync/space';
import { enterSpace, readVaultId } from '../sync/syncState';

/** Goes on with this device's space, or starts a new one. */
export async function turnOnSync({ services, settings, sync, vault }: App): Promise<void> {
  await vault.change(async (transaction) => {
    if (await readVaultId(transaction.sql, transaction.vault.key)) return;
    await enterSpace(transaction, newVaultId(services.crypto));
  });
  await sync.refresh();
  await settings.update({ syncEnabled: true });
  void sync.request();
}

export async function turnOffSync({ settings, sync }: App): Promise<void> {
  await settings.update({ syncEnabled: false });
  sync.stop();
}

/** Pulls, then erases the space, which unlinks every device. It needs no plan. */
export function eraseSyncedCopy({ sync }: App): Promise<void> {
  return sync.betweenRuns(async () => {
    try {
      const client = await sync.openClient();
      await pull(client, 'all');
      await client.space.erase();
    } catch (error) {
      if (!(error instanceof SpaceErasedError)) throw error;
    }
    await sync.unlink({ wasUnlinked: false });
  });
}
