import { createFakeBilling } from './fakeBilling';
import { BrowserCalendar } from './preview/BrowserCalendar';
import { clipboard } from './preview/clipboard';
import { databases, fileDatabases } from './preview/databases';
import { files, printer } from './preview/files';
import { folders } from './preview/folders';
import {
  createRuntime,
  followPageVisibility,
  keepCoveredScreensLaidOut,
  links,
  mail,
  network,
  review,
} from './preview/page';
import { pictures } from './preview/pictures';
import { sandbox } from './preview/sandbox';
import { SpecimenViewfinder } from './preview/SpecimenViewfinder';
import { TypedViewfinder } from './preview/TypedViewfinder';
import { webCrypto } from './preview/webCrypto';
import { createDevApi, type DevSetup } from './setup';
import { createBiometrics } from './standIns/biometrics';
import { createClock } from './standIns/clock';
import { createLifecycle } from './standIns/lifecycle';
import { createLocale } from './standIns/locale';
import { createNotifications } from './standIns/notifications';
import { createPermission } from './standIns/permission';
import { storedSlot } from './storedSlot';
import { readAppConfig } from '../src/services/device/config';
import { preferences } from '../src/services/device/preferences';
import { timers } from '../src/services/device/timers';
import type { Services } from '../src/services/services';

const PLATFORM = 'ios';
/** Long enough for the page before a reload to let go. */
const CLAIM_MILLISECONDS = 3000;

/** Two tabs would overwrite each other's vault, so this tab holds a lock until it closes. */
function claimTheVault(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('vault', { signal: AbortSignal.timeout(CLAIM_MILLISECONDS) }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(() => reject(new Error('The preview is open in another tab. Close it, then reload.')));
  });
}

/** The browser plays an iPhone: real storage and requests, and stand-ins for what it lacks. */
export async function createSetup(): Promise<DevSetup> {
  if (!window.isSecureContext) {
    throw new Error('Open the preview at localhost. Elsewhere the browser withholds Web Crypto.');
  }
  await claimTheVault();

  const clock = createClock(await storedSlot('clockOffset'));
  const lifecycle = createLifecycle(PLATFORM, clock);
  const { biometrics, keychain } = createBiometrics(
    PLATFORM,
    lifecycle,
    await storedSlot('keychain'),
  );
  const billing = createFakeBilling({ clock, purchase: await storedSlot('purchase') });
  const cameraPermission = createPermission(lifecycle);
  const locale = createLocale(navigator.languages, await storedSlot('direction'));

  followPageVisibility(lifecycle);
  keepCoveredScreensLaidOut();
  document.dir = locale.direction();

  const services: Services = {
    api: createDevApi(location.hostname),
    billing,
    biometrics,
    camera: { requestPermission: cameraPermission.request, Viewfinder: SpecimenViewfinder },
    clipboard,
    clock,
    config: { ...readAppConfig(), platform: PLATFORM },
    crypto: webCrypto,
    databases,
    datePicker: { Calendar: BrowserCalendar },
    fileDatabases,
    files,
    folders,
    haptics: { tick() {} },
    keychain,
    lifecycle,
    links,
    locale,
    mail,
    network,
    notifications: createNotifications(lifecycle),
    pictures,
    preferences,
    printer,
    review,
    runtime: createRuntime(),
    sandbox,
    scanner: { requestPermission: cameraPermission.request, Viewfinder: TypedViewfinder },
    screenGuard: { async protect() {}, keepAwakeDuring: (work) => work },
    timers,
  };
  const showsControls = new URLSearchParams(location.search).get('controls') !== 'off';
  return { services, billing, system: { biometrics, clock, folders, lifecycle }, showsControls };
}
