import type { App } from './app';
import { recordRightPassword } from './checkPassword';
import { createVaultKeys } from '../security/vaultMeta';
import type { Fill } from '../store/sessionStore';

export async function createVault(app: App, password: string, fill?: Fill): Promise<void> {
  const { diagnostics, services, session } = app;
  const nextLock = session.nextLock();
  const keys = await createVaultKeys(services.crypto, password, services.clock.now());
  await session.create(keys, nextLock, fill);
  await recordRightPassword(app);
  diagnostics.record({ name: 'createVault' });
}
