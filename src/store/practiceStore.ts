import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from './readableStore';
import type { SettingsStore } from './settingsStore';
import { isPracticeDue } from '../security/practice';
import type { Services } from '../services/services';

export interface PracticeState {
  /** Decided on unlocking, so that the question never interrupts anything. */
  isAsking: boolean;
}

/** Asks someone who only uses biometrics to type the master password now and then. */
export interface PracticeStore extends ReadableStore<PracticeState> {
  askIfDue(): void;
  /** Stops asking for a few days. */
  postpone(): Promise<void>;
  /** Stops asking until the next unlock. */
  dismiss(): void;
}

export function createPracticeStore(
  { clock }: Pick<Services, 'clock'>,
  { settings }: { settings: SettingsStore },
): PracticeStore {
  const store = createStore<PracticeState>(() => ({ isAsking: false }));

  function dismiss(): void {
    store.setState({ isAsking: false });
  }

  function postpone(): Promise<void> {
    dismiss();
    return settings.record({ practicePostponedAt: clock.now().toISOString() });
  }

  function askIfDue(): void {
    store.setState({ isAsking: isPracticeDue(settings.getState(), clock.now()) });
  }

  return { ...store, askIfDue, postpone, dismiss };
}
