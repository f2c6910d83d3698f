import type { PlanStore } from './planStore';
import type { ReadableStore } from './readableStore';
import { createSecretStore } from './secretStore';
import type { SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';
import type { VaultStore } from './vaultStore';
import type { Diagnostics } from '../diagnostics/diagnostics';
import { createQueue, type Queue } from '../lib/queue';
import type { Services } from '../services/services';
import type { SyncClient } from '../sync/client';
import type { Connection } from '../sync/connection';
import { readOverview } from '../sync/overview';
import type { Extent } from '../sync/pull';
import { EMPTY_REPORT, runSync } from '../sync/run';
import { openSpace, SpaceErasedError } from '../sync/space';
import { UNREAD_STATUS, type RunResult, type SyncStatus } from '../sync/status';
import { leaveSpace, requireVaultId, updateSyncState, type SyncState } from '../sync/syncState';

/** Runs syncs, one at a time, and holds what the screens say about them. */
export interface SyncStore extends ReadableStore<SyncStatus> {
  /** Syncs after the run under way, if sync is on and paid for. Never rejects. */
  request(): Promise<void>;
  /** The same, but it compares every entry with the server's. */
  syncNow(): Promise<void>;
  /** Waits for the runs that were requested so far. */
  whenIdle(): Promise<void>;
  /** Runs a job that no sync may overlap. */
  betweenRuns: Queue;
  /** Ties the unlocked vault to its space. Throws `SpaceErasedError` when it has none. */
  openClient(): Promise<SyncClient>;
  /** Cancels the requests of every client that was opened so far, and any retry. */
  stop(): void;
  /** Forgets the space and turns sync off. */
  unlink(notice: Pick<SyncState, 'wasUnlinked'>): Promise<void>;
  /** Reads the status from the database. Never rejects. */
  refresh(): Promise<void>;
  dismissCopies(): Promise<void>;
  dismissUnlinked(): Promise<void>;
}

interface Dependencies {
  connection: Connection;
  diagnostics: Diagnostics;
  plan: PlanStore;
  session: SessionStore;
  settings: SettingsStore;
  vault: VaultStore;
}

export function createSyncStore(
  { clock }: Pick<Services, 'clock'>,
  { connection, diagnostics, plan, session, settings, vault }: Dependencies,
): SyncStore {
  const store = createSecretStore(session, UNREAD_STATUS);
  const enqueue = createQueue();
  let nextRun: Promise<void> | null = null;
  let nextExtent: Extent = 'changes';
  let nextStop = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Requests that arrive during a run share the one run that follows it.
  function request(): Promise<void> {
    nextRun ??= enqueue(async () => {
      const extent = nextExtent;
      nextRun = null;
      nextExtent = 'changes';
      if (session.getState().phase !== 'unlocked' || !settings.getState().syncEnabled) return;
      if (plan.getState().isPro) await run(extent);
      await refresh();
      store.setState({ isRunning: false });
    });
    return nextRun;
  }

  function syncNow(): Promise<void> {
    nextExtent = 'all';
    return request();
  }

  async function run(extent: Extent): Promise<void> {
    const { signal } = nextStop;
    store.setState({ isRunning: true });
    try {
      const lastReport = await runSync(await openClient(), session.meta(), extent);
      store.setState({ lastReport });
      await settings.record({ lastSyncAt: clock.now().toISOString() });
      recordResult('succeeded');
    } catch (error) {
      if (error instanceof SpaceErasedError) await unlink({ wasUnlinked: true }).catch(fail);
      else if (!signal.aborted) fail();
    }
  }

  function fail(): void {
    recordResult('failed');
    clearTimeout(retryTimer);
    const wait = connection.millisecondsToWait();
    if (wait > 0) retryTimer = setTimeout(request, wait);
  }

  function recordResult(result: RunResult): void {
    // Only a change is reported, or every edit would cost one more request.
    if (result !== store.getState().lastResult) diagnostics.record({ name: 'sync', result });
    store.setState({ lastResult: result });
  }

  async function openClient(): Promise<SyncClient> {
    const { signal } = nextStop;
    const { database, key } = session.vault();
    // Showing the list comes first.
    await vault.whenLoaded();
    const vaultId = await database.read((sql) => requireVaultId(sql, key));
    // A client ends with its key, so it cannot carry entries into the space of another vault.
    return {
      key,
      space: openSpace(connection, vaultId, signal),
      read: (work) =>
        database.read((sql) => {
          key.assertUnlocked();
          return work(sql);
        }),
      change: (work) =>
        vault.change((transaction) => {
          key.assertUnlocked();
          return work(transaction);
        }, 'sync'),
    };
  }

  function stop(): void {
    clearTimeout(retryTimer);
    nextStop.abort();
    nextStop = new AbortController();
  }

  async function unlink(notice: Pick<SyncState, 'wasUnlinked'>): Promise<void> {
    await vault.change(({ sql }) => leaveSpace(sql, notice));
    await refresh();
    // Sync goes off last, so that the next run finishes an unlinking that was cut short.
    await settings.record({ syncEnabled: false, lastSyncAt: null });
    store.setState({ lastResult: null, lastReport: EMPTY_REPORT });
  }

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

  async function update(changes: Partial<SyncState>): Promise<void> {
    await vault.change(({ sql }) => updateSyncState(sql, changes));
    await refresh();
  }

  return {
    ...store,
    request,
    syncNow,
    whenIdle: () => enqueue(() => Promise.resolve()),
    betweenRuns: enqueue,
    openClient,
    stop,
    unlink,
    refresh,
    dismissCopies: () => update({ copyIds: [] }),
    dismissUnlinked: () => update({ wasUnlinked: false }),
  };
}
