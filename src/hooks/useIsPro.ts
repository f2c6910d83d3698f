import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';

export function useIsPro(): boolean {
  return useStore(useStores().plan, ({ isPro }) => isPro);
}
