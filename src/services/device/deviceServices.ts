import type { Services } from '../services';
import type { Clock } from '../system';
import { createApi } from './api';
import { billing } from './billing';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { readApiUrl, readAppConfig } from './config';
import { crypto, provideNativeAes } from './crypto';
import { databases, fileDatabases } from './databases';
import { datePicker } from './datePicker';
import { files } from './files';
import { folders } from './folders';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { locale } from './locale';
import { mail } from './mail';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { pictures } from './pictures';
import { preferences } from './preferences';
import { printer } from './printer';
import { review } from './review';
import { runtime } from './runtime';
import { sandbox } from './sandbox';
import { scanner } from './scanner';
import { screenGuard } from './screenGuard';
import { timers } from './timers';
import { steadyClock } from '../../../modules/steady-clock';

const clock: Clock = { now: () => new Date(), uptime: () => steadyClock().uptime() };

export function createDeviceServices(): Services {
  provideNativeAes();
  const apiUrl = readApiUrl();
  return {
    api: apiUrl ? createApi(apiUrl) : null,
    billing,
    biometrics,
    camera,
    clipboard,
    clock,
    config: readAppConfig(),
    crypto,
    databases,
    datePicker,
    fileDatabases,
    files,
    folders,
    haptics,
    keychain,
    lifecycle,
    links,
    locale,
    mail,
    network: createNetwork(),
    notifications: createNotifications(clock),
    pictures,
    preferences,
    printer,
    review,
    runtime,
    sandbox,
    scanner,
    screenGuard,
    timers,
  };
}
