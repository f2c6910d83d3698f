import type { StoreApi } from 'zustand/vanilla';

import { createSecretStore } from './secretStore';
import type { SessionStore } from './sessionStore';
import type { VaultStore } from './vaultStore';
import type { Diagnostics } from '../diagnostics/diagnostics';
import { readOverview, type SyncNotices } from '../sync/overview';
import { UNREAD_STATUS, type RunResult, type SyncStatus } from '../sync/status';
import { updateSyncState } from '../sync/syncState';

/** What the screens ask of the status. None of it makes a request. */
export interface SyncStatusActions {
  /** Reads the status from the database. Never rejects. */
  refresh(): Promise<void>;
  /** Stores the user's answer to a notice. */
  note(changes: Partial<SyncNotices>): Promise<void>;
  setRescueCode(code: string | null): void;
}

/** What the screens say about sync. The runs and the file rounds both write to it. */
export interface SyncStatusStore extends StoreApi<SyncStatus>, SyncStatusActions {
  recordResult(result: RunResult): void;
}

interface Dependencies {
  diagnostics: Diagnostics;
  session: SessionStore;
  vault: VaultStore;
}

export function createSyncStatusStore({
  diagnostics,
  session,
  vault,
}: Dependencies): SyncStatusStore {
  const store = createSecretStore(session, UNREAD_STATUS);

  async function refresh(): Promise<void> {
    try {
      const { database, key } = session.vault();
      store.setState(
        await database.read((sql) => readOverview(sql, { key, meta: session.meta() })),
      );
    } catch {
      // Locked meanwhile, or the disk failed. The status stays as it was until the next run.
    }
  }

  async function note(changes: Partial<SyncNotices>): Promise<void> {
    await vault.change(({ sql }) => updateSyncState(sql, changes));
    await refresh();
  }

  function recordResult(result: RunResult): void {
    // Only a change is reported, or every edit would cost one more request.
    if (result !== store.getState().lastResult) diagnostics.record({ name: 'sync', result });
    store.setState({ lastResult: result });
  }

  return {
    ...store,
    refresh,
    note,
    setRescueCode: (rescueCode) => store.setState({ rescueCode }),
    recordResult,
  };
}
