import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useApp } from '../contexts/AppContext';

/** Makes this the entry to continue with after an auto-lock, also while its editor covers it. */
export function useKeepPlace(entryId: string | undefined): void {
  const { place } = useApp();

  // At every focus, because another entry may have been opened on top of this one.
  useFocusEffect(
    useCallback(() => {
      if (entryId) place.noteOpened(entryId);
    }, [entryId, place]),
  );

  useEffect(() => {
    if (entryId) return () => place.noteClosed(entryId);
  }, [entryId, place]);
}
