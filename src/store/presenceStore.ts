import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from './readableStore';
import type { SettingsStore } from './settingsStore';
import { mustLock, startAbsence, type Absence } from '../security/autoLock';
import type { Services } from '../services/services';
import type { AppPresence } from '../services/system';

const SYSTEM_UI_OPENS_WITHIN_MS = 5000;
/** A task that never ends must not ease the lock for good. */
const TASK_OPENS_SYSTEM_UI_WITHIN_MS = 120_000;

export interface PresenceState {
  /** While this is false the screen is covered. */
  isActive: boolean;
  /** How often the user went to another app, and not just under a prompt or picker of ours. */
  departures: number;
  /** The master password was typed, and nobody can have enrolled a face or finger since. */
  isPasswordFresh: boolean;
}

/** Whether the app is in front, and for how long it has not been. */
export interface PresenceStore extends ReadableStore<PresenceState> {
  /** Runs a task that raises a picker, sheet or prompt, which Android reports as leaving the app. */
  withSystemUi<Result>(task: () => Promise<Result>): Promise<Result>;
  /** For system UI that opens only after its task has finished, as Android's print dialog does. */
  expectSystemUi(): void;
  leave(presence: AppPresence): void;
  comeBack(): void;
  setPasswordFresh(isFresh: boolean): void;
  /** By the user's auto-lock delay. */
  hasBeenAwayTooLong(): boolean;
}

export function createPresenceStore(
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
  { settings }: { settings: SettingsStore },
): PresenceStore {
  const store = createStore<PresenceState>(() => ({
    isActive: lifecycle.current() === 'active',
    departures: 0,
    isPasswordFresh: false,
  }));
  let absence: Absence | null = null;
  const systemUiTasks = new Set<{ until: number }>();
  let systemUiExpectedUntil = 0;

  function leave(presence: AppPresence): void {
    store.setState({ isActive: false });
    // Face ID and the notification shade only make the app inactive, which is not leaving it.
    if (presence !== 'background') return;
    const ends = [systemUiExpectedUntil, ...Array.from(systemUiTasks, ({ until }) => until)];
    const expectsSystemUi = clock.uptime() < Math.max(...ends);
    const isUnderSystemUi = lifecycle.systemUiCausesBackground && expectsSystemUi;
    systemUiExpectedUntil = 0;
    if (!isUnderSystemUi)
      store.setState(({ departures }) => ({ departures: departures + 1, isPasswordFresh: false }));
    absence ??= startAbsence(settings.getState().autoLockSeconds, isUnderSystemUi, clock.uptime());
  }

  function comeBack(): void {
    absence = null;
    store.setState({ isActive: true });
  }

  function hasBeenAwayTooLong(): boolean {
    if (!absence) return false;
    // The system's own time of leaving is known only once the app is back.
    const leftAt = lifecycle.current() === 'active' ? lifecycle.leftAt() : Infinity;
    return mustLock({ ...absence, since: Math.min(absence.since, leftAt) }, clock.uptime());
  }

  async function withSystemUi<Result>(task: () => Promise<Result>): Promise<Result> {
    const running = { until: clock.uptime() + TASK_OPENS_SYSTEM_UI_WITHIN_MS };
    systemUiTasks.add(running);
    try {
      return await task();
    } finally {
      systemUiTasks.delete(running);
    }
  }

  function expectSystemUi(): void {
    systemUiExpectedUntil = clock.uptime() + SYSTEM_UI_OPENS_WITHIN_MS;
  }

  return {
    ...store,
    withSystemUi,
    expectSystemUi,
    leave,
    comeBack,
    setPasswordFresh: (isPasswordFresh) => store.setState({ isPasswordFresh }),
    hasBeenAwayTooLong,
  };
}
