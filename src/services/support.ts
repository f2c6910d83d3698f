/** What the build was configured with. A setting that it lacks is null. */
export interface AppConfig {
  version: string;
  platform: 'ios' | 'android';
  feedbackAddress: string | null;
  /** The app's page in this platform's store. */
  storePage: string | null;
  privacyPolicyPage: string | null;
  termsPage: string | null;
}

export interface MailDraft {
  to: string;
  subject: string;
  body: string;
}

export interface Mail {
  /** Opens the mail composer. False when the device has no mail account. */
  compose(draft: MailDraft): Promise<boolean>;
}

export interface Review {
  /** Opens the store page, or else the system's rating prompt. False when there is neither. */
  request(storePage: string | null): Promise<boolean>;
}
