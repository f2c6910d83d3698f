import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useEntry } from './useEntry';
import { useTheme } from '../contexts/ThemeContext';

/** When a tablet is turned upright, the entry that stood beside the list gets a screen of its own. */
export function useKeepOpenWhenNarrow(entryId: string | undefined): void {
  const { isWide } = useTheme();
  const isFocused = useIsFocused();
  const entry = useEntry(entryId);

  const openOnTop = useEffectEvent(() => {
    if (entry && isFocused) router.navigate(`/entry/${entry.id}`);
  });
  useEffect(() => {
    if (!isWide) openOnTop();
  }, [isWide]);
}
