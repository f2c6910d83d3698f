import { useStore } from 'zustand';

import { countUnreadable } from '../../actions/repair';
import { useApp } from '../../contexts/AppContext';

export function useUnreadableCount(): number {
  const app = useApp();
  // The count also changes when the file is found to be damaged.
  useStore(app.session, ({ isDamaged }) => isDamaged);
  return useStore(app.vault, () => countUnreadable(app));
}
