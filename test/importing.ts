import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

import { nodeCrypto } from './phone/crypto';
import { createI18n } from '../src/i18n/i18n';
import { readImport, withTables } from '../src/importers/readImport';
import { problemsOf, labelProblem } from '../src/vault/editing/draftProblems';
import { entrySchema } from '../src/vault/model/entry';
import { jsonByteLength, MAX_ENTRY_BYTES } from '../src/vault/model/limits';
import { parseDate } from '../src/vault/values/dates';

export const IMPORT_TIME = '2026-06-01T12:00:00.000Z';

const defaults = { crypto: nodeCrypto, now: new Date(IMPORT_TIME), t: createI18n().t };

export function fixture(name) {
  return readFileSync(join(__dirname, '../src/importers/fixtures', name), 'utf8');
}

export function bytesOf(file) {
  return typeof file === 'string' ? strToU8(file) : file;
}

export function zipOf(files, options = {}) {
  const contents = Object.entries(files).map(([name, file]) => [name, bytesOf(file)]);
  return zipSync(Object.fromEntries(contents), { mtime: IMPORT_TIME, ...options });
}

export function read(file, options = {}) {
  return readImport(bytesOf(file), { ...defaults, ...options });
}

/** Reads a file whose tables' guessed plans the user has changed. */
export async function readAs(file, change) {
  const guessed = await read(file);
  return withTables(guessed, guessed.tables.map(change), defaults);
}

export async function readEntry(file, title) {
  const { entries } = await read(file);
  return entries.find((entry) => entry.title === title);
}

export function refusalOf(file, options = {}) {
  return read(file, options).then(
    () => 'not refused',
    (error) => error.reason ?? error,
  );
}

/** The entry's category, and its values by role. Tags and files are left out. */
export function templateOf(entry) {
  const values = entry.fields
    .filter(({ role }) => role && role !== 'tags' && role !== 'file')
    .map(({ role, value }) => [role, value]);
  return { category: entry.category, ...Object.fromEntries(values) };
}

export function valuesByLabel(entry) {
  return Object.fromEntries(entry.fields.map(({ label, value }) => [label, value]));
}

export function fieldLabelled(entry, label) {
  return entry.fields.find((field) => field.label === label);
}

/** Well-formed, within the limits, and fit to be saved again from the editor. */
export function fitsTheVault(entry) {
  return (
    v.is(entrySchema, entry) &&
    problemsOf(entry) === null &&
    jsonByteLength(entry) <= MAX_ENTRY_BYTES &&
    entry.fields.every(
      ({ label, kind, value }) =>
        !labelProblem(label) && (kind !== 'date' || parseDate(value) === value),
    )
  );
}
