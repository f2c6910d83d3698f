import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { Locale } from '../system';

export const locale: Locale = {
  preferredLanguages: () => getLocales().map(({ languageTag }) => languageTag),
  direction: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
  setDirection(direction) {
    // `allowRTL` keeps English unmirrored on an Arabic phone. `forceRTL` does the reverse.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};
