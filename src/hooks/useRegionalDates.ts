import { useState } from 'react';

import { useServices } from '../contexts/AppContext';
import { dateStyleOf } from '../i18n/regions';
import { readRegionalDate, writeRegionalDate, type DateStyle } from '../vault/values/typedDates';

interface RegionalDates {
  style: DateStyle;
  /** A date in the region's order as one that means the same anywhere. Other text stays as it is. */
  read(text: string, role: string | undefined): string;
  write(date: string): string;
}

export function useRegionalDates(): RegionalDates {
  const { clock, locale } = useServices();
  const [style] = useState(() => dateStyleOf(locale.region()));

  return {
    style,
    read: (text, role) =>
      readRegionalDate(text, { order: style.order, role, now: clock.now() }) ?? text,
    write: (date) => writeRegionalDate(date, style),
  };
}
