import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { hasSameMarks, withMarksOf } from './marks';
import { toJsonBytes } from '../../lib/json';
import { KEY_BYTES } from '../../security/aes';
import { idFrom } from '../../security/randomId';
import type { VaultKey } from '../../security/vaultKey';
import { contentOf, hasSameContent } from '../model/content';
import type { Entry } from '../model/entry';
import { MAX_TITLE_LENGTH, shorten } from '../model/limits';
import { listLiveIdsAt } from '../storage/entryRows';
import type { VaultTransaction } from '../storage/transaction';

/** Part of the sync protocol, so it is the same in every language. */
const COPY_SUFFIX = ' (conflict)';

/** The loser of a conflict as an entry of its own. Every device makes the same one. */
export function conflictCopy(key: VaultKey, loser: Entry): Entry {
  return { ...loser, id: copyIdOf(key, loser), title: copyTitleOf(loser), revision: 1 };
}

/** False when that copy was made before. The user may have changed or deleted it, and that stands. */
export async function addCopy(transaction: VaultTransaction, copy: Entry): Promise<boolean> {
  if (await transaction.read(copy.id)) return false;
  // It counts as nobody's edit, so any change to it replaces the same copy on other devices.
  await transaction.put({ entry: copy, edits: {} });
  return true;
}

/**
 * Before and after a change of the vault key, the same loser gets different IDs. Of such copies,
 * every device keeps the one with the lowest ID.
 */
export async function removeRepeatsOf(transaction: VaultTransaction, copy: Entry): Promise<void> {
  const alike: Entry[] = [];
  for (const id of await listLiveIdsAt(transaction.sql, copy.updatedAt)) {
    const entry = (await transaction.read(id))?.entry;
    if (entry && isRepeatOf(copy, entry)) alike.push(entry);
  }
  const [kept, ...repeats] = alike;
  if (!kept) return;

  const marked = repeats.reduce((entry, repeat) => withMarksOf(repeat, entry), kept);
  if (!hasSameMarks(marked, kept)) await transaction.save(marked);
  for (const { id } of repeats) await transaction.remove(id);
}

function isRepeatOf(copy: Entry, entry: Entry): boolean {
  return (
    entry.title === copy.title && entry.createdAt === copy.createdAt && hasSameContent(entry, copy)
  );
}

export function isConflictCopy({ title }: Entry): boolean {
  return title.endsWith(COPY_SUFFIX);
}

/** The title that the losing version had. Beside the suffix, a long one was shortened. */
export function titleBeforeConflict(copy: Entry, original: Entry | null): string {
  if (original && copyTitleOf(original) === copy.title) return original.title;
  return copy.title.slice(0, -COPY_SUFFIX.length);
}

export function copyTitleOf({ title }: Entry): string {
  return shorten(title, MAX_TITLE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
}

/** It names the losing edit. A plain hash would let the server guess a PIN from it. */
function copyIdOf(key: VaultKey, loser: Entry): string {
  const idKey = hkdf(sha256, key.bytes(), undefined, utf8ToBytes('copyId|1'), KEY_BYTES);
  const edit = toJsonBytes([loser.id, loser.revision, loser.updatedAt, contentOf(loser)]);
  return idFrom(hmac(sha256, idKey, edit));
}
