import type { App } from './app';
import { readKeychainKey } from './biometrics';
import { checkPassword } from './checkPassword';

export type OwnerProof = { password: string } | 'biometrics';

/** A fresh check that the owner is holding the open vault. Throws `SensorLockedOutError`. */
export async function confirmOwner(app: App, proof: OwnerProof): Promise<boolean> {
  if (proof !== 'biometrics') return checkPassword(app, proof.password);
  // The system's plain prompt would accept a finger that was enrolled a moment ago.
  const key = await readKeychainKey(app, app.t('biometrics.confirmPrompt'));
  key?.zero();
  return key !== null;
}
