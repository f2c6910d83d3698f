import { useStore } from 'zustand';

import { useApp } from '../contexts/AppContext';

export function useIsPro(): boolean {
  return useStore(useApp().plan, ({ isPro }) => isPro);
}
