import type { App } from './app';
import type { PickedFolder } from '../services/folders';

/** Null when the user cancels. */
export function pickFolder({ presence, services }: App): Promise<PickedFolder | null> {
  return presence.withSystemUi(() => services.folders.pick());
}
