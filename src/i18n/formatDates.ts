import dayjs from 'dayjs';

/** `time` is an ISO time, or a plain `YYYY-MM-DD`, which stays on its day in every time zone. */
export function formatDate(time: string, language: string): string {
  return format(time, language, { year: 'numeric', month: 'long', day: 'numeric' });
}

/** `month` is `YYYY-MM`. */
export function formatMonth(month: string, language: string): string {
  return format(month, language, { year: 'numeric', month: 'long' });
}

export function formatDateTime(time: string, language: string): string {
  const day = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  return format(time, language, { ...day, hour: 'numeric', minute: '2-digit' });
}

function format(time: string, language: string, options: Intl.DateTimeFormatOptions): string {
  // Dates are typed in the Gregorian calendar, which not every region takes by default.
  return new Intl.DateTimeFormat(`${language}-u-ca-gregory`, options).format(dayjs(time).toDate());
}
