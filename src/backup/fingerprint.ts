import { bytesToHex } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/webcrypto.js';

import type { BackupContents } from './backupFile';
import { toJsonBytes } from '../lib/json';

/** Differs after any change. Unlike a flag that is set after a change, no kill can lose it. */
export async function fingerprintOf({
  entries,
  edits,
}: Omit<BackupContents, 'exportedAt'>): Promise<string> {
  const versions = entries.map(({ id, revision }) => JSON.stringify([id, revision, edits?.[id]]));
  return bytesToHex(await sha256(toJsonBytes(versions.sort())));
}
