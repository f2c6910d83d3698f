import { createClipboard, type StandInClipboard } from './phone/clipboard';
import { nodeCrypto } from './phone/crypto';
import { createDatabase, type TestDatabase } from './phone/database';
import { createDatabases, type TestDatabases } from './phone/databases';
import { createDatePicker, type StandInDatePicker } from './phone/datePicker';
import { createFaults, type Faults } from './phone/faults';
import { createFiles, type TestFiles } from './phone/files';
import { createFolders, type TestFolders } from './phone/folders';
import {
  createCamera,
  createPictures,
  type StandInCamera,
  type TestPictures,
} from './phone/pictures';
import { createRecorders, type Recorders } from './phone/recorders';
import { type Run, startRun } from './phone/run';
import { createSandbox, type StandInSandbox } from './phone/sandbox';
import { createScanner, type StandInScanner } from './phone/scanner';
import { createFakeBilling, type FakeBilling } from '../dev/fakeBilling';
import { createTimers, type TestTimers } from './phone/timers';
import {
  createBiometrics,
  type StandInBiometrics,
  type StandInKeychain,
} from '../dev/standIns/biometrics';
import { createClock, type StandInClock } from '../dev/standIns/clock';
import { createLifecycle, type StandInLifecycle } from '../dev/standIns/lifecycle';
import { createLocale } from '../dev/standIns/locale';
import { createNotifications, type StandInNotifications } from '../dev/standIns/notifications';
import { memorySlot } from '../dev/standIns/slot';
import type { Api } from '../src/services/api';
import type { Crypto } from '../src/services/crypto';
import type { Services } from '../src/services/services';
import type { AppConfig } from '../src/services/support';
import type { Direction } from '../src/services/system';
import { VAULT_FILE } from '../src/vault/storage/fileNames';

/** Each of Jest's phone presets sets this. */
const PRESET = process.env.EXPO_OS === 'android' ? 'android' : 'ios';

export interface PhoneOptions {
  platform?: AppConfig['platform'];
  api?: Api | null;
  languages?: string[];
  /** The direction of the first run. */
  direction?: Direction;
  config?: Partial<AppConfig>;
  crypto?: Crypto;
}

interface StandIns extends Recorders {
  billing: FakeBilling;
  biometrics: StandInBiometrics;
  camera: StandInCamera;
  clipboard: StandInClipboard;
  clock: StandInClock;
  /** The vault's own file. */
  database: TestDatabase;
  databases: TestDatabases;
  datePicker: StandInDatePicker;
  fileDatabases: TestDatabases;
  files: TestFiles;
  folders: TestFolders;
  keychain: StandInKeychain;
  lifecycle: StandInLifecycle;
  notifications: StandInNotifications;
  pictures: TestPictures;
  sandbox: StandInSandbox;
  scanner: StandInScanner;
  timers: TestTimers;
}

/** The app gets `services`. The rest is for a test to play the user and the system with. */
export interface Phone extends StandIns {
  /** The services of the current run. Read it again after `kill`. */
  services: Services;
  faults: Faults;
  /** The app's process dies. The disk, the keychain and the preferences stay for the next run. */
  kill(): void;
}

function createStandIns(platform: AppConfig['platform']): StandIns {
  const clock = createClock();
  const lifecycle = createLifecycle(platform, clock);
  const database = createDatabase();
  const files = createFiles(platform, lifecycle);
  const scanner = createScanner(lifecycle);
  return {
    ...createBiometrics(platform, lifecycle),
    ...createRecorders(lifecycle),
    billing: createFakeBilling({ clock, showPrompt: lifecycle.showPrompt }),
    camera: createCamera(scanner.permission),
    clipboard: createClipboard(clock),
    clock,
    database,
    databases: createDatabases({ [VAULT_FILE]: database }),
    datePicker: createDatePicker(platform),
    fileDatabases: createDatabases(),
    files,
    folders: createFolders(platform, lifecycle),
    lifecycle,
    notifications: createNotifications(lifecycle),
    pictures: createPictures(lifecycle, files),
    sandbox: createSandbox(),
    scanner,
    timers: createTimers(clock),
  };
}

export function createPhone(options: PhoneOptions = {}): Phone {
  const { platform = PRESET, api = null, languages = ['en-US'], crypto = nodeCrypto } = options;
  const config = {
    version: '1.0.0',
    platform,
    feedbackAddress: null,
    storePage: null,
    privacyPolicyPage: null,
    termsPage: null,
    ...options.config,
  };
  const standIns = createStandIns(platform);
  const { faults, gate } = createFaults();
  const nextDirection = memorySlot<Direction>();
  nextDirection.set(options.direction ?? 'ltr');

  function launch(): Run {
    const locale = createLocale(languages, nextDirection);
    return startRun({ ...standIns, api, config, crypto, locale }, gate);
  }

  let run = launch();
  const phone: Phone = {
    ...standIns,
    faults,
    services: run.services,
    kill() {
      run.end();
      standIns.databases.dropConnections();
      standIns.fileDatabases.dropConnections();
      standIns.files.beingRead.clear();
      run = launch();
      phone.services = run.services;
    },
  };
  return phone;
}
