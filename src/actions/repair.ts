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
  const { files, session, sync, vault } = app;
  await session.vault().database.check();
  const readableIds = new Set((await vault.whenLoaded()).map(({ id }) => id));
  const unreadable = countUnreadable(app);

  // The files of a lost entry must still be there when sync brings that entry back.
  const refilled = await files.betweenSweeps(async () => {
    const entries = await sync.betweenRuns(() => rebuildFile(app)).finally(session.noteFiles);
    vault.reload();
    await sync.request();
    return entries;
  });
  const regained = (await vault.whenLoaded()).filter(({ id }) => !readableIds.has(id));
  await recordEntryCount(app);

  const fromVersions = regained.filter(({ id, revision }) =>
    refilled.some((version) => version.id === id && version.revision === revision),
  );
  return {
    fromVersions,
    fromSync: regained.length - fromVersions.length,
    missing: Math.max(0, unreadable - regained.length),
  };
}

function rebuildFile(app: App): Promise<Entry[]> {
  const { database, deviceId, key } = app.session.vault();
  const damagedIds = new Set(app.vault.getState().damagedIds);
  // Where entries went without a trace, bringing back a deleted one is the lesser harm.
  const areSomeUnknown = countUnreadable(app) > damagedIds.size;

  return database.rebuild(async (from, to) => {
    await writeStoredMeta(to, app.session.meta());
    await deviceId.renew(to);
    await copySealedSlots(from, to, key);
    await updateSyncState(to, { ...(await readSyncState(from)), cursor: null });
    return copyReadable(from, to, key, (id) => areSomeUnknown || damagedIds.has(id));
  });
}

/** For a file that will not open at all. The app then offers to restore or link. */
export async function giveUpOnVaultFile({ services, session }: App): Promise<void> {
  await setAside(services.databases);
  await session.start();
}
