import type { FakeBilling } from './fakeBilling';
import type { PreviewFolders } from './preview/folders';
import type { StandInBiometrics } from './standIns/biometrics';
import type { StandInClock } from './standIns/clock';
import type { StandInLifecycle } from './standIns/lifecycle';
import type { Api } from '../src/services/api';
import { createApi } from '../src/services/device/api';
import type { Services } from '../src/services/services';

export interface SystemStandIns {
  biometrics: StandInBiometrics;
  clock: StandInClock;
  folders: PreviewFolders;
  lifecycle: StandInLifecycle;
}

/** The services for the app, and those among them that the dev controls can steer. */
export interface DevSetup {
  services: Services;
  billing: FakeBilling;
  /** Null on a phone, where these are real. */
  system: SystemStandIns | null;
  showsControls: boolean;
}

/** The API that `npm run dev` starts, on the computer that serves the app. */
export function createDevApi(hostname: string): Api {
  return createApi(`http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`);
}
