import type { ComponentType } from 'react';

export interface CalendarProps {
  /** `YYYY-MM-DD`, so that no time zone can move it. */
  day: string;
  /** Android also calls this as the calendar appears, so a call is not yet the user's choice. */
  onChange(day: string): void;
  accentColor: string;
  /** Android's calendar ignores these two, and follows the device. */
  language: string;
  isDark: boolean;
}

/** The platform's own control for choosing a day. */
export interface DatePicker {
  /** Stands inline, and needs the whole width of a small phone. */
  Calendar: ComponentType<CalendarProps>;
}
