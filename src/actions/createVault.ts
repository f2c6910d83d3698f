import type { App } from './app';
import { recordRightPassword } from './checkPassword';
import { createVaultKeys } from '../security/vaultMeta';
import type { Fill } from '../store/sessionStore';

export async function createVault(app: App, password: string, fill?: Fill): Promise<void> {
  const { services, session } = app;
  const nextLock = session.nextLock();
  const keys = await createVaultKeys(services.crypto, password, services.clock.now());
  await session.create(keys, nextLock, fill);
  await recordRightPassword(app);
}

/** The last step of set-up shows the diagnostics switch, which is on unless the user turns it off. */
export function finishSetUp({ diagnostics, services, session, settings }: App): void {
  if (services.api && settings.getState().diagnosticsEnabled === null) {
    void settings.record({ diagnosticsEnabled: true });
  }
  // A device that was linked during set-up made no vault.
  if (!settings.getState().syncEnabled) diagnostics.record({ name: 'createVault' });
  session.finishSetUp();
}
