import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { copyExpiring } from '../../../modules/expiring-clipboard';
import type { Clipboard } from '../clipboard';

export const clipboard: Clipboard = {
  copy: copyExpiring,
  paste: () => getStringAsync(),
  async clear() {
    await setStringAsync('');
  },
};
