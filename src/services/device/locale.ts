import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { Locale } from '../system';

/** Xiaomi's Android passes on a system property unchecked, and Intl throws on a malformed tag. */
const REGION_CODE = /^([A-Z]{2}|\d{3})$/;

export const locale: Locale = {
  preferredLanguages: () => getLocales().map(({ languageTag }) => languageTag),
  region() {
    const [{ regionCode }] = getLocales();
    return regionCode && REGION_CODE.test(regionCode) ? regionCode : null;
  },
  direction: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
  setDirection(direction) {
    // `allowRTL` keeps English unmirrored on an Arabic phone. `forceRTL` does the reverse.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};
