import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from './readableStore';
import type { Claim } from '../sync/invitation';

/** What a link code has fetched. The code works only once, so going back must not drop this. */
export interface ClaimStore extends ReadableStore<{ claim: Claim | null }> {
  set(claim: Claim | null): void;
}

export function createClaimStore(): ClaimStore {
  const store = createStore<{ claim: Claim | null }>(() => ({ claim: null }));
  return { ...store, set: (claim) => store.setState({ claim }) };
}
