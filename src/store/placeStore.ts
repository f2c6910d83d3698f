import type { ReadableStore } from './readableStore';
import { createSecretStore } from './secretStore';
import type { SessionStore } from './sessionStore';
import type { VaultState, VaultStore } from './vaultStore';
import type { Services } from '../services/services';
import { NO_FILTER, type Filter } from '../vault/list/filters';
import {
  isShortAbsence,
  isWorthKeeping,
  recentPlace,
  type LeftPlace,
  type Place,
} from '../vault/list/place';
import type { Renaming } from '../vault/list/retag';
import type { Database } from '../vault/storage/database';
import { createStash } from '../vault/storage/stash';
import { findTag, isSameTag, tagUses } from '../vault/tags';

export interface PlaceState extends Place {
  /** The entry that was open before the lock. The list offers to continue with it. */
  offeredId: string | null;
  /** True from a search of hidden values until the query is cleared. */
  isQuerySecret: boolean;
}

/** The list's search and filter, and the open entry. They outlast an auto-lock, sealed. */
export interface PlaceStore extends ReadableStore<PlaceState> {
  setQuery(query: string): void;
  /** The query may be part of a secret, so it must not come back after a lock. */
  markQuerySecret(): void;
  changeFilter(changes: Partial<Filter>): void;
  showAll(): void;
  followRenaming(renaming: Renaming): void;
  noteOpened(id: string): void;
  noteClosed(id: string): void;
  dismissOffer(): void;
  setAside(): Promise<void>;
  /** On return to the app, after any auto-lock. It discards a place that will not be needed. */
  comeBack(): Promise<void>;
  /** Brings back the place that was set aside, once. */
  resume(): Promise<void>;
  /** Drops the place that was set aside. It works while locked too. */
  discard(): Promise<void>;
}

const START: PlaceState = {
  query: '',
  filter: NO_FILTER,
  openId: null,
  offeredId: null,
  isQuerySecret: false,
};

export function createPlaceStore(
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
  { session, vault }: { session: SessionStore; vault: VaultStore },
): PlaceStore {
  const store = createSecretStore(session, START);
  const stash = createStash('place');
  /** Null unless a place is known to be set aside, so that most returns write nothing. */
  let keptIn: Database | null = null;

  function setQuery(query: string): void {
    store.setState(({ isQuerySecret }) => ({
      query,
      isQuerySecret: isQuerySecret && query !== '',
    }));
  }

  function changeFilter(changes: Partial<Filter>): void {
    store.setState(({ filter }) => ({ filter: { ...filter, ...changes } }));
  }

  /** A tag's chip goes with its last entry, and could then not be turned off. */
  function dropUnusedTag({ entries, status }: VaultState): void {
    const { tag } = store.getState().filter;
    if (tag === null || status !== 'loaded') return;
    if (!findTag(tagUses(entries), tag)) changeFilter({ tag: null });
  }

  function followRenaming({ from, to }: Renaming): void {
    const { tag } = store.getState().filter;
    if (tag !== null && isSameTag(tag, from)) changeFilter({ tag: to });
  }

  function noteClosed(id: string): void {
    if (store.getState().openId === id) store.setState({ openId: null });
  }

  async function setAside(): Promise<void> {
    const { query, isQuerySecret, filter, openId, offeredId } = store.getState();
    const place: LeftPlace = {
      query: isQuerySecret ? '' : query,
      filter,
      openId: openId ?? offeredId,
      leftAt: clock.now().getTime(),
    };
    if (!isWorthKeeping(place)) return;
    keptIn = session.vault().database;
    await stash.put(session.vault(), place);
  }

  async function comeBack(): Promise<void> {
    const isLocked = session.getState().phase !== 'unlocked';
    // iOS may tell of the leaving only now, and the place then bears too late a time.
    const isRecent = isShortAbsence(clock.uptime() - lifecycle.leftAt());
    if (!isLocked || !isRecent) await discard();
  }

  async function resume(): Promise<void> {
    const opened = session.vault();
    const stored = await stash.read(opened).catch(() => null);
    if (stored === null) return;

    const place = recentPlace(stored, clock.now());
    if (place) {
      store.setState({ query: place.query, filter: place.filter, offeredId: place.openId });
      dropUnusedTag(vault.getState());
    }
    keptIn = opened.database;
    await discard();
  }

  async function discard(): Promise<void> {
    const database = keptIn;
    keptIn = null;
    if (database) await stash.discard(database);
  }

  vault.subscribe(dropUnusedTag);

  return {
    ...store,
    setQuery,
    markQuerySecret: () => store.setState({ isQuerySecret: true }),
    changeFilter,
    showAll: () => store.setState({ query: '', isQuerySecret: false, filter: NO_FILTER }),
    followRenaming,
    noteOpened: (openId) => store.setState({ openId, offeredId: null }),
    noteClosed,
    dismissOffer: () => store.setState({ offeredId: null }),
    setAside,
    comeBack,
    resume,
    discard,
  };
}
