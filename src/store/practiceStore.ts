import { createStore } from 'zustand/vanilla';

import type { MasterPassword } from './masterPassword';
import type { ReadableStore } from './readableStore';
import type { SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';
import { isPracticeDue } from '../security/practice';
import type { Services } from '../services/services';

export interface PracticeState {
  /** Decided on unlocking, so that the question never interrupts anything. */
  isAsking: boolean;
}

/** Asks someone who only uses biometrics to type the master password now and then. */
export interface PracticeStore extends ReadableStore<PracticeState> {
  /** False for a wrong password, which counts towards the usual delay. */
  check(password: string): Promise<boolean>;
  /** Stops asking for a few days. */
  postpone(): Promise<void>;
  /** Stops asking until the next unlock. */
  dismiss(): void;
}

interface Dependencies {
  masterPassword: MasterPassword;
  session: SessionStore;
  settings: SettingsStore;
}

export function createPracticeStore(
  { clock }: Pick<Services, 'clock'>,
  { masterPassword, session, settings }: Dependencies,
): PracticeStore {
  const store = createStore<PracticeState>(() => ({ isAsking: false }));

  function dismiss(): void {
    store.setState({ isAsking: false });
  }

  async function check(password: string): Promise<boolean> {
    const isRight = await masterPassword.check(password);
    if (isRight) dismiss();
    return isRight;
  }

  function postpone(): Promise<void> {
    dismiss();
    return settings.record({ practicePostponedAt: clock.now().toISOString() });
  }

  session.onPhase('unlocked', () => {
    store.setState({ isAsking: isPracticeDue(settings.getState(), clock.now()) });
  });

  return { ...store, check, postpone, dismiss };
}
