import dayjs from 'dayjs';
import type { i18n as I18n } from 'i18next';
import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from './readableStore';
import type { SettingsStore } from './settingsStore';
import { directionOf, ENGLISH, type Language } from '../i18n/languages';
import { matchLanguage } from '../i18n/matchLanguage';
import { regionalTag } from '../i18n/regions';
import type { Services } from '../services/services';
import type { Direction } from '../services/system';

/** The language in use. A `tag` of null stands for the device's language. */
export interface LanguageStore extends ReadableStore<Language> {
  /** Applies the stored choice. It restarts the app when the layout has to change direction. */
  apply(): Promise<void>;
  /** Android keeps the app running when the device's language or region changes. */
  followDevice(): Promise<void>;
  choose(tag: string | null): Promise<void>;
  needsRestartFor(tag: string | null): boolean;
}

export function createLanguageStore(
  { locale, runtime }: Pick<Services, 'locale' | 'runtime'>,
  { i18n, settings }: { i18n: I18n; settings: SettingsStore },
): LanguageStore {
  const store = createStore<Language>(() => ENGLISH);

  function languageFor(tag: string | null): Language {
    return matchLanguage(tag === null ? locale.preferredLanguages() : [tag]);
  }

  function needsRestartFor(tag: string | null): boolean {
    return directionOf(languageFor(tag)) !== locale.direction();
  }

  async function apply(): Promise<void> {
    const { language: tag, restartedForDirection } = settings.getState();
    const language = languageFor(tag);
    // By default i18next copies every string, which would delay each start.
    i18n.addResourceBundle(language.tag, 'translation', language.strings(), false, false, {
      skipCopy: true,
    });
    dayjs.locale(language.relativeTimes());
    // Dates are formatted in `i18n.language`, and i18next finds en-GB's strings under en.
    await i18n.changeLanguage(regionalTag(language.tag, locale.region()));
    store.setState(language);

    const direction = directionOf(language);
    locale.setDirection(direction);
    if (!needsRestartFor(tag)) {
      if (restartedForDirection) await settings.record({ restartedForDirection: null });
    } else if (restartedForDirection !== direction) {
      await restartFor(direction).catch(() => undefined);
    }
  }

  /** The attempt is stored first, or a restart that did not help would repeat for ever. */
  async function restartFor(direction: Direction): Promise<void> {
    await settings.update({ restartedForDirection: direction });
    await runtime.restart();
  }

  async function choose(tag: string | null): Promise<void> {
    await settings.update({ language: tag });
    await apply();
  }

  async function followDevice(): Promise<void> {
    const { tag } = languageFor(settings.getState().language);
    if (regionalTag(tag, locale.region()) !== i18n.language) await apply();
  }

  return { ...store, apply, followDevice, choose, needsRestartFor };
}
