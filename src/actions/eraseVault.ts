import type { App } from './app';
import { checkPassword } from './checkPassword';
import { eraseSyncedCopy } from './sync';

/** False when the password is wrong. */
export async function eraseVault(
  app: App,
  password: string,
  { withSyncedCopy = false } = {},
): Promise<boolean> {
  if (!(await checkPassword(app, password))) return false;
  // This comes first, because the vault holds the only way to reach its synced copy.
  if (withSyncedCopy) await eraseSyncedCopy(app);
  await erase(app);
  return true;
}

/** The way on for someone who has forgotten the password. It opens nothing, so it checks none. */
export function eraseForgottenVault(app: App): Promise<void> {
  return erase(app);
}

async function erase({ services, session }: App): Promise<void> {
  // At worst the system clears it within the minute.
  await services.clipboard.clear().catch(() => undefined);
  await session.erase();
}
