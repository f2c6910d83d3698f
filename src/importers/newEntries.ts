import { utf8ToBytes } from '@noble/ciphers/utils.js';

import { crc32 } from '../lib/zip/crc32';
import type { Entry, Field } from '../vault/model/entry';
import { isFileField } from '../vault/model/fileRef';
import { isTagsField } from '../vault/tags';

export interface Offer {
  /** The imported entries that the vault is not sure to hold. */
  offered: Entry[];
  /** Those of them whose values it has under another title or other labels. */
  lookAlikes: Entry[];
}

/** The entries of each side that have no counterpart on the other yet. */
interface Unpaired {
  imported: readonly Entry[];
  existing: readonly Entry[];
}

/** One way in which an entry of the vault can answer for an imported one. */
interface Likeness {
  /** The vault's entry must have all of these among its `traits`. */
  wanted(entry: Entry): string[];
  traits(held: Entry): string[];
  fits(entry: Entry, held: Entry): boolean;
}

const SAME_ORIGIN = sameFieldsUnder(({ importedAs }) => `${importedAs}`);
const SAME_TITLE = sameFieldsUnder(({ title }) => title);

const SAME_VALUES: Likeness = {
  wanted: valuesOf,
  // An earlier release may have made a title of what is now a field.
  traits: (held) => [held.title, ...valuesOf(held)],
  // It also kept fields that are now dropped, but one shared PIN does not make a card's twin.
  fits: (entry, held) =>
    2 * fieldsOf(entry).length >= fieldsOf(held).length && !differInARole(entry, held),
};

export function checksumOfTitle(title: string): number {
  return crc32(utf8ToBytes(title));
}

/**
 * An imported entry is held when an entry of the vault has all its fields, and has its title or was
 * imported under it. Each entry of the vault answers for one entry of the file, so an item that the
 * file holds twice arrives twice.
 */
export function newEntries(imported: readonly Entry[], existing: readonly Entry[]): Entry[] {
  return [...withoutHeld({ imported, existing }).imported];
}

export function offerOf(imported: readonly Entry[], existing: readonly Entry[]): Offer {
  const unheld = withoutHeld({ imported, existing });
  const unlike = new Set(withoutPairs(unheld, SAME_VALUES).imported);
  const offered = [...unheld.imported];
  return { offered, lookAlikes: offered.filter((entry) => !unlike.has(entry)) };
}

function withoutHeld(all: Unpaired): Unpaired {
  return withoutPairs(withoutPairs(all, SAME_ORIGIN), SAME_TITLE);
}

function withoutPairs({ imported, existing }: Unpaired, likeness: Likeness): Unpaired {
  if (imported.length === 0 || existing.length === 0) return { imported, existing };
  const holders = indexByTrait(existing, likeness);
  const paired = new Set<Entry>();
  const taken = new Set<Entry>();

  function findHolder(entry: Entry): Entry | undefined {
    const groups = likeness.wanted(entry).map((trait) => holders.get(trait) ?? new Set<Entry>());
    const [fewest = new Set<Entry>()] = groups.sort((a, b) => a.size - b.size);
    for (const held of fewest) {
      if (taken.has(held)) fewest.delete(held);
      else if (groups.every((group) => group.has(held)) && likeness.fits(entry, held)) return held;
    }
    return undefined;
  }

  // The fullest choose first, or an item could take the entry that only a fuller one fits.
  for (const entry of [...imported].sort((a, b) => fieldsOf(b).length - fieldsOf(a).length)) {
    const holder = findHolder(entry);
    if (!holder) continue;
    paired.add(entry);
    taken.add(holder);
  }
  return {
    imported: imported.filter((entry) => !paired.has(entry)),
    existing: existing.filter((entry) => !taken.has(entry)),
  };
}

function indexByTrait(entries: readonly Entry[], { traits }: Likeness): Map<string, Set<Entry>> {
  const holders = new Map<string, Set<Entry>>();
  for (const entry of entries) {
    for (const trait of traits(entry)) {
      holders.set(trait, (holders.get(trait) ?? new Set<Entry>()).add(entry));
    }
  }
  return holders;
}

function sameFieldsUnder(nameOf: (entry: Entry) => string): Likeness {
  // The empty value lets an entry with nothing but a title be found too.
  const traits = (entry: Entry): string[] =>
    ['', ...valuesOf(entry)].map((value) => `${nameOf(entry)}\n${value}`);
  const fits = (entry: Entry, held: Entry): boolean =>
    fieldsOf(entry).every((field) => held.fields.some((other) => isSameField(field, other)));
  return { wanted: traits, traits, fits };
}

/** A role's label differs between languages, and the first release gave fewer fields a role. */
function isSameField(field: Field, other: Field): boolean {
  if (valueOf(field) !== valueOf(other)) return false;
  if (field.role && other.role) return field.role === other.role;
  return isFileField(field) || field.label === other.label;
}

function differInARole(entry: Entry, held: Entry): boolean {
  return fieldsOf(entry).some(({ role, value }) => {
    const rivals = held.fields.filter((other) => role && other.role === role && other.value !== '');
    return rivals.length > 0 && rivals.every((other) => other.value !== value);
  });
}

/** Tags are not compared, since people rearrange them. Nor are fields that were left empty. */
function fieldsOf({ fields }: Entry): Field[] {
  return fields.filter((field) => !isTagsField(field) && valueOf(field) !== '');
}

function valuesOf(entry: Entry): string[] {
  return fieldsOf(entry).map(valueOf);
}

function valueOf(field: Field): string {
  if (!isFileField(field)) return field.value;
  const { bytes, checksum, name } = field.file;
  return `${bytes} ${checksum} ${name}`;
}
