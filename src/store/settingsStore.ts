import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from './readableStore';
import { DEFAULT_SETTINGS, parseSettings, SAFE_SETTINGS, type Settings } from './settings';
import { createQueue } from '../lib/queue';
import type { Services } from '../services/services';

const KEY = 'settings';

const UNREAD: Settings = { ...DEFAULT_SETTINGS, ...SAFE_SETTINGS, settingsProblem: 'unread' };

export interface SettingsStore extends ReadableStore<Settings> {
  /** Never rejects: unreadable settings must not keep anyone out of the vault. */
  load(): Promise<void>;
  /** For the user's choices. If it cannot be stored, it rejects and nothing changes. */
  update(changes: Partial<Settings>): Promise<void>;
  /** For the app's own bookkeeping. It holds at once, even on a full disk, and never rejects. */
  record(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore({ preferences }: Pick<Services, 'preferences'>): SettingsStore {
  const store = createStore<Settings>(() => UNREAD);
  const enqueue = createQueue();

  async function load(): Promise<void> {
    try {
      const json = await preferences.get(KEY).catch(() => preferences.get(KEY));
      store.setState(parseSettings(json ?? '{}'));
    } catch {
      // They stay unread, and the next start tries again.
    }
  }

  async function write(settings: Settings): Promise<void> {
    if (settings.settingsProblem === 'unread') throw new Error('The stored settings were not read');
    await preferences.set(KEY, JSON.stringify(settings));
  }

  function update(changes: Partial<Settings>): Promise<void> {
    return enqueue(async () => {
      await write({ ...store.getState(), ...changes });
      store.setState(changes);
    });
  }

  function record(changes: Partial<Settings>): Promise<void> {
    store.setState(changes);
    return enqueue(() => write(store.getState())).catch(() => undefined);
  }

  return { ...store, load, update, record };
}
