import type { PlanStore } from './planStore';
import type { ReadableStore } from './readableStore';
import { createSecretStore } from './secretStore';
import type { SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';
import type { VaultStore } from './vaultStore';
import type { Diagnostics } from '../diagnostics/diagnostics';
import { createQueue, type Queue } from '../lib/queue';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/system';
import { openSyncClient, type SyncClient } from '../sync/client';
import type { Connection } from '../sync/connection';
import { delayBeforeNextRun } from '../sync/nextRun';
import { eraseOldSpaces } from '../sync/oldSpaces';
import { readOverview, type SyncNotices } from '../sync/overview';
import type { Extent } from '../sync/pull';
import { keepRescueRecord } from '../sync/rescueRecord';
import { EMPTY_REPORT, runSync } from '../sync/run';
import { SpaceErasedError } from '../sync/space';
import { UNREAD_STATUS, type RunResult, type SyncStatus } from '../sync/status';
import { countUnsyncedRows } from '../sync/syncRows';
import { leaveSpace, updateSyncState } from '../sync/syncState';

/** Runs syncs, one at a time, and holds what the screens say about them. */
export interface SyncStore extends ReadableStore<SyncStatus> {
  /** Syncs after the run under way, and from then on by itself until `stop`. Never rejects. */
  request(): Promise<void>;
  /** The same, but it compares every entry with the server's. */
  syncNow(): Promise<void>;
  /** The same, for when the password or the space has changed, and so the rescue record must. */
  requestWithNewKeys(): Promise<void>;
  /** Waits for the runs that were requested so far. */
  whenIdle(): Promise<void>;
  /** Runs a job that no sync may overlap. */
  betweenRuns: Queue;
  /** Throws `SpaceErasedError` when this device has no space. */
  openClient(): Promise<SyncClient>;
  /** Cancels the requests of every client that was opened so far, and the next run. */
  stop(): void;
  /** Forgets the space and turns sync off. */
  unlink(notice: Pick<SyncNotices, 'wasUnlinked'>): Promise<void>;
  /** Reads the status from the database. Never rejects. */
  refresh(): Promise<void>;
  note(changes: Partial<SyncNotices>): Promise<void>;
  setRescueCode(code: string | null): void;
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
  { clock, crypto, timers }: Pick<Services, 'clock' | 'crypto' | 'timers'>,
  { connection, diagnostics, plan, session, settings, vault }: Dependencies,
): SyncStore {
  const store = createSecretStore(session, UNREAD_STATUS);
  const enqueue = createQueue();
  let nextRun: Promise<void> | null = null;
  let nextExtent: Extent = 'changes';
  let nextStop = new AbortController();
  let cancelTimer: Unsubscribe | undefined;
  let failures = 0;

  // Requests that arrive during a run share the one run that follows it.
  function request(): Promise<void> {
    store.setState({ isRunning: true });
    nextRun ??= enqueue(async () => {
      const extent = nextExtent;
      nextRun = null;
      nextExtent = 'changes';
      await run(extent);
      store.setState({ isRunning: nextRun !== null });
    });
    return nextRun;
  }

  function syncNow(): Promise<void> {
    nextExtent = 'all';
    return request();
  }

  function requestWithNewKeys(): Promise<void> {
    void refresh();
    // A run under way may be looking at the old record, so this waits its turn.
    return enqueue(async () => {
      store.setState({ isRescuable: null, lastResult: null });
      await run('changes');
    });
  }

  async function run(extent: Extent): Promise<void> {
    if (session.getState().phase !== 'unlocked' || !settings.getState().syncEnabled) return;
    const { signal } = nextStop;
    try {
      await exchange(await openClient(), extent);
      failures = 0;
    } catch (error) {
      if (error instanceof SpaceErasedError) await unlink({ wasUnlinked: true }).catch(fail);
      else if (!signal.aborted) fail();
    }
    await refresh();
    if (!signal.aborted) planNextRun();
  }

  /** Finishing a cut-off and keeping the rescue record need no plan. */
  async function exchange(client: SyncClient, extent: Extent): Promise<void> {
    const { isCuttingOff } = store.getState();
    if (plan.getState().isPro || isCuttingOff) {
      const lastReport = await runSync(client, session.meta(), extent);
      await settings.record({ lastSyncAt: clock.now().toISOString() });
      store.setState(lastReport.hasPulledAll ? { lastReport, isRescuable: null } : { lastReport });
      recordResult('succeeded');
    }
    if (store.getState().isRescuable === null) {
      store.setState({ isRescuable: await keepRescueRecord(client, session.meta()) });
    }
    // The old space goes only once the new one holds everything, and can be rescued from.
    if (isCuttingOff && !(await client.read(countUnsyncedRows))?.noRoom)
      await eraseOldSpaces(client);
  }

  function fail(): void {
    failures += 1;
    recordResult('failed');
  }

  function recordResult(result: RunResult): void {
    // Only a change is reported, or every edit would cost one more request.
    if (result !== store.getState().lastResult) diagnostics.record({ name: 'sync', result });
    store.setState({ lastResult: result });
  }

  /** That run does not show as "Syncing…", which would flicker all day. */
  function planNextRun(): void {
    const delay = Math.max(delayBeforeNextRun(failures), connection.millisecondsToWait());
    cancelTimer?.();
    cancelTimer = timers.after(delay, () => void enqueue(() => run('changes')));
  }

  async function openClient(): Promise<SyncClient> {
    const { signal } = nextStop;
    const opened = session.vault();
    // Showing the list comes first.
    await vault.whenLoaded();
    return openSyncClient(opened, (work) => vault.change(work, 'sync'), connection, signal);
  }

  function stop(): void {
    cancelTimer?.();
    nextStop.abort();
    nextStop = new AbortController();
  }

  async function unlink(notice: Pick<SyncNotices, 'wasUnlinked'>): Promise<void> {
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

  async function note(changes: Partial<SyncNotices>): Promise<void> {
    await vault.change(({ sql }) => updateSyncState(sql, changes));
    await refresh();
  }

  return {
    ...store,
    request,
    syncNow,
    requestWithNewKeys,
    whenIdle: () => enqueue(() => Promise.resolve()),
    betweenRuns: enqueue,
    openClient,
    stop,
    unlink,
    refresh,
    note,
    setRescueCode: (rescueCode) => store.setState({ rescueCode }),
  };
}
