import { lineTo, NETWORKS, reopenDevice, type Device } from '../devices';
import type { FakeSyncServer } from '../fakeSyncServer';
import { createPhone, type Phone } from '../phone';
import { quickCrypto } from '../phone/crypto';

/** An unlocked copy of a linked phone, which has not synced yet. It spares a slow set-up. */
export async function twinOf(original: Phone, server: FakeSyncServer): Promise<Device> {
  const line = lineTo(server);
  const phone = createPhone({ api: line, crypto: quickCrypto });
  phone.billing.subscribe();
  for (const folder of ['databases', 'fileDatabases']) {
    for (const name of await original[folder].list()) {
      phone[folder].fileNamed(name).replaceWith(await original[folder].read(name));
    }
  }
  await phone.preferences.set('settings', await original.preferences.get('settings'));

  line.carry = NETWORKS.offline;
  const twin = await reopenDevice({ phone, line });
  line.carry = NETWORKS.online;
  return twin;
}
