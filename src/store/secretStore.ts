import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionStore } from './sessionStore';

/** A store for decrypted data. Locking empties it, and a late result cannot fill it again. */
export function createSecretStore<State>(session: SessionStore, empty: State): StoreApi<State> {
  const store = createStore<State>(() => empty);
  session.subscribe(({ phase }) => {
    if (phase !== 'unlocked') store.setState(empty, true);
  });

  return {
    ...store,
    setState(update: Partial<State> | ((state: State) => Partial<State>)) {
      if (session.getState().phase === 'unlocked') store.setState(update);
    },
  };
}
