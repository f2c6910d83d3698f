import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from './readableStore';
import { DEFAULT_SETTINGS, parseSettings, type Settings } from './settings';
import { createQueue } from '../lib/queue';
import type { Services } from '../services/services';

const KEY = 'settings';

/** Until the user's own choice has been read, diagnostics count as off. */
const UNREAD_SETTINGS: Settings = { ...DEFAULT_SETTINGS, diagnosticsEnabled: false };

export interface SettingsStore extends ReadableStore<Settings> {
  /** Never rejects: unreadable settings must not keep anyone out of the vault. */
  load(): Promise<void>;
  /** For the user's choices. If it cannot be stored, it rejects and nothing changes. */
  update(changes: Partial<Settings>): Promise<void>;
  /** For the app's own bookkeeping. It holds at once, even on a full disk, and never rejects. */
  record(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore({ preferences }: Pick<Services, 'preferences'>): SettingsStore {
  const store = createStore<Settings>(() => UNREAD_SETTINGS);
  const enqueue = createQueue();

  async function load(): Promise<void> {
    try {
      store.setState(parseSettings((await preferences.get(KEY)) ?? '{}'));
    } catch {
      store.setState(UNREAD_SETTINGS);
    }
  }

  function update(changes: Partial<Settings>): Promise<void> {
    return enqueue(async () => {
      await preferences.set(KEY, JSON.stringify({ ...store.getState(), ...changes }));
      store.setState(changes);
    });
  }

  function record(changes: Partial<Settings>): Promise<void> {
    store.setState(changes);
    const write = (): Promise<void> => preferences.set(KEY, JSON.stringify(store.getState()));
    return enqueue(write).catch(() => undefined);
  }

  return { ...store, load, update, record };
}
