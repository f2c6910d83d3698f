/* eslint-disable @typescript-eslint/no-require-imports -- an import would load every language */
import type { Direction } from '../services/system';

export interface Language {
  tag: string;
  /** In the language itself. */
  name: string;
  script: 'arabic' | 'cyrillic' | 'greek' | 'japanese' | 'latin';
  // These are functions, so that a language is loaded only when it is used.
  strings(): object;
  relativeTimes(): ILocale;
}

export const ENGLISH: Language = {
  tag: 'en',
  name: 'English',
  script: 'latin',
  strings: () => require('./locales/en.json'),
  relativeTimes: () => require('dayjs/locale/en'),
};

export const LANGUAGES: Language[] = [
  {
    tag: 'de',
    name: 'Deutsch',
    script: 'latin',
    strings: () => require('./locales/de.json'),
    relativeTimes: () => require('dayjs/locale/de'),
  },
  ENGLISH,
  {
    tag: 'es',
    name: 'Español',
    script: 'latin',
    strings: () => require('./locales/es.json'),
    relativeTimes: () => require('dayjs/locale/es'),
  },
  {
    tag: 'fr',
    name: 'Français',
    script: 'latin',
    strings: () => require('./locales/fr.json'),
    relativeTimes: () => require('dayjs/locale/fr'),
  },
  {
    tag: 'it',
    name: 'Italiano',
    script: 'latin',
    strings: () => require('./locales/it.json'),
    relativeTimes: () => require('dayjs/locale/it'),
  },
  {
    tag: 'pl',
    name: 'Polski',
    script: 'latin',
    strings: () => require('./locales/pl.json'),
    relativeTimes: () => require('dayjs/locale/pl'),
  },
  {
    tag: 'pt-BR',
    name: 'Português (Brasil)',
    script: 'latin',
    strings: () => require('./locales/pt-BR.json'),
    relativeTimes: () => require('dayjs/locale/pt-br'),
  },
  {
    tag: 'pt-PT',
    name: 'Português (Portugal)',
    script: 'latin',
    strings: () => require('./locales/pt-PT.json'),
    relativeTimes: () => require('dayjs/locale/pt'),
  },
  {
    tag: 'el',
    name: 'Ελληνικά',
    script: 'greek',
    strings: () => require('./locales/el.json'),
    relativeTimes: () => require('dayjs/locale/el'),
  },
  {
    tag: 'uk',
    name: 'Українська',
    script: 'cyrillic',
    strings: () => require('./locales/uk.json'),
    relativeTimes: () => require('dayjs/locale/uk'),
  },
  {
    tag: 'ar',
    name: 'العربية',
    script: 'arabic',
    strings: () => require('./locales/ar.json'),
    relativeTimes: () => require('dayjs/locale/ar'),
  },
  {
    tag: 'ja',
    name: '日本語',
    script: 'japanese',
    strings: () => require('./locales/ja.json'),
    relativeTimes: () => require('dayjs/locale/ja'),
  },
];

export function directionOf({ script }: Language): Direction {
  return script === 'arabic' ? 'rtl' : 'ltr';
}
