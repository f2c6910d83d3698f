import type { App } from './app';
import { backUpUnderNewPassword } from './autoBackup';
import { recordRightPassword, tryPassword, unwrapOwnKey } from './checkPassword';
import { cutOffOtherDevices, type CutOffOptions, type CutOffOutcome } from './cutOff';
import { followMasterPassword } from '../backup/automatic/setUp';
import {
  isVaultKey,
  newestMeta,
  withNewPassword,
  type VaultKeys,
  type VaultMeta,
} from '../security/vaultMeta';
import { readSyncState } from '../sync/syncState';

/** It works with its own copy of the key, so it outlasts a lock. */
export function changePassword(
  app: App,
  current: string,
  next: string,
): Promise<'done' | 'wrongPassword'> {
  return reportingPasswordChange(app, async () => {
    const { clock, crypto } = app.services;
    const { database } = app.session.vault();
    const key = await unwrapOwnKey(app, current);
    if (!key) return 'wrongPassword';
    try {
      // It must also count as newer than a change on a linked device that was never adopted here.
      const { pulledMeta } = await database.read(readSyncState);
      const meta = newestMeta(app.session.meta(), pulledMeta);
      const changed = await withNewPassword(crypto, { meta, key }, next, clock.now());
      await storePassword(app, { meta: changed, key }, next);
    } finally {
      key.zero();
    }
    app.diagnostics.record({ name: 'changePassword' });
    // The user may lock the vault as soon as the change is done, which would cut the backup short.
    await backUpUnderNewPassword(app);
    return 'done';
  });
}

export function changePasswordAndCutOff(
  app: App,
  current: string,
  newPassword: string,
  mayLeaveBehind?: CutOffOptions['mayLeaveBehind'],
): Promise<CutOffOutcome> {
  return reportingPasswordChange(app, () =>
    cutOffOtherDevices(app, current, { newPassword, mayLeaveBehind }),
  );
}

/** If the vault locks or the app is killed during the change, Unlock then says how it ended. */
async function reportingPasswordChange<Result>(
  app: App,
  change: () => Promise<Result>,
): Promise<Result> {
  void app.settings.record({ changingPasswordFrom: app.session.meta().salt });
  return change().finally(() => concludePasswordChange(app));
}

export async function concludePasswordChange({ session, settings }: App): Promise<void> {
  const { changingPasswordFrom } = settings.getState();
  if (changingPasswordFrom === null || !session.hasVault()) return;
  const outcome = session.meta().salt === changingPasswordFrom ? 'unchanged' : 'changed';
  const passwordChange = session.getState().phase === 'locked' ? outcome : null;
  await settings.record({ changingPasswordFrom: null, passwordChange });
}

/** Takes over a password that was set on a linked device. False when it is wrong. */
export async function adoptPassword(app: App, meta: VaultMeta, password: string): Promise<boolean> {
  const key = await tryPassword(app, meta, password);
  if (!key) return false;
  try {
    if (!(await isVaultKey(key.bytes(), app.session.meta().verifierTag))) return false;
    await recordRightPassword(app);
    await storePassword(app, { meta, key }, password);
  } finally {
    key.zero();
  }
  await backUpUnderNewPassword(app);
  return true;
}

async function storePassword(app: App, keys: VaultKeys, password: string): Promise<void> {
  const { services, session, sync } = app;
  await session.replaceMeta(keys.meta, (sql) =>
    followMasterPassword(sql, services.crypto, keys, password),
  );
  void sync.requestWithNewKeys();
}
