import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';

/** Whether a hidden value is showing. It is masked again on leaving the screen or the app. */
export function useReveal(): [isRevealed: boolean, toggle: () => void] {
  const isActive = useStore(useStores().presence, (presence) => presence.isActive);
  const isInView = useIsFocused() && isActive;
  const [isRevealed, setRevealed] = useState(false);

  if (isRevealed && !isInView) setRevealed(false);
  return [isRevealed, () => setRevealed(!isRevealed)];
}
