import type { TFunction } from 'i18next';

import { ImportError } from './importError';
import { translateLabels } from './labels';
import { recognize } from './recognize';
import { checkItemCount, type Skipped, type Source } from './sourceItem';
import { toEntries, type Conversion, type ImportedEntry } from './toEntries';
import { MAX_IMPORT_BYTES } from '../backup/backupFile';
import { forEachInSlices, type OnProgress } from '../lib/slices';
import type { Crypto } from '../services/crypto';
import { MAX_TITLE_LENGTH, shorten } from '../vault/model/limits';

export interface ImportOptions {
  crypto: Crypto;
  now: Date;
  t: TFunction;
  /** Wanted only after the reason `needsPassword`. */
  password?: string;
  onProgress?: OnProgress;
}

export interface ImportResult {
  source: Source;
  entries: ImportedEntry[];
  skipped: Skipped[];
}

/** A stored field takes at least this much beside its label and value. */
const LEAST_FIELD_BYTES = 100;

/** Reads another app's export, or throws an `ImportError`. */
export async function readImport(bytes: Uint8Array, options: ImportOptions): Promise<ImportResult> {
  const { crypto, now, t, password, onProgress } = options;
  if (bytes.length > MAX_IMPORT_BYTES) throw new ImportError('tooLarge');
  const { source, items, skipped: outside = [] } = await recognize(bytes, crypto, password);
  checkItemCount(items.length);
  const skipped = outside.map((skip) => ({
    ...skip,
    title: shorten(skip.title, MAX_TITLE_LENGTH),
  }));

  const conversion = { crypto, now, labels: translateLabels(t), checkSize: createSizeCheck() };
  const entries: ImportedEntry[] = [];
  await forEachInSlices(
    items,
    (readItem) => {
      const item = toEntries(readItem(), conversion);
      entries.push(...item.entries);
      skipped.push(...item.skipped);
    },
    onProgress,
  );
  return { source, entries, skipped };
}

/** A column's or folder's name is repeated in each entry, so a small file can still give too much. */
function createSizeCheck(): Conversion['checkSize'] {
  let bytes = 0;
  return (fields) => {
    for (const field of fields)
      bytes += field.label.length + field.value.length + LEAST_FIELD_BYTES;
    if (bytes > MAX_IMPORT_BYTES) throw new ImportError('tooLarge');
  };
}
