import { createMemoryStore, emptyTables } from '../../test/memorySyncStore';
import { buildApp } from '../src/app';

export const newMemoryStore = () => createMemoryStore(emptyTables());

export const appOn = (store, options = {}) =>
  buildApp({
    store,
    clock: { now: () => new Date() },
    rateLimitPerMinute: Number.MAX_SAFE_INTEGER,
    newSpacesPerDay: Infinity,
    uploadMibPerDay: Infinity,
    ...options,
  });
