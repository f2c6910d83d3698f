import { createInstance, type i18n as I18n } from 'i18next';

import english from './locales/en.json';
import { providePluralRules } from './pluralRules';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Starts in English. Another language's strings are loaded when it is chosen. */
export function createI18n(): I18n {
  providePluralRules();
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // React Native draws text as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
