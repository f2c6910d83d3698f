export type Unsubscribe = () => void;

export interface Clock {
  /** The date as the device is set. Whoever holds the device can change it. */
  now(): Date;
  /** Milliseconds since the device started. It counts sleep, and nobody can set it. */
  uptime(): number;
}

export interface Timers {
  /** It does not run while the app is in the background. */
  after(milliseconds: number, work: () => void): Unsubscribe;
}

export type AppPresence = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  /** True on Android, which reports `background` under pickers, share sheets and prompts. */
  systemUiCausesBackground: boolean;
  current(): AppPresence;
  /** The uptime at which the app last left. iOS may suspend it before JavaScript hears of that. */
  leftAt(): number;
  onChange(listener: (presence: AppPresence) => void): Unsubscribe;
}

export interface ScreenGuard {
  /** Blocks screenshots and recordings, and hides the app in the app switcher. Call it at each mount. */
  protect(): Promise<void>;
  /** A screen that went dark would lock the vault, and so stop a long backup or import. */
  keepAwakeDuring<Result>(work: Promise<Result>): Promise<Result>;
}

export interface Haptics {
  tick(): void;
}

export type Direction = 'ltr' | 'rtl';

export interface Locale {
  /** The user's languages as BCP 47 tags, most wanted first. */
  preferredLanguages(): string[];
  /** The device's region, such as `GB`. It need not be the region of its language. */
  region(): string | null;
  /** The direction that this run of the app is laid out in. */
  direction(): Direction;
  /** Takes effect at the next start. */
  setDirection(direction: Direction): void;
}

export interface Runtime {
  restart(): Promise<void>;
  /** Hears the errors that nothing caught. */
  onUncaughtError(listener: (error: unknown) => void): Unsubscribe;
}

export interface Links {
  /** Hands an address to the dialler or the browser. Rejects when no app takes it. */
  open(url: string): Promise<void>;
}
