import { launchApp, unlock } from '../app';
import { openSetting } from '../user';

/** Starts the whole app on a device that was set up through its stores, and unlocks it. */
export async function openAppOn(device) {
  await launchApp(device.phone);
  await unlock();
}

export async function openSyncScreen() {
  await openSetting('Devices and rescue code');
}
