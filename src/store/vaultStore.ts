import type { PlanStore } from './planStore';
import type { ReadableStore } from './readableStore';
import { createSecretStore } from './secretStore';
import type { SessionStore } from './sessionStore';
import type { Diagnostics } from '../diagnostics/diagnostics';
import type { OnProgress } from '../lib/slices';
import type { Services } from '../services/services';
import { removeEntries, undoRemoval, type Removal } from '../vault/history/removal';
import type { Edits } from '../vault/merge/edits';
import type { Entry } from '../vault/model/entry';
import { FREE_PLAN_ENTRIES } from '../vault/model/limits';
import { PlanLimitError } from '../vault/plan';
import { loadEntries, mergeNewestFirst, newestFirst, type LoadedRow } from '../vault/storage/load';
import type { EntryVersion } from '../vault/storage/sealedEntry';
import { VaultTransaction } from '../vault/storage/transaction';

export interface VaultState {
  /** The live entries, newest first. It is the whole vault only once `status` is `loaded`. */
  entries: Entry[];
  /** Rows that would not decrypt. They stay on disk. */
  damagedIds: string[];
  status: 'opening' | 'loading' | 'loaded' | 'failed';
}

export type Origin = 'user' | 'sync';

export interface Change {
  /** Tombstones included. */
  written: Entry[];
  origin: Origin;
}

/** The decrypted entries, and the one way to change them. */
export interface VaultStore extends ReadableStore<VaultState> {
  /** Takes over from any load that is under way. */
  reload(): void;
  /** Waits for the whole vault. Rejects if it locks first or cannot be read. */
  whenLoaded(): Promise<Entry[]>;
  editsOf(id: string): Edits | undefined;
  /** Runs the work in one transaction. Screens see its result only after the commit. */
  change<Result>(
    work: (transaction: VaultTransaction) => Promise<Result>,
    origin?: Origin,
  ): Promise<Result>;
  /** Hears of each committed change. */
  onChange(listener: (change: Change) => void): void;
  /** The free plan's limit. Sync, the editor's conflict copy and Replace do not ask. */
  hasRoomFor(count: number): boolean;
  /** Throws `PlanLimitError` unless there is room. Call it inside the change that adds. */
  requireRoomFor(count: number): void;
  /** Changes an entry's star or ticks, and leaves its place in the list alone. */
  mark(id: string, marked: (entry: Entry) => Entry): Promise<void>;
  /** Deletes one entry or several: all of them, or none. */
  remove(ids: string | string[], onProgress?: OnProgress): Promise<Removal>;
  /** Throws `PlanLimitError` only when other entries have used up the room since. */
  undo(removal: Removal): Promise<void>;
}

interface Dependencies {
  diagnostics: Diagnostics;
  plan: PlanStore;
  session: SessionStore;
}

const EMPTY: VaultState = { entries: [], damagedIds: [], status: 'opening' };

export function createVaultStore(
  { clock }: Pick<Services, 'clock'>,
  { diagnostics, plan, session }: Dependencies,
): VaultStore {
  const store = createSecretStore(session, EMPTY);
  const listeners: ((change: Change) => void)[] = [];
  const editsById = new Map<string, Edits>();
  let loading = Promise.resolve();

  function reload(): void {
    const vault = session.vault();
    editsById.clear();
    store.setState(EMPTY);
    const load: Promise<void> = loadEntries(vault, (rows) => {
      if (load === loading) addLoaded(rows);
    });
    loading = load;
    load.then(
      () => {
        if (load === loading) store.setState({ status: 'loaded' });
      },
      () => {
        if (load === loading) store.setState({ status: 'failed' });
      },
    );
  }

  function addLoaded(rows: LoadedRow[]): void {
    // The loader may hold an older row of an entry that was written after it was read.
    const unseen = rows.filter(({ id }) => !editsById.has(id));
    const versions = unseen.flatMap(({ version }) => version ?? []);
    const added = versions.map(({ entry }) => entry);
    const damaged = unseen.filter(({ version }) => !version).map(({ id }) => id);
    for (const { entry, edits } of versions) editsById.set(entry.id, edits);
    store.setState(({ entries, damagedIds }) => ({
      entries: mergeNewestFirst(entries, added),
      damagedIds: damagedIds.concat(damaged),
      status: 'loading',
    }));
  }

  async function whenLoaded(): Promise<Entry[]> {
    const { key } = session.vault();
    const load = loading;
    await load;
    key.assertUnlocked();
    return load !== loading ? whenLoaded() : store.getState().entries;
  }

  async function change<Result>(
    work: (transaction: VaultTransaction) => Promise<Result>,
    origin: Origin = 'user',
  ): Promise<Result> {
    const vault = session.vault();
    return vault.database.write(async (sql) => {
      vault.key.assertUnlocked();
      const transaction = new VaultTransaction(sql, vault, clock.now());
      const result = await work(transaction);
      sql.onCommit(() => publish(transaction.written, origin));
      return result;
    });
  }

  function publish(written: Map<string, EntryVersion>, origin: Origin): void {
    if (written.size === 0) return;
    const changed = Array.from(written.values(), ({ entry }) => entry);
    for (const [id, { edits }] of written) editsById.set(id, edits);
    store.setState(({ entries, damagedIds }) => ({
      entries: mergeNewestFirst(
        changed.filter(({ deleted }) => !deleted).sort(newestFirst),
        entries.filter(({ id }) => !written.has(id)),
      ),
      damagedIds: damagedIds.filter((id) => !written.has(id)),
    }));
    for (const listener of listeners) listener({ written: changed, origin });
  }

  // The first screenful is larger than the limit, so this is right even while the rest loads.
  function hasRoomFor(count: number): boolean {
    if (count === 0 || plan.getState().isPro) return true;
    return store.getState().entries.length + count <= FREE_PLAN_ENTRIES;
  }

  function requireRoomFor(count: number): void {
    if (!hasRoomFor(count)) throw new PlanLimitError();
  }

  function mark(id: string, marked: (entry: Entry) => Entry): Promise<void> {
    return change((transaction) => transaction.changeBatch([id], marked));
  }

  async function remove(ids: string | string[], onProgress?: OnProgress): Promise<Removal> {
    const removal = await change((transaction) =>
      removeEntries(transaction, [ids].flat(), onProgress),
    );
    diagnostics.record({ name: 'delete' });
    return removal;
  }

  function undo(removal: Removal): Promise<void> {
    return change((transaction) => undoRemoval(transaction, removal, requireRoomFor));
  }

  return {
    ...store,
    reload,
    whenLoaded,
    editsOf: (id) => editsById.get(id),
    change,
    onChange: (listener) => void listeners.push(listener),
    hasRoomFor,
    requireRoomFor,
    mark,
    remove,
    undo,
  };
}
