import { bytesToHex } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { toJsonBytes } from '../../lib/json';
import { forEachInSlices } from '../../lib/slices';
import type { BackupContents } from '../backupFile';

/** Differs after any change. Unlike a flag that is set after a change, no kill can lose it. */
export async function fingerprintOf({
  entries,
  edits,
}: Omit<BackupContents, 'exportedAt'>): Promise<string> {
  const hash = sha256.create();
  const byId = [...entries].sort((a, b) => (a.id < b.id ? -1 : 1));
  await forEachInSlices(byId, ({ id, revision }) =>
    hash.update(toJsonBytes([id, revision, edits?.[id]])),
  );
  return bytesToHex(hash.digest());
}
