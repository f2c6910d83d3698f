import type { LocalNotification, Notifications } from '../services/notifications';

/** The phone's pending reminders. Most changes leave them as they are, and then cost no call. */
export interface ReminderSchedule {
  set(wanted: LocalNotification[]): Promise<void>;
}

export function createReminderSchedule(notifications: Notifications): ReminderSchedule {
  /** What the phone was last given, as JSON. Null when that is not known. */
  let scheduled: string | null = null;

  async function set(wanted: LocalNotification[]): Promise<void> {
    const json = JSON.stringify(wanted);
    if (json === scheduled) return;
    scheduled = json;
    try {
      await notifications.replaceAll(wanted);
    } catch (error) {
      scheduled = null;
      throw error;
    }
  }

  return { set };
}
