export interface LocalNotification {
  at: Date;
  title: string;
  body: string;
}

export interface Notifications {
  /** Prompts if the system still allows that. True when notifications may be shown. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Makes these the only pending notifications. */
  replaceAll(notifications: LocalNotification[]): Promise<void>;
}
