import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import type { Settings } from '../store/settings';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settings, (settings) => settings[key]);
}
