import type { ReactNode } from 'react';

export function RemindersSetting(): ReactNode {
  return null;
}
