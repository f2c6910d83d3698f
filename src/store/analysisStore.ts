import type { ReadableStore } from './readableStore';
import { createSecretStore } from './secretStore';
import type { SessionStore } from './sessionStore';
import type { VaultStore } from './vaultStore';
import { analyse, type Analysis } from '../analysis/analyse';
import {
  readDismissals,
  standingDismissals,
  withDismissal,
  withoutDismissal,
  writeDismissals,
  type Dismissal,
} from '../analysis/dismissals';
import type { Finding } from '../analysis/findings';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/system';
import { listRecentDeletions } from '../vault/history/deletions';

export interface AnalysisState {
  /** Null until the whole vault has been analysed. Dismissed findings are in it too. */
  analysis: Analysis | null;
  dismissals: Dismissal[];
}

/** The security analysis, and the findings that were dismissed on this device. */
export interface AnalysisStore extends ReadableStore<AnalysisState> {
  /** Analyses the vault and keeps the result up to date. Unwatched, it costs a save nothing. */
  watch(): Unsubscribe;
  /** If it cannot be stored, it rejects and nothing changes. */
  dismiss(finding: Finding): Promise<void>;
  bringBack(finding: Finding): Promise<void>;
  /** Forgets the dismissals of entries that have gone for good. Never rejects. */
  prune(): Promise<void>;
}

interface Dependencies {
  session: SessionStore;
  vault: VaultStore;
}

const EMPTY: AnalysisState = { analysis: null, dismissals: [] };

export function createAnalysisStore(
  { clock }: Pick<Services, 'clock'>,
  { session, vault }: Dependencies,
): AnalysisStore {
  const store = createSecretStore(session, EMPTY);
  let latestRun = new AbortController();

  async function readStored(): Promise<Dismissal[]> {
    return session.vault().database.read((sql) => readDismissals(sql, session.vault().key));
  }

  async function loadDismissals(): Promise<void> {
    try {
      store.setState({ dismissals: await readStored() });
    } catch {
      // At worst, dismissed findings show until the next visit.
    }
  }

  async function refresh(dismissalsLoaded: Promise<void>): Promise<void> {
    latestRun.abort();
    latestRun = new AbortController();
    const { signal } = latestRun;
    const { entries, status } = vault.getState();
    if (status !== 'loaded') return store.setState({ analysis: null });

    const analysis = await analyse(entries, clock.now(), signal);
    await dismissalsLoaded;
    if (!signal.aborted) store.setState({ analysis });
  }

  function watch(): Unsubscribe {
    const dismissalsLoaded = loadDismissals();
    void refresh(dismissalsLoaded);
    const unsubscribe = vault.subscribe(() => refresh(dismissalsLoaded));
    return () => {
      unsubscribe();
      latestRun.abort();
    };
  }

  /** Every write also drops the dismissals that no longer stand. */
  async function rewrite(changed: (stored: Dismissal[]) => Dismissal[]): Promise<void> {
    const entries = await vault.whenLoaded();
    const deletions = await listRecentDeletions(session.vault().database);
    const restorableIds = new Set(deletions.map(({ id }) => id));
    await vault.change(async ({ sql, vault: { key } }) => {
      const wanted = changed(await readDismissals(sql, key));
      const dismissals = standingDismissals(wanted, entries, restorableIds);
      await writeDismissals(sql, key, dismissals);
      sql.onCommit(() => store.setState({ dismissals }));
    });
  }

  async function prune(): Promise<void> {
    try {
      if ((await readStored()).length > 0) await rewrite((stored) => stored);
    } catch {
      // The next unlock or dismissal makes up for it.
    }
  }

  return {
    ...store,
    watch,
    dismiss: (finding) => rewrite((stored) => withDismissal(stored, finding)),
    bringBack: (finding) => rewrite((stored) => withoutDismissal(stored, finding)),
    prune,
  };
}
