import type { HistoryStore } from './historyStore';
import type { ReadableStore } from './readableStore';
import { createSecretStore } from './secretStore';
import type { SessionStore } from './sessionStore';
import type { Unsubscribe } from '../services/system';
import { listRecentDeletions, openDeletions } from '../vault/history/deletions';
import type { KeptVersion } from '../vault/storage/keptVersions';

export interface RecentlyDeletedState {
  /** Newest first. They are all there only once `status` is `loaded`. */
  deletions: KeptVersion[];
  /** Of all of them. It is known before any is decrypted. */
  count: number;
  status: 'loading' | 'loaded' | 'failed';
}

/** The deleted entries that can be restored. They are decrypted only while they are watched. */
export interface RecentlyDeletedStore extends ReadableStore<RecentlyDeletedState> {
  /** Fills the list and keeps it up to date. */
  watch(): Unsubscribe;
  /** Never rejects: a failure shows in `status`. */
  refresh(): Promise<void>;
}

const EMPTY: RecentlyDeletedState = { deletions: [], count: 0, status: 'loading' };

export function createRecentlyDeletedStore({
  history,
  session,
}: {
  history: HistoryStore;
  session: SessionStore;
}): RecentlyDeletedStore {
  const store = createSecretStore(session, EMPTY);
  let latestLoad = new AbortController();

  async function load(signal: AbortSignal): Promise<void> {
    const vault = session.vault();
    const headers = await listRecentDeletions(vault.database);
    // What is listed already stays in place, and is not decrypted again.
    const opened = new Map(store.getState().deletions.map((version) => [version.number, version]));

    function show(added: KeptVersion[]): void {
      if (signal.aborted) return;
      for (const version of added) opened.set(version.number, version);
      const deletions = headers.flatMap(({ number }) => opened.get(number) ?? []);
      const status = deletions.length === headers.length ? 'loaded' : 'loading';
      store.setState({ deletions, count: headers.length, status });
    }

    show([]);
    const unopened = headers.filter(({ number }) => !opened.has(number));
    if (unopened.length > 0) await openDeletions(vault, unopened, show, signal);
  }

  async function refresh(): Promise<void> {
    latestLoad.abort();
    latestLoad = new AbortController();
    const { signal } = latestLoad;
    try {
      await load(signal);
    } catch {
      if (!signal.aborted) store.setState({ status: 'failed' });
    }
  }

  function watch(): Unsubscribe {
    void refresh();
    const unsubscribe = history.subscribe(refresh);
    return () => {
      unsubscribe();
      latestLoad.abort();
      store.setState(EMPTY);
    };
  }

  return { ...store, watch, refresh };
}
