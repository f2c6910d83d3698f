import type { FilesStore } from './filesStore';
import { createFileSync, type FilesLeft } from './fileSync';
import type { PlanStore } from './planStore';
import type { ReadableStore } from './readableStore';
import type { SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';
import { createSyncStatusStore, type SyncStatusActions } from './syncStatusStore';
import type { VaultStore } from './vaultStore';
import type { Diagnostics } from '../diagnostics/diagnostics';
import { createQueue, type Queue } from '../lib/queue';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/system';
import { openSyncClient, type SyncClient } from '../sync/client';
import type { Connection } from '../sync/connection';
import { delayBeforeNextRun } from '../sync/nextRun';
import { finishCutOff } from '../sync/oldSpaces';
import type { SyncNotices } from '../sync/overview';
import { pullAllThatIsLeft, type Extent } from '../sync/pull';
import { keepRescueRecord } from '../sync/rescueRecord';
import { EMPTY_REPORT, runSync } from '../sync/run';
import { SpaceErasedError } from '../sync/space';
import type { SyncStatus } from '../sync/status';
import { leaveSpace } from '../sync/syncState';
import { filesNamedBy } from '../vault/model/fileRef';

type LeavingJob<Result> = (client: SyncClient, filesLeft: FilesLeft) => Promise<Result>;

/** Runs syncs, one at a time. Its state is their status. */
export interface SyncStore extends ReadableStore<SyncStatus>, SyncStatusActions {
  /**
   * Syncs after the run under way, and from then on by itself until `stop`. It resolves with the
   * entries, and the files follow. Never rejects.
   */
  request(): Promise<void>;
  /** Like `request`, but it compares every entry with the server's. */
  syncNow(): Promise<void>;
  /** Like `syncNow`, and it downloads every file again to mend either side from the other. */
  checkFiles(): Promise<void>;
  /** Like `request`, after a change of password or space. It also renews the rescue record. */
  requestWithNewKeys(): Promise<void>;
  /** Waits for the runs that were requested so far, and for their files. */
  whenIdle(): Promise<void>;
  /** Runs a job that no sync may overlap. */
  betweenRuns: Queue;
  /** Throws `SpaceErasedError` when this device has no space. */
  openClient(): Promise<SyncClient>;
  /** Takes every entry and file that the space holds, and then runs a job that gives it up. */
  afterTakingAll<Result>(job: LeavingJob<Result>): Promise<Result>;
  /** Makes `afterTakingAll` reject with `DownloadCancelledError`, if it is downloading. */
  cancelDownload(): void;
  /** Cancels the requests of every client that was opened so far, and the next run. */
  stop(): void;
  /** Forgets the space and turns sync off. */
  unlink(notice: Pick<SyncNotices, 'wasUnlinked'>): Promise<void>;
}

interface Dependencies {
  connection: Connection;
  diagnostics: Diagnostics;
  files: FilesStore;
  plan: PlanStore;
  session: SessionStore;
  settings: SettingsStore;
  vault: VaultStore;
}

export function createSyncStore(
  services: Pick<Services, 'api' | 'clock' | 'files' | 'screenGuard' | 'timers'>,
  { connection, diagnostics, files, plan, session, settings, vault }: Dependencies,
): SyncStore {
  const { clock, timers } = services;
  const store = createSyncStatusStore({ diagnostics, session, vault });
  const enqueue = createQueue();
  const fileSync = createFileSync(services, {
    afterRound,
    betweenRuns: enqueue,
    files,
    session,
    status: store,
    vault,
  });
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

  function checkFiles(): Promise<void> {
    fileSync.checkEveryFile();
    return syncNow();
  }

  function requestWithNewKeys(): Promise<void> {
    fileSync.stop();
    fileSync.relistSoon();
    void store.refresh();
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
      await exchange(await openClient(), extent, signal);
      failures = 0;
    } catch (error) {
      if (error instanceof SpaceErasedError) await unlink({ wasUnlinked: true }).catch(fail);
      else if (!signal.aborted) fail();
    }
    await store.refresh();
    if (!signal.aborted) planNextRun();
  }

  /** Finishing a cut-off, keeping the rescue record and downloading files need no plan. */
  async function exchange(client: SyncClient, extent: Extent, signal: AbortSignal): Promise<void> {
    const { isCuttingOff } = store.getState();
    const maySend = plan.getState().isPro || isCuttingOff;
    if (maySend) {
      const lastReport = await runSync(client, session.meta(), extent);
      if (lastReport.hasPulledAll) fileSync.relistSoon();
      await settings.record({ lastSyncAt: clock.now().toISOString() });
      store.setState(lastReport.hasPulledAll ? { lastReport, isRescuable: null } : { lastReport });
      store.recordResult('succeeded');
    }
    if (store.getState().isRescuable === null) {
      store.setState({ isRescuable: await keepRescueRecord(client, session.meta()) });
    }
    // Where there are files, the round that sends the last of them finishes the cut-off.
    if (isCuttingOff && filesNamedBy(await vault.whenLoaded()).length === 0) {
      await finishCutOff(client);
    }
    if (!signal.aborted) fileSync.request(client, maySend);
  }

  function afterRound(): Promise<void> {
    if (fileSync.failures() > 0) planNextRun();
    return store.refresh();
  }

  function fail(): void {
    failures += 1;
    store.recordResult('failed');
  }

  /** That run does not show as "Syncing…", which would flicker all day. */
  function planNextRun(): void {
    const backOff = delayBeforeNextRun(Math.max(failures, fileSync.failures()));
    const delay = Math.max(backOff, connection.millisecondsToWait());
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

  function afterTakingAll<Result>(job: LeavingJob<Result>): Promise<Result> {
    return fileSync.betweenRounds(async () => {
      // The long download comes first, while entries go on syncing. Damage that nobody has
      // noticed yet can still be mended from this space.
      await fileSync.downloadAll(await openClient(), { checksFirst: true });
      return enqueue(async () => {
        const client = await openClient();
        await pullAllThatIsLeft(client);
        return job(client, await fileSync.downloadAll(client));
      });
    });
  }

  function stop(): void {
    cancelTimer?.();
    fileSync.stop();
    nextStop.abort();
    nextStop = new AbortController();
  }

  async function unlink(notice: Pick<SyncNotices, 'wasUnlinked'>): Promise<void> {
    fileSync.stop();
    await vault.change(({ sql }) => leaveSpace(sql, notice));
    fileSync.relistSoon();
    await store.refresh();
    // Sync goes off last, so that the next run finishes an unlinking that was cut short.
    await settings.record({ syncEnabled: false, lastSyncAt: null });
    store.setState({ lastResult: null, lastReport: EMPTY_REPORT });
  }

  return {
    ...store,
    request,
    syncNow,
    checkFiles,
    requestWithNewKeys,
    whenIdle: () => enqueue(() => Promise.resolve()).then(fileSync.whenIdle),
    betweenRuns: enqueue,
    openClient,
    afterTakingAll,
    cancelDownload: fileSync.stop,
    stop,
    unlink,
  };
}
