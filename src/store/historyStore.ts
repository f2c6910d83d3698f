import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from './readableStore';
import type { SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';
import type { VaultStore } from './vaultStore';
import type { Services } from '../services/services';
import { eraseDeletions, sweepDeletions } from '../vault/history/deletions';
import { readHistory, type EntryHistory } from '../vault/history/history';
import { restoreVersion } from '../vault/history/restore';
import { timeSurelyPassed } from '../vault/history/timePassed';
import { eraseKeptVersions, type KeptHeader } from '../vault/storage/keptVersions';

export interface HistoryState {
  /** Goes up whenever the kept versions may have changed, so that lists read them again. */
  changeCount: number;
}

/** The versions that this device has kept of changed and deleted entries. */
export interface HistoryStore extends ReadableStore<HistoryState> {
  read(entryId: string): Promise<EntryHistory>;
  /** An ordinary change. Bringing a deleted entry back counts towards the free plan's limit. */
  restore(version: KeptHeader): Promise<void>;
  eraseVersion(version: KeptHeader): Promise<void>;
  /** Erases deleted entries, each with all its versions. */
  eraseDeleted(deletions: KeptHeader[]): Promise<void>;
  /** Erases the deleted entries whose time is up. Never rejects. */
  sweep(): Promise<void>;
  countChange(): void;
}

interface Dependencies {
  session: SessionStore;
  settings: SettingsStore;
  vault: VaultStore;
}

export function createHistoryStore(
  { clock }: Pick<Services, 'clock'>,
  { session, settings, vault }: Dependencies,
): HistoryStore {
  const store = createStore<HistoryState>(() => ({ changeCount: 0 }));

  function countChange(): void {
    store.setState(({ changeCount }) => ({ changeCount: changeCount + 1 }));
  }

  async function read(entryId: string): Promise<EntryHistory> {
    const { database, key } = session.vault();
    return database.read((sql) => readHistory(sql, key, entryId));
  }

  function restore(version: KeptHeader): Promise<void> {
    return vault.change((transaction) =>
      restoreVersion(transaction, version, () => vault.requireRoomFor(1)),
    );
  }

  async function eraseVersion({ number }: KeptHeader): Promise<void> {
    await session.vault().database.write((sql) => eraseKeptVersions(sql, [number]));
    countChange();
  }

  async function eraseDeleted(deletions: KeptHeader[]): Promise<void> {
    await eraseDeletions(session.vault().database, deletions).finally(countChange);
  }

  async function sweep(): Promise<void> {
    try {
      await vault.whenLoaded();
      const now = { date: clock.now().toISOString(), uptime: clock.uptime() };
      const elapsed = timeSurelyPassed(settings.getState().lastSweep ?? now, now);
      await settings.record({ lastSweep: now });
      await sweepDeletions(session.vault().database, clock.now(), elapsed);
    } catch {
      // The next unlock sweeps again.
    }
  }

  return { ...store, read, restore, eraseVersion, eraseDeleted, sweep, countChange };
}
