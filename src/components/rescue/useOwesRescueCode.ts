import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';

/** True while sync is on and the user has not said that the rescue code is kept. */
export function useOwesRescueCode(): boolean {
  const isOn = useSetting('syncEnabled');
  return useStore(useApp().sync, (status) => isOn && status.hasSpace && !status.isRescueCodeKept);
}
