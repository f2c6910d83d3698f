import { useEffect } from 'react';

import { createListeners } from '../../dev/standIns/listeners';
import type { CalendarProps, DatePicker } from '../../src/services/datePicker';
import type { AppConfig } from '../../src/services/support';

export interface StandInDatePicker extends DatePicker {
  /** Moves the calendar that is on screen to a day. */
  turnTo(day: string): void;
}

export function createDatePicker(platform: AppConfig['platform']): StandInDatePicker {
  const calendars = createListeners<string>();

  function Calendar({ day, onChange }: CalendarProps): null {
    useEffect(() => calendars.add(onChange), [onChange]);
    // Android reports the day that it is given, as if it had been picked.
    useEffect(() => {
      if (platform === 'android') onChange(day);
    }, [day, onChange]);
    return null;
  }

  return { Calendar, turnTo: calendars.tell };
}
