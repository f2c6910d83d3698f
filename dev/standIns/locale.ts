import type { Slot } from './slot';
import type { Direction, Locale } from '../../src/services/system';

/** The locale of one run of the app, which keeps the direction that it started with. */
export function createLocale(languages: readonly string[], nextDirection: Slot<Direction>): Locale {
  const direction = nextDirection.get() ?? 'ltr';
  return {
    preferredLanguages: () => [...languages],
    region: () => languages[0]?.match(/-([A-Z]{2}|\d{3})\b/)?.[1] ?? null,
    direction: () => direction,
    setDirection: nextDirection.set,
  };
}
