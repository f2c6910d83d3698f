import dayjs from 'dayjs';

import { memoize } from '../lib/memoize';

type Format = (time: string, language: string) => string;

/** `time` is an ISO time, or a plain `YYYY-MM-DD`, which stays on its day in every time zone. */
export const formatDate = formatWith({ year: 'numeric', month: 'long', day: 'numeric' });

/** `time` is `YYYY-MM`. */
export const formatMonth = formatWith({ year: 'numeric', month: 'long' });

export const formatDateTime = formatWith({
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/**
 * A formatter is slow to make, so it is kept. It would also keep its time zone when the phone
 * travels, so it works in UTC and is handed what the local clock reads.
 */
function formatWith(options: Intl.DateTimeFormatOptions): Format {
  const formatterFor = memoize(
    // Dates are typed in the Gregorian calendar, which not every region takes by default.
    (language: string) =>
      new Intl.DateTimeFormat(`${language}-u-ca-gregory`, { ...options, timeZone: 'UTC' }),
  );

  return (time, language) => {
    const local = dayjs(time);
    return formatterFor(language).format(
      Date.UTC(local.year(), local.month(), local.date(), local.hour(), local.minute()),
    );
  };
}
