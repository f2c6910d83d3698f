import Constants from 'expo-constants';

import { createFakeBilling } from './fakeBilling';
import { createDevApi, type DevSetup } from './setup';
import { storedSlot } from './storedSlot';
import { createDeviceServices } from '../src/services/device/deviceServices';

/** The phone's real services, with the fake store and the local API. */
export async function createSetup(): Promise<DevSetup> {
  const devServer = Constants.expoConfig?.hostUri;
  if (!devServer) throw new Error('Open the app from the dev server that `npm run dev` starts.');

  const device = createDeviceServices();
  const api = createDevApi(new URL(`http://${devServer}`).hostname);
  const billing = createFakeBilling({
    clock: device.clock,
    purchase: await storedSlot('purchase'),
  });
  return { services: { ...device, api, billing }, billing, system: null, showsControls: true };
}
