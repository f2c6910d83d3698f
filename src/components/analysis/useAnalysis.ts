import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices, useApp } from '../../contexts/AppContext';
import { analyse, type Analysis } from '../../passwords/analysis';
import type { VaultState } from '../../store/vaultStore';

/**
 * Null until the whole vault has loaded. It follows the vault only while its screen is in view,
 * so that saving an entry never waits for an analysis.
 */
export function useAnalysis(): Analysis | null {
  const { clock } = useServices();
  const { vault } = useApp();
  const [analysis, setAnalysis] = useState<Analysis | null>(null);

  useFocusEffect(
    useCallback(() => {
      function update({ entries, status }: VaultState): void {
        setAnalysis(status === 'loaded' ? analyse(entries, clock.now()) : null);
      }
      update(vault.getState());
      return vault.subscribe(update);
    }, [clock, vault]),
  );

  return analysis;
}
