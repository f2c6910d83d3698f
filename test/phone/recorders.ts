import type { StandInLifecycle } from '../../dev/standIns/lifecycle';
import { createListeners } from '../../dev/standIns/listeners';
import type { Network } from '../../src/services/api';
import type { Printer } from '../../src/services/files';
import type { Preferences } from '../../src/services/storage';
import type { Mail, MailDraft, Review } from '../../src/services/support';
import type { Haptics, Links, Runtime, ScreenGuard } from '../../src/services/system';

/** The services that do little more than remember what the app asked of them. */
export interface Recorders {
  haptics: Haptics & { ticks: number };
  links: Links & { hasApp: boolean; opened: string[] };
  mail: Mail & { hasAccount: boolean; drafts: MailDraft[] };
  network: Network & { reconnect(): void };
  preferences: Preferences & { values: Map<string, string> };
  printer: Printer & { printed: string[] };
  review: Review & { hasRatingPrompt: boolean; requests: (string | null)[] };
  runtime: Runtime & { restarts: number; crash(error: unknown): void };
  screenGuard: ScreenGuard & { protections: number };
}

export function createRecorders(lifecycle: StandInLifecycle): Recorders {
  const reconnections = createListeners();
  const uncaughtErrors = createListeners<unknown>();

  const recorders: Recorders = {
    haptics: {
      ticks: 0,
      tick() {
        recorders.haptics.ticks += 1;
      },
    },
    links: {
      hasApp: true,
      opened: [],
      async open(url) {
        if (!recorders.links.hasApp) throw new Error('No app took the address');
        recorders.links.opened.push(url);
      },
    },
    mail: {
      hasAccount: true,
      drafts: [],
      async compose(draft) {
        if (!recorders.mail.hasAccount) return false;
        recorders.mail.drafts.push(draft);
        await lifecycle.showSheet();
        return true;
      },
    },
    network: { onReconnect: reconnections.add, reconnect: reconnections.tell },
    preferences: {
      values: new Map(),
      get: async (key) => recorders.preferences.values.get(key) ?? null,
      set: async (key, value) => void recorders.preferences.values.set(key, value),
    },
    printer: {
      printed: [],
      async print(html) {
        recorders.printer.printed.push(html);
        // Android answers as its dialog is about to open.
        if (lifecycle.systemUiCausesBackground) setTimeout(lifecycle.showSheet);
        else await lifecycle.showSheet();
      },
    },
    review: {
      hasRatingPrompt: true,
      requests: [],
      async request(storePage) {
        recorders.review.requests.push(storePage);
        return storePage !== null || recorders.review.hasRatingPrompt;
      },
    },
    runtime: {
      restarts: 0,
      async restart() {
        recorders.runtime.restarts += 1;
      },
      onUncaughtError: uncaughtErrors.add,
      crash: uncaughtErrors.tell,
    },
    screenGuard: {
      keepAwakeDuring: (work) => work,
      protections: 0,
      async protect() {
        recorders.screenGuard.protections += 1;
      },
    },
  };
  return recorders;
}
