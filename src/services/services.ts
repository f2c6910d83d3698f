import type { Api, Network } from './api';
import type { Billing } from './billing';
import type { Biometrics, Keychain } from './biometrics';
import type { Clipboard } from './clipboard';
import type { Crypto } from './crypto';
import type { DatePicker } from './datePicker';
import type { Files, Printer } from './files';
import type { Folders } from './folders';
import type { Notifications } from './notifications';
import type { Camera, Pictures } from './pictures';
import type { Sandbox } from './sandbox';
import type { Scanner } from './scanner';
import type { Databases, Preferences } from './storage';
import type { AppConfig, Mail, Review } from './support';
import type {
  Clock,
  Haptics,
  Lifecycle,
  Links,
  Locale,
  Runtime,
  ScreenGuard,
  Timers,
} from './system';

/** Everything the app needs from outside. An entry point builds one and hands it to the root. */
export interface Services {
  /** Null when the build has no API address. */
  api: Api | null;
  billing: Billing;
  biometrics: Biometrics;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  config: AppConfig;
  crypto: Crypto;
  databases: Databases;
  datePicker: DatePicker;
  /** A second folder, with one database for each photo or file. */
  fileDatabases: Databases;
  files: Files;
  folders: Folders;
  haptics: Haptics;
  keychain: Keychain;
  lifecycle: Lifecycle;
  links: Links;
  locale: Locale;
  mail: Mail;
  network: Network;
  notifications: Notifications;
  pictures: Pictures;
  preferences: Preferences;
  printer: Printer;
  review: Review;
  runtime: Runtime;
  sandbox: Sandbox;
  scanner: Scanner;
  screenGuard: ScreenGuard;
  timers: Timers;
}
