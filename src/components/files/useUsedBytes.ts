import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { filesNamedBy, totalBytes } from '../../vault/model/fileRef';

/** What counts towards the vault's limit. */
export function useUsedBytes(): number {
  const entries = useStore(useApp().vault, (state) => state.entries);
  return useMemo(() => totalBytes(filesNamedBy(entries)), [entries]);
}
