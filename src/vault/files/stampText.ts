import type { i18n as I18n } from 'i18next';

import { formatDate } from '../../i18n/formatDates';

/** A longer stamp would not fit on the picture in one piece. */
export const MAX_RECIPIENT_LENGTH = 100;

/** Line breaks, other control characters, and the marks that override a text's direction. */
const UNPRINTABLE = /[\s\p{Cc}\u202A-\u202E\u2066-\u2069]+/gu;

/** Such as "For Hotel Aurora, 8 January 2027". Without a recipient it is empty. */
export function stampText(typed: string, now: Date, { language, t }: I18n): string {
  const name = typed.replace(UNPRINTABLE, ' ').trim();
  if (name === '') return '';
  // Isolated, a name that is read in the other direction cannot draw the day's number to its side.
  const recipient = `\u2068${name}\u2069`;
  // Spaces that do not break keep the date on one line.
  const date = formatDate(now.toISOString(), language).replaceAll(' ', '\u00A0');
  return t('send.stamp', { recipient, date });
}
