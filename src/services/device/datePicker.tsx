import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { CalendarProps, DatePicker } from '../datePicker';

/** The picker takes and gives local times. Noon is on the same day whatever the clocks did. */
function noonOf(day: string): Date {
  return dayjs(day).hour(12).toDate();
}

function Calendar({ day, onChange, accentColor, language, isDark }: CalendarProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      // Android's dialog is a window of its own, outside the screenshot guard and the lock's cover.
      presentation="inline"
      // Wheels reach a year of birth quickly. On Android, `spinner` would be a text input.
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      value={noonOf(day)}
      minimumDate={noonOf('1900-01-01')}
      maximumDate={noonOf('2199-12-31')}
      onValueChange={(_event, date) => onChange(dayjs(date).format('YYYY-MM-DD'))}
      accentColor={accentColor}
      // Only iOS takes it. Android's calendar is in the phone's language.
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}

export const datePicker: DatePicker = { Calendar };
