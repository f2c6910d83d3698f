import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { tagUses, type TagUse } from '../../vault/tags';

export function useTagUses(): TagUse[] {
  const entries = useStore(useApp().vault, (state) => state.entries);
  return useMemo(() => tagUses(entries), [entries]);
}
