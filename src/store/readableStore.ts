import type { StoreApi } from 'zustand/vanilla';

/** A store as others see it: they watch its state, and change it only through its actions. */
export type ReadableStore<State> = Omit<StoreApi<State>, 'setState'>;
