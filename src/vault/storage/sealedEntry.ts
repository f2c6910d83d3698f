import { fromJsonBytes, toJsonBytes } from '../../lib/json';
import type { Sealed } from '../../security/aes';
import type { VaultKey } from '../../security/vaultKey';
import type { Edits } from '../merge/edits';
import type { Entry } from '../model/entry';

/** What is sealed: an entry, and the changes that led to it. */
export interface EntryVersion {
  entry: Entry;
  edits: Edits;
}

type EntryHeader = Pick<Entry, 'id' | 'revision' | 'updatedAt' | 'deleted'>;

/** An entry as the disk and the sync server see it. */
export interface SealedEntry extends EntryHeader, Sealed {}

/** Binds the header to the ciphertext, so that nobody can swap two entries or forge a deletion. */
export function associatedDataOf({ id, revision, updatedAt, deleted }: EntryHeader): string {
  return `entry|1|${id}|${revision}|${updatedAt}|${deleted}`;
}

export async function sealEntry(key: VaultKey, version: EntryVersion): Promise<SealedEntry> {
  const { id, revision, updatedAt, deleted } = version.entry;
  const sealed = await key.seal(toJsonBytes(version), associatedDataOf(version.entry));
  return { id, revision, updatedAt, deleted, ...sealed };
}

/** Opens what this device sealed, whose structure was checked on its way in. Null if damaged. */
export async function openEntry(key: VaultKey, sealed: SealedEntry): Promise<EntryVersion | null> {
  const plaintext = await key.open(sealed, associatedDataOf(sealed));
  return plaintext && (fromJsonBytes(plaintext) as EntryVersion);
}
