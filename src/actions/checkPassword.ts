import type { App } from './app';
import { delaySeconds, NO_LOCKOUT, secondsLeft, startLockout } from '../security/lockout';
import type { VaultKey } from '../security/vaultKey';
import { unwrapKey, type VaultMeta } from '../security/vaultMeta';

/** True for this vault's master password. */
export async function checkPassword(app: App, password: string): Promise<boolean> {
  const key = await unwrapOwnKey(app, password);
  key?.zero();
  return key !== null;
}

/** Null when the password is wrong. */
export async function unwrapOwnKey(app: App, password: string): Promise<VaultKey | null> {
  const key = await tryPassword(app, app.session.meta(), password);
  if (key) await recordRightPassword(app);
  return key;
}

/** Every master password is tried here, so that each wrong one counts towards the same delay. */
export async function tryPassword(
  app: App,
  meta: VaultMeta,
  password: string,
): Promise<VaultKey | null> {
  const { services, settings } = app;
  if (secondsToWait(app) > 0) return null;
  // It counts as wrong until proven right, so that killing the app does not undo an attempt.
  await settings.record(startLockout(settings.getState().failedAttempts + 1, services.clock));
  return unwrapKey(services.crypto, meta, password);
}

export function recordRightPassword(app: App): Promise<void> {
  const { practice, presence, services, settings } = app;
  practice.dismiss();
  presence.setPasswordFresh(presence.getState().isActive);
  const passwordTypedAt = services.clock.now().toISOString();
  return settings.record({
    ...NO_LOCKOUT,
    passwordChange: null,
    passwordRequired: false,
    passwordTypedAt,
  });
}

/** How long until another password may be tried. */
export function secondsToWait({ services: { clock }, settings }: App): number {
  const seconds = secondsLeft(settings.getState(), clock.uptime());
  if (seconds !== null) return seconds;
  const { failedAttempts } = settings.getState();
  void settings.record(startLockout(failedAttempts, clock));
  return delaySeconds(failedAttempts);
}
