import { formatDate } from './formatDates';
import type { DateOrder, DateStyle } from '../vault/values/typedDates';

// Intl knows a region's order only in the languages spoken there, and Hermes has no Intl.Locale
// to find those. Regions that are not listed put the day first, and slashes between the numbers.
const MONTH_FIRST = 'AS GU MH MP PA PH PR UM US VI'.split(' ');
const YEAR_FIRST = 'AF BT CA CN HU IR JP KP KR LK LT MN NP SE TW ZA'.split(' ');
const WITH_DOTS =
  'AL AM AT AZ BA BG BY CH CZ DE DK EE FI GE HR HU IS KR KZ LI LV MD ME MK MN NO PL RO RS RU SI SK TR UA'.split(
    ' ',
  );
const WITH_DASHES = 'CA CL LK LT NL NP SE'.split(' ');

/** Without a region it is ISO's, which nobody misreads. */
export function dateStyleOf(region: string | null): DateStyle {
  if (region === null) return { order: 'yearFirst', separator: '-' };
  return { order: orderOf(region), separator: separatorOf(region) };
}

/** The app's language as it is written in a region, such as `en-GB`. */
export function regionalTag(language: string, region: string | null): string {
  if (region === null || language.includes('-')) return language;
  const tag = `${language}-${region}`;
  if (language !== 'en' || orderOf(region) !== 'dayFirst') return tag;

  // Intl takes American English for a region that has no English of its own.
  return formatDate('2000-01-31', tag).startsWith('January') ? 'en-GB' : tag;
}

function orderOf(region: string): DateOrder {
  if (MONTH_FIRST.includes(region)) return 'monthFirst';
  return YEAR_FIRST.includes(region) ? 'yearFirst' : 'dayFirst';
}

function separatorOf(region: string): string {
  if (WITH_DOTS.includes(region)) return '.';
  return WITH_DASHES.includes(region) ? '-' : '/';
}
