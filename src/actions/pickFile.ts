import type { App } from './app';
import { MAX_IMPORT_BYTES } from '../backup/backupFile';
import { readAll } from '../lib/byteSource';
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
  const picked = await presence.withSystemUi(() => services.files.pick());
  if (!picked) return null;
  try {
    if (picked.size() > MAX_IMPORT_BYTES) throw tooLarge;
    // Parsing is one long call, so the app first gets to draw itself again after the picker.
    await pause();
    return { name: picked.name, bytes: await readAll(picked) };
  } finally {
    await picked.discard();
  }
}
