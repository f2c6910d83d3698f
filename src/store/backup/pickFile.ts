import { MAX_FILE_BYTES } from '../../backup/backupFile';
import { pause } from '../../lib/slices';
import type { Files } from '../../services/files';
import type { PresenceStore } from '../presenceStore';

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

/** Lets the user pick a file to import. Null when they cancel. Past the limit, throws `tooLarge`. */
export async function pickFile(
  files: Files,
  presence: PresenceStore,
  tooLarge: Error,
): Promise<NamedBytes | null> {
  const picked = await presence.withSystemUi(() => files.pick(MAX_FILE_BYTES));
  if (picked.status === 'cancelled') return null;
  if (picked.status === 'tooLarge') throw tooLarge;
  // Parsing is one long call, so the app first gets to draw itself again after the picker.
  await pause();
  return picked;
}
