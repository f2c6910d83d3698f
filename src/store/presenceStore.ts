import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from './readableStore';
import type { SettingsStore } from './settingsStore';
import { mustLock, startAbsence, type Absence } from '../security/autoLock';
import type { Services } from '../services/services';
import type { AppPresence } from '../services/system';

export interface PresenceState {
  /** While this is false the screen is covered. */
  isActive: boolean;
  /** True when the user is in another app, and not just under a prompt or picker of ours. */
  hasLeft: boolean;
}

/** Whether the app is in front, and for how long it has not been. */
export interface PresenceStore extends ReadableStore<PresenceState> {
  /** Runs a task that raises a picker, sheet or prompt, which Android reports as leaving the app. */
  withSystemUi<Result>(task: () => Promise<Result>): Promise<Result>;
  leave(presence: AppPresence): void;
  comeBack(): void;
  /** By the user's auto-lock delay. */
  hasBeenAwayTooLong(): boolean;
}

export function createPresenceStore(
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
  { settings }: { settings: SettingsStore },
): PresenceStore {
  const store = createStore<PresenceState>(() => ({
    isActive: lifecycle.current() === 'active',
    hasLeft: false,
  }));
  let absence: Absence | null = null;
  let systemUiTasks = 0;

  function leave(presence: AppPresence): void {
    store.setState({ isActive: false });
    // Face ID and the notification shade only make the app inactive, which is not leaving it.
    if (presence !== 'background') return;
    const isUnderSystemUi = lifecycle.systemUiCausesBackground && systemUiTasks > 0;
    store.setState({ hasLeft: !isUnderSystemUi });
    absence ??= startAbsence(settings.getState().autoLockSeconds, isUnderSystemUi, clock.now());
  }

  function comeBack(): void {
    absence = null;
    store.setState({ isActive: true, hasLeft: false });
  }

  function hasBeenAwayTooLong(): boolean {
    return absence !== null && mustLock(absence, clock.now());
  }

  async function withSystemUi<Result>(task: () => Promise<Result>): Promise<Result> {
    systemUiTasks += 1;
    try {
      return await task();
    } finally {
      systemUiTasks -= 1;
    }
  }

  return { ...store, withSystemUi, leave, comeBack, hasBeenAwayTooLong };
}
