import type { App } from './app';
import { readSyncState, updateSyncState } from '../sync/syncState';
import type { Entry } from '../vault/model/entry';
import { copyReadable } from '../vault/repair/copyReadable';
import { setAside } from '../vault/storage/fileNames';
import { copySealedSlots } from '../vault/storage/slots';
import { writeStoredMeta } from '../vault/storage/storedMeta';

/** What became of the entries that could not be read. */
export interface RepairReceipt {
  fromVersions: Entry[];
  fromSync: number;
  missing: number;
}

/** How many of the vault's entries cannot be shown. */
export function countUnreadable({ session, settings, vault }: App): number {
  const { entries, damagedIds, status } = vault.getState();
  if (!session.getState().isDamaged || status !== 'loaded') return damagedIds.length;
  // A file that was cut off may hold no trace of what it lost.
  return Math.max(damagedIds.length, settings.getState().entryCount - entries.length);
}

/** Looks for damage once the list is there. Never rejects. */
export async function checkVaultFile(app: App): Promise<void> {
  try {
    await app.vault.whenLoaded();
    await app.session.vault().database.check();
    await recordEntryCount(app);
  } catch {
    // The next unlock checks again.
  }
}

export async function recordEntryCount({ session, settings, vault }: App): Promise<void> {
  const { entries, damagedIds, status } = vault.getState();
  const entryCount = entries.length + damagedIds.length;
  if (status !== 'loaded' || session.getState().isDamaged) return;
  if (entryCount !== settings.getState().entryCount) await settings.record({ entryCount });
}

/** Copies what is readable into a fresh file, and refills it from kept versions and from sync. */
export async function repairVault(app: App): Promise<RepairReceipt> {
  const { session, sync, vault } = app;
  const { database, deviceId, key } = session.vault();
  const readableIds = new Set((await vault.whenLoaded()).map(({ id }) => id));
  const unreadable = countUnreadable(app);

  const rebuilding = sync.betweenRuns(() =>
    database.rebuild(async (from, to) => {
      await writeStoredMeta(to, session.meta());
      await deviceId.renew(to);
      await copySealedSlots(from, to, key);
      await updateSyncState(to, { ...(await readSyncState(from)), cursor: null });
      return copyReadable(from, to, key);
    }),
  );
  const refilled = await rebuilding.finally(session.noteFiles);
  key.assertUnlocked();
  vault.reload();
  const rebuiltIds = new Set((await vault.whenLoaded()).map(({ id }) => id));
  await recordEntryCount(app);
  await sync.request();

  const regained = (await vault.whenLoaded()).filter(({ id }) => !readableIds.has(id));
  const fromVersions = regained.filter(({ id, revision }) =>
    refilled.some((version) => version.id === id && version.revision === revision),
  );
  const onlyInSync = regained.filter(({ id }) => !rebuiltIds.has(id));
  return {
    fromVersions,
    fromSync: regained.length - fromVersions.length,
    missing: Math.max(0, unreadable - refilled.length - onlyInSync.length),
  };
}

/** For a file that will not open at all. The app then offers to restore or link. */
export async function giveUpOnVaultFile({ services, session }: App): Promise<void> {
  await setAside(services.databases);
  await session.start();
}
