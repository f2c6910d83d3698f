import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../../src/services/clipboard';

let clearing: number | undefined;

/** A browser lets the page clear the clipboard only while it is open and in front. */
export const clipboard: Clipboard = {
  async copy(text, clearAfterSeconds) {
    await setStringAsync(text);
    window.clearTimeout(clearing);
    clearing = window.setTimeout(() => setStringAsync(''), clearAfterSeconds * 1000);
  },
  paste: () => getStringAsync(),
  async clear() {
    await setStringAsync('');
  },
};
