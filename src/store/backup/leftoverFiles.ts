import type { Services } from '../../services/services';
import type { SessionStore } from '../sessionStore';

/** Clears exported and picked files from the cache, at launch and when the vault is deleted. */
export function sweepLeftoverFiles(
  { files }: Pick<Services, 'files'>,
  { session }: { session: SessionStore },
): void {
  session.subscribe(({ phase }, previous) => {
    if (phase === previous.phase) return;
    // A sweep that fails is made up for at the next launch.
    if (previous.phase === 'starting' || phase === 'noVault') files.sweep().catch(() => undefined);
  });
}
