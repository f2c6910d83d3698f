import type { Clipboard } from '../../src/services/clipboard';
import type { Clock } from '../../src/services/system';

export interface StandInClipboard extends Clipboard {
  /** What another app would paste now. */
  text(): string;
  copyInAnotherApp(text: string): void;
}

/** The system keeps the time, so a copy expires whether or not the app is running. */
export function createClipboard(clock: Clock): StandInClipboard {
  let item = { text: '', expiresAt: Infinity };

  function put(text: string, seconds: number): void {
    item = { text, expiresAt: clock.now().getTime() + seconds * 1000 };
  }

  function currentText(): string {
    return clock.now().getTime() < item.expiresAt ? item.text : '';
  }

  return {
    copy: async (text, clearAfterSeconds) => put(text, clearAfterSeconds),
    paste: async () => currentText(),
    clear: async () => put('', Infinity),
    text: currentText,
    copyInAnotherApp: (text) => put(text, Infinity),
  };
}
