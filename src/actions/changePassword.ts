import type { App } from './app';
import { checkPassword, recordRightPassword, tryPassword } from './checkPassword';
import { isVaultKey, newestMeta, withNewPassword, type VaultMeta } from '../security/vaultMeta';
import { readSyncState } from '../sync/syncState';

/** False when `current` is wrong. */
export async function changePassword(app: App, current: string, next: string): Promise<boolean> {
  const { clock, crypto } = app.services;
  const { database, key } = app.session.vault();
  if (!(await checkPassword(app, current))) return false;
  // It must also count as newer than a change on a linked device that was never adopted here.
  const { pulledMeta } = await database.read(readSyncState);
  const meta = newestMeta(app.session.meta(), pulledMeta);
  await storeMeta(app, await withNewPassword(crypto, { meta, key }, next, clock.now()));
  app.diagnostics.record({ name: 'changePassword' });
  return true;
}

/** Takes over a password that was set on a linked device. False when it is wrong. */
export async function adoptPassword(app: App, meta: VaultMeta, password: string): Promise<boolean> {
  const key = await tryPassword(app, meta, password);
  const { verifierTag } = app.session.meta();
  const opensThisVault = key !== null && (await isVaultKey(key.bytes(), verifierTag));
  key?.zero();
  if (!opensThisVault) return false;
  await recordRightPassword(app);
  await storeMeta(app, meta);
  return true;
}

async function storeMeta({ session, sync }: App, meta: VaultMeta): Promise<void> {
  await session.replaceMeta(meta);
  void sync.refresh();
  void sync.request();
}
