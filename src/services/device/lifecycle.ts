import { AppState, type AppStateStatus, Platform } from 'react-native';

import { steadyClock } from '../../../modules/steady-clock';
import type { AppPresence, Lifecycle } from '../system';

/** Any other state, such as `unknown` during launch, keeps the screen covered. */
function toPresence(state: AppStateStatus): AppPresence {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const lifecycle: Lifecycle = {
  systemUiCausesBackground: Platform.OS === 'android',
  current: () => toPresence(AppState.currentState),
  leftAt: () => steadyClock().leftAt(),
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      listener(toPresence(state));
    });
    return () => subscription.remove();
  },
};
