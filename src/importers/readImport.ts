import type { TFunction } from 'i18next';

import type { Attachments } from './attachments';
import { ImportError } from './importError';
import { translateLabels } from './labels';
import { recognize } from './recognize';
import { checkItemCount, type Reading, type Skipped, type Source } from './sourceItem';
import { toEntries, type Conversion } from './toEntries';
import { MAX_IMPORT_BYTES } from '../backup/backupFile';
import { forEachInSlices, type OnProgress } from '../lib/slices';
import type { Entry } from '../vault/model/entry';
import { MAX_TITLE_LENGTH, shorten } from '../vault/model/limits';

export interface ImportOptions extends Reading {
  now: Date;
  t: TFunction;
  onProgress?: OnProgress;
}

export interface ImportResult {
  source: Source;
  entries: Entry[];
  attachments: Attachments;
  skipped: Skipped[];
}

/** A stored field takes at least this much beside its label and value. */
const LEAST_FIELD_BYTES = 100;

/** Reads another app's export, or throws an `ImportError`. */
export async function readImport(bytes: Uint8Array, options: ImportOptions): Promise<ImportResult> {
  const { crypto, now, t, onProgress } = options;
  if (bytes.length > MAX_IMPORT_BYTES) throw new ImportError('tooLarge');
  const { source, items, skipped: outside = [], archive } = await recognize(bytes, options);
  checkItemCount(items.length);

  const attachments: Attachments = new Map();
  const skipped = [...outside];
  const conversion = {
    attachments,
    crypto,
    now,
    t,
    labels: translateLabels(t),
    checkSize: createSizeCheck(),
  };
  const entries: Entry[] = [];
  await forEachInSlices(
    items,
    (readItem) => {
      const item = toEntries(readItem(), conversion);
      entries.push(...item.entries);
      skipped.push(...item.skipped);
    },
    onProgress,
  );
  for (const title of archive?.unusedPaths() ?? []) {
    skipped.push({ title, reason: 'strayFile', whole: false });
  }
  for (const skip of skipped) skip.title = shorten(skip.title, MAX_TITLE_LENGTH);
  return { source, entries, attachments, skipped };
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
