import type { ReactElement } from 'react';

import type { CalendarProps } from '../../src/services/datePicker';

/** The browser's date control stands for the phone's. */
export function BrowserCalendar({ day, onChange, isDark }: CalendarProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Calendar"
      required
      min="1900-01-01"
      max="2199-12-31"
      defaultValue={day}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{ margin: 16, padding: 12, fontSize: 18, colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}
