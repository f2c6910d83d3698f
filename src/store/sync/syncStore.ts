import { base64urlnopad } from '@scure/base';

import type { SyncClients } from './syncClients';
import { UNREAD_STATUS, type RunResult, type SyncStatus } from './syncStatus';
import { createQueue } from '../../lib/queue';
import type { Services } from '../../services/services';
import type { Connection } from '../../sync/connection';
import { readOverview } from '../../sync/overview';
import { pull, type Extent } from '../../sync/pull';
import { EMPTY_REPORT, runSync } from '../../sync/run';
import { SpaceErasedError } from '../../sync/space';
import { enterSpace, leaveSpace, readVaultId, updateSyncState } from '../../sync/syncState';
import type { VaultTransaction } from '../../vault/storage/transaction';
import type { CoreStores } from '../coreStores';
import type { ReadableStore } from '../readableStore';
import { createSecretStore } from '../secretStore';

const VAULT_ID_BYTES = 32;

/** Runs syncs, one at a time, and holds what the screens say about them. */
export interface SyncStore extends ReadableStore<SyncStatus> {
  /** Syncs after the run under way, if sync is on and paid for. Never rejects. */
  request(): Promise<void>;
  /** The same, but it compares every entry with the server's. */
  syncNow(): Promise<void>;
  /** Waits for the runs that were requested so far. */
  whenIdle(): Promise<void>;
  /** Reads the status from the database. Never rejects. */
  refresh(): Promise<void>;
  /** Goes on with this device's space, or starts a new one. */
  turnOn(): Promise<void>;
  turnOff(): Promise<void>;
  /** Pulls, then erases the space, which unlinks every device. It needs no plan. */
  eraseSyncedCopy(): Promise<void>;
  dismissCopies(): Promise<void>;
  dismissUnlinked(): Promise<void>;
}

interface Dependencies extends Pick<
  CoreStores,
  'diagnostics' | 'plan' | 'session' | 'settings' | 'vault'
> {
  clients: SyncClients;
  connection: Connection;
}

export function createSyncStore(
  { clock, crypto }: Pick<Services, 'clock' | 'crypto'>,
  { clients, connection, diagnostics, plan, session, settings, vault }: Dependencies,
): SyncStore {
  const store = createSecretStore(session, UNREAD_STATUS);
  const enqueue = createQueue();
  let nextRun: Promise<void> | null = null;
  let nextExtent: Extent = 'changes';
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
    const signal = clients.signal();
    store.setState({ isRunning: true });
    try {
      const lastReport = await runSync(await clients.open(), session.meta(), extent);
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

  async function write(work: (transaction: VaultTransaction) => Promise<void>): Promise<void> {
    await vault.change(work);
    await refresh();
  }

  async function turnOn(): Promise<void> {
    await write(async (transaction) => {
      if (await readVaultId(transaction.sql, transaction.vault.key)) return;
      await enterSpace(transaction, base64urlnopad.encode(crypto.randomBytes(VAULT_ID_BYTES)));
    });
    await settings.update({ syncEnabled: true });
    void request();
  }

  async function turnOff(): Promise<void> {
    await settings.update({ syncEnabled: false });
    clients.stop();
  }

  async function eraseSyncedCopy(): Promise<void> {
    try {
      const client = await clients.open();
      await pull(client, 'all');
      await client.space.erase();
    } catch (error) {
      if (!(error instanceof SpaceErasedError)) throw error;
    }
    await unlink({ wasUnlinked: false });
  }

  async function unlink(notice: { wasUnlinked: boolean }): Promise<void> {
    await write(({ sql }) => leaveSpace(sql, notice));
    // Sync goes off last, so that the next run finishes an unlinking that was cut short.
    await settings.record({ syncEnabled: false, lastSyncAt: null });
    store.setState({ lastResult: null, lastReport: EMPTY_REPORT });
  }

  session.onPhase('locked', () => clearTimeout(retryTimer));

  return {
    ...store,
    request,
    syncNow,
    whenIdle: () => enqueue(() => Promise.resolve()),
    refresh,
    turnOn,
    turnOff,
    eraseSyncedCopy: () => enqueue(eraseSyncedCopy),
    dismissCopies: () => write(({ sql }) => updateSyncState(sql, { copyIds: [] })),
    dismissUnlinked: () => write(({ sql }) => updateSyncState(sql, { wasUnlinked: false })),
  };
}
