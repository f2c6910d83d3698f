import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from './readableStore';

export interface StartAgainState {
  /** It is `wanted` until its screen opens, and `replacing` from the erase until the new vault. */
  stage: 'wanted' | 'replacing' | null;
}

/** Carries the way through a forgotten password across unlocking and erasing, which close screens. */
export interface StartAgainStore extends ReadableStore<StartAgainState> {
  setStage(stage: StartAgainState['stage']): void;
}

export function createStartAgainStore(): StartAgainStore {
  const store = createStore<StartAgainState>(() => ({ stage: null }));
  return { ...store, setStage: (stage) => store.setState({ stage }) };
}
