import type { App } from './app';
import { checkPassword } from './checkPassword';
import { eraseSyncedCopy } from './sync';

/** False when the password is wrong. */
export async function eraseVault(
  app: App,
  password: string,
  { withSyncedCopy = false } = {},
): Promise<boolean> {
  // The synced copy goes first, because erasing it takes the vault.
  const isOwner = await (withSyncedCopy
    ? eraseSyncedCopy(app, { password }, { downloadsFiles: false })
    : checkPassword(app, password));
  if (isOwner) await erase(app);
  return isOwner;
}

/** The way on for someone who has forgotten the password. It opens nothing, so it checks none. */
export function eraseForgottenVault(app: App): Promise<void> {
  return erase(app);
}

/** Never rejects: at worst the system clears it within the minute. */
export function clearClipboard({ services }: App): Promise<void> {
  return services.clipboard.clear().catch(() => undefined);
}

async function erase(app: App): Promise<void> {
  const { files, session } = app;
  await clearClipboard(app);
  await session.erase();
  // Their keys went with the vault, so any file that stays is noise, which the next vault sweeps up.
  await files
    .betweenSweeps(async () => files.stored.erase(await files.stored.listIds()))
    .catch(() => undefined);
}
