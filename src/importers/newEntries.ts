import { utf8ToBytes } from '@noble/ciphers/utils.js';

import { crc32 } from '../lib/zip/crc32';
import type { Entry } from '../vault/model/entry';
import { isFileField } from '../vault/model/fileRef';
import { isTagsField } from '../vault/tags';

/** What is compared of an entry. Labels, roles and tags differ between languages and releases. */
type Values = Set<string>;

export function checksumOfTitle(title: string): number {
  return crc32(utf8ToBytes(title));
}

/**
 * The imported entries that the vault does not hold yet. One is held when an entry has all its
 * values, and has its title or was imported under it. Each entry of the vault answers for one
 * entry of the file, so an item that the file holds twice arrives twice.
 */
export function newEntries(imported: readonly Entry[], existing: readonly Entry[]): Entry[] {
  const holders = indexByTitleAndValue(existing);
  const taken = new Set<Values>();

  function take(entry: Entry, values: string[]): boolean {
    const candidates = values.map((value) => holders.get(`${entry.importedAs} ${value}`));
    const [fewest] = candidates.sort((a, b) => (a?.size ?? 0) - (b?.size ?? 0));
    for (const held of fewest ?? []) {
      if (taken.has(held)) fewest?.delete(held);
      else if (values.every((value) => held.has(value))) {
        taken.add(held);
        return true;
      }
    }
    return false;
  }

  // The fullest choose first, or an item could take the entry that only a fuller one fits.
  const matched = imported
    .map((entry) => ({ entry, values: [...valuesOf(entry)] }))
    .sort((a, b) => b.values.length - a.values.length)
    .filter(({ entry, values }) => take(entry, values));
  const heldIds = new Set(matched.map(({ entry }) => entry.id));
  return imported.filter(({ id }) => !heldIds.has(id));
}

function indexByTitleAndValue(entries: readonly Entry[]): Map<string, Set<Values>> {
  const holders = new Map<string, Set<Values>>();
  for (const entry of entries) {
    const values = valuesOf(entry);
    // The first release kept no checksum, so any entry without one may have come without a title.
    const titles = new Set([checksumOfTitle(entry.title), entry.importedAs ?? checksumOfTitle('')]);
    for (const title of titles) {
      for (const value of values) {
        const key = `${title} ${value}`;
        holders.set(key, (holders.get(key) ?? new Set<Values>()).add(values));
      }
    }
  }
  return holders;
}

/** Every entry has the empty value, so that one with nothing but a title is found too. */
function valuesOf({ fields }: Entry): Values {
  const values = fields
    .filter((field) => !isTagsField(field))
    .map((field) => (isFileField(field) ? `${field.file.bytes} ${field.file.name}` : field.value));
  return new Set(['', ...values]);
}
