import type { App } from './app';
import { MAX_FILE_BYTES } from '../backup/backupFile';
import { pause } from '../lib/slices';

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

/** Lets the user pick a file to import. Null when they cancel. Past the limit, throws `tooLarge`. */
export async function pickFile(
  { presence, services }: App,
  tooLarge: Error,
): Promise<NamedBytes | null> {
  const picked = await presence.withSystemUi(() => services.files.pick(MAX_FILE_BYTES));
  if (picked.status === 'cancelled') return null;
  if (picked.status === 'tooLarge') throw tooLarge;
  // Parsing is one long call, so the app first gets to draw itself again after the picker.
  await pause();
  return picked;
}
