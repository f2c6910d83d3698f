import { equalBytes } from '@noble/ciphers/utils.js';
import * as v from 'valibot';

import type { BlobProblem } from './syncRows';
import type { WireBlob } from './wire';
import { parseJsonBytes } from '../lib/json';
import type { VaultKey } from '../security/vaultKey';
import type { Crypto } from '../services/crypto';
import { editsSchema } from '../vault/merge/edits';
import { entrySchema } from '../vault/model/entry';
import {
  associatedDataOf,
  type EntryVersion,
  type SealedEntry,
} from '../vault/storage/sealedEntry';

const versionSchema = v.looseObject({
  entry: entrySchema,
  edits: editsSchema,
});

export function toBlob(crypto: Crypto, sealed: SealedEntry): WireBlob {
  const { id, revision, updatedAt, deleted } = sealed;
  const [nonce, ciphertext] = [crypto.toBase64(sealed.nonce), crypto.toBase64(sealed.ciphertext)];
  return { id, revision, updatedAt, deleted, nonce, ciphertext };
}

export function fromBlob(crypto: Crypto, blob: WireBlob): SealedEntry {
  return {
    ...blob,
    nonce: crypto.fromBase64(blob.nonce),
    ciphertext: crypto.fromBase64(blob.ciphertext),
  };
}

export function isSameSealedEntry(a: SealedEntry, b: SealedEntry): boolean {
  return (
    associatedDataOf(a) === associatedDataOf(b) &&
    equalBytes(a.nonce, b.nonce) &&
    equalBytes(a.ciphertext, b.ciphertext)
  );
}

/** Opens what another device sealed, and checks all that `openEntry` later takes on trust. */
export async function openPulledEntry(
  key: VaultKey,
  sealed: SealedEntry,
): Promise<EntryVersion | BlobProblem> {
  const header = associatedDataOf(sealed);
  const plaintext = await key.open(sealed, header);
  if (!plaintext) return 'damaged';
  const version = parseJsonBytes(versionSchema, plaintext);
  return version && associatedDataOf(version.entry) === header ? version : 'unreadable';
}
