import { useFocusEffect } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Analysis } from '../../analysis/analyse';
import { splitByDismissal, type SplitFindings } from '../../analysis/dismissals';
import { useApp } from '../../contexts/AppContext';

/**
 * Null until the whole vault has been analysed. It follows the vault only while its screen is in
 * view, so that saving an entry never waits for an analysis.
 */
export function useAnalysis(): (Analysis & SplitFindings) | null {
  const store = useApp().analysis;
  const { analysis, dismissals } = useStore(store);
  useFocusEffect(store.watch);

  return useMemo(
    () => analysis && { ...analysis, ...splitByDismissal(analysis.findings, dismissals) },
    [analysis, dismissals],
  );
}
