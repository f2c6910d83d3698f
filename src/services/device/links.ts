import { openURL } from 'expo-linking';

import type { Links } from '../system';

export const links: Links = {
  async open(url) {
    await openURL(url).catch(() => {
      // The system's own error quotes the address, which is the user's text.
      throw new Error('No app took the address');
    });
  },
};
