import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from './readableStore';
import type { SessionStore } from './sessionStore';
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

/** Follows the app in and out of the background, and locks it when it has been away too long. */
export interface PresenceStore extends ReadableStore<PresenceState> {
  /** Runs a task that raises a picker, sheet or prompt, which Android reports as leaving the app. */
  withSystemUi<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Called before the auto-lock, so the vault key can still be used. */
  onLeave(listener: () => void): void;
  /** Called after the auto-lock. */
  onReturn(listener: () => void): void;
}

export function createPresenceStore(
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
  { session, settings }: { session: SessionStore; settings: SettingsStore },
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
    lockIfDue();
  }

  // Timers stop in the background, so the time away is checked here, before the cover comes off.
  function comeBack(): void {
    lockIfDue();
    absence = null;
    store.setState({ isActive: true, hasLeft: false });
  }

  function lockIfDue(): void {
    if (absence && mustLock(absence, clock.now())) session.lock('app');
  }

  async function withSystemUi<Result>(task: () => Promise<Result>): Promise<Result> {
    systemUiTasks += 1;
    try {
      return await task();
    } finally {
      systemUiTasks -= 1;
    }
  }

  function onBecoming(isActive: boolean, listener: () => void): void {
    store.subscribe((state, previous) => {
      if (state.isActive === isActive && previous.isActive !== isActive) listener();
    });
  }

  lifecycle.onChange((presence) => (presence === 'active' ? comeBack() : leave(presence)));

  return {
    ...store,
    withSystemUi,
    onLeave: (listener) => onBecoming(false, listener),
    onReturn: (listener) => onBecoming(true, listener),
  };
}
