import { equalBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import * as v from 'valibot';

import type { BlobProblem } from './syncRows';
import type { WireBlob } from './wire';
import { parseJsonBytes } from '../lib/json';
import type { Sealed } from '../security/aes';
import type { VaultKey } from '../security/vaultKey';
import { editsSchema } from '../vault/merge/edits';
import { entrySchema } from '../vault/model/entry';
import {
  associatedDataOf,
  type EntryVersion,
  type SealedEntry,
} from '../vault/storage/sealedEntry';

type WireSealed = Pick<WireBlob, 'nonce' | 'ciphertext'>;

const versionSchema = v.looseObject({
  entry: entrySchema,
  edits: editsSchema,
});

export function encodeSealed({ nonce, ciphertext }: Sealed): WireSealed {
  return { nonce: base64.encode(nonce), ciphertext: base64.encode(ciphertext) };
}

export function decodeSealed({ nonce, ciphertext }: WireSealed): Sealed {
  return { nonce: base64.decode(nonce), ciphertext: base64.decode(ciphertext) };
}

export function toBlob(sealed: SealedEntry): WireBlob {
  const { id, revision, updatedAt, deleted } = sealed;
  return { id, revision, updatedAt, deleted, ...encodeSealed(sealed) };
}

export function fromBlob(blob: WireBlob): SealedEntry {
  return { ...blob, ...decodeSealed(blob) };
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
