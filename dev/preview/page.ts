import { AccessibilityInfo, TextInput } from 'react-native';

import type { Network } from '../../src/services/api';
import type { Mail, Review } from '../../src/services/support';
import type { Links, Runtime, Unsubscribe } from '../../src/services/system';
import type { StandInLifecycle } from '../standIns/lifecycle';

function listen<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
): Unsubscribe {
  window.addEventListener(type, listener, { capture: true });
  return () => window.removeEventListener(type, listener, { capture: true });
}

function addStyles(css: string): void {
  const style = document.createElement('style');
  style.textContent = css;
  document.head.append(style);
}

/** Hiding the tab counts as leaving the app. */
export function followPageVisibility(lifecycle: StandInLifecycle): void {
  const follow = (): void => (document.hidden ? lifecycle.leave() : lifecycle.comeBack());
  document.addEventListener('visibilitychange', follow);
  follow();
}

/**
 * A phone keeps a covered screen at its size. In a browser the router collapses it, and FlashList,
 * which then measures every row as empty, draws rows by the thousand.
 */
export function keepCoveredScreensLaidOut(): void {
  addStyles('#root div[style*="display: none"] { display: flex !important; visibility: hidden }');
}

/** Makes up for what react-native-web does differently, so that the app need not know of it. */
export function imitatePhoneViews(): void {
  // react-native-web lacks these methods.
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  addStyles(`
    /* A sheet that slides in from below the screen does not make the page longer. */
    #root { overflow: clip }

    /* An input shrinks to fit its row, and has no focus ring of its own. */
    #root :is(input, textarea) { min-width: 0; outline: none }

    /* A switch's thumb stays white when it is on. */
    #root div:has(+ input[role="switch"]) { background-color: white !important }

    /* In a right-to-left layout, text swaps left and right. Inputs do not. */
    html[dir="rtl"] :not(input, textarea) {
      &[style*="text-align: left"] { text-align: right !important }
      &[style*="text-align: right"] { text-align: left !important }
    }
  `);
}

export function createRuntime(): Runtime {
  // A phone starts again at its first screen, not at the one that was open.
  const firstScreen = `/${location.search}`;
  return {
    restart: async () => location.replace(firstScreen),
    onUncaughtError: (listener) =>
      listen('error', (event) => {
        // The browser also reports notices here, such as a late ResizeObserver, that nothing threw.
        if (!event.error) return;
        // Expo's error overlay would cover the app's crash screen. The console still has the error.
        event.stopImmediatePropagation();
        listener(event.error);
      }),
  };
}

export const network: Network = {
  onReconnect: (listener) => listen('online', () => listener()),
};

/** The demo's numbers and addresses are invented, so the preview names them and goes nowhere. */
export const links: Links = {
  open: async (url) => window.alert(`A phone opens ${url} here.`),
};

export const mail: Mail = {
  async compose({ to, subject, body }) {
    window.open(
      `mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
    );
    return true;
  },
};

/** The preview's store pages are only examples, so it names the page and goes nowhere. */
export const review: Review = {
  async request(storePage) {
    window.alert(`A phone opens ${storePage ?? 'its rating prompt'} here.`);
    return true;
  },
};
