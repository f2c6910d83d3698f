import type { Phone } from './phone';
import type { Running } from './stores';
import type { Entry } from '../src/vault/model/entry';

export const DAY = 24 * 60 * 60 * 1000;

/** The next version of an entry, with a new value in its first field. */
export function withValue(entry: Entry, value: string): Entry {
  return {
    ...entry,
    fields: entry.fields.map((field, index) => (index === 0 ? { ...field, value } : field)),
  };
}

/** Put these among a new vault's entries, and the entry starts out in Recently deleted. */
export function deleted(entry: Entry): Entry[] {
  return [entry, { ...entry, title: '', fields: [], deleted: true }];
}

export function save({ vault }: Running, entry: Entry) {
  return vault.change((transaction) => transaction.save(entry));
}

/** Kept versions are numbered from 1, oldest first. */
export function damageKeptVersion({ database }: Phone, number: number) {
  return database.run("UPDATE keptVersions SET ciphertext = x'00' WHERE number = ?", [number]);
}

export async function keptCiphertexts({ database }: Phone) {
  const rows = await database.all<{ ciphertext: Uint8Array }>('SELECT * FROM keptVersions');
  return rows.map((row) => Buffer.from(row.ciphertext));
}
