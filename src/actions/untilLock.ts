import type { OnProgress } from '../lib/slices';
import { VaultLockedError } from '../security/vaultKey';

/**
 * Work on files never uses the vault key, so a lock would not stop it. This does, at the work's
 * next report. A lock also empties the cache, so any failure after it is a `VaultLockedError`.
 */
export function untilLock<Result>(
  nextLock: AbortSignal,
  onProgress: OnProgress | undefined,
  work: (onProgress: OnProgress) => Promise<Result>,
): Promise<Result> {
  function assertUnlocked(): void {
    if (nextLock.aborted) throw new VaultLockedError();
  }

  return work((done, total) => {
    assertUnlocked();
    onProgress?.(done, total);
  }).finally(assertUnlocked);
}
