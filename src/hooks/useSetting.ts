import { useStore } from 'zustand';

import { useApp } from '../contexts/AppContext';
import type { Settings } from '../store/settings';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useApp().settings, (settings) => settings[key]);
}
