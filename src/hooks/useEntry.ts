import { useStore } from 'zustand';

import { useApp } from '../contexts/AppContext';
import type { Entry } from '../vault/model/entry';

/** The live entry with this ID. It becomes undefined when the entry is deleted, here or by sync. */
export function useEntry(id: string | undefined): Entry | undefined {
  return useStore(useApp().vault, ({ entries }) => entries.find((entry) => entry.id === id));
}
