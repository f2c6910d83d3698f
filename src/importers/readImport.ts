import type { TFunction } from 'i18next';

import type { Attachments } from './attachments';
import { ImportError } from './importError';
import { translateLabels } from './labels';
import { recognize } from './recognize';
import { checkItemCount, type Reading, type Skipped, type Source } from './sourceItem';
import { itemsOf, type PlanItems } from './tables/planItems';
import { guessPlans, type TablePlan } from './tables/tablePlan';
import { toEntries, type Conversion } from './toEntries';
import { MAX_IMPORT_BYTES } from '../backup/backupFile';
import { forEachInSlices, pause, type OnProgress } from '../lib/slices';
import type { Entry } from '../vault/model/entry';
import { MAX_TITLE_LENGTH, shorten } from '../vault/model/limits';

export interface ImportOptions extends Reading {
  now: Date;
  t: TFunction;
  onProgress?: OnProgress;
}

interface Converted {
  entries: Entry[];
  /** Rows that are probably no entries, such as totals. They are offered unticked. */
  doubtful: Entry[];
  attachments: Attachments;
  skipped: Skipped[];
}

export interface ImportResult extends Converted {
  source: Source;
  /** The tables that no known app wrote, each with how it was read. */
  tables: TablePlan[];
  /** The part of the result that stays the same however the tables are read. */
  besideTables: Pick<Converted, 'entries' | 'skipped'>;
}

/** A stored field takes at least this much beside its label and value. */
const LEAST_FIELD_BYTES = 100;

/** Reads another app's export, or throws an `ImportError`. Any other table is read as guessed. */
export async function readImport(bytes: Uint8Array, options: ImportOptions): Promise<ImportResult> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new ImportError('tooLarge');
  const { source, items, tables, skipped: outside = [], archive } = await recognize(bytes, options);

  const converted = await convert(items, options);
  const skipped = outside.concat(converted.skipped);
  for (const title of archive?.unusedPaths() ?? []) {
    skipped.push({ title, reason: 'strayFile', whole: false });
  }
  const besideTables = { entries: converted.entries, skipped: skipped.map(withShortTitle) };
  const result = { ...converted, ...besideTables, source, tables: [], besideTables };
  return tables?.length ? withTables(result, guessPlans(tables), options) : result;
}

/** The same file's result, with its tables read as these plans say. */
export async function withTables(
  result: ImportResult,
  tables: TablePlan[],
  options: ImportOptions,
): Promise<ImportResult> {
  await pause();
  const parts = tables.map((plan) => itemsOf(plan, options.t));
  const items = parts.flatMap((part) => part.items);
  const leftOut = parts.flatMap((part) => part.skipped).map(withShortTitle);
  const { entries, doubtful, skipped } = await convert(items, options);
  return {
    ...result,
    tables,
    doubtful,
    entries: result.besideTables.entries.concat(entries),
    skipped: result.besideTables.skipped.concat(leftOut, skipped),
  };
}

async function convert(items: PlanItems['items'], options: ImportOptions): Promise<Converted> {
  const { crypto, now, t, onProgress } = options;
  checkItemCount(items.length);
  const all: Converted = { entries: [], doubtful: [], attachments: new Map(), skipped: [] };
  const conversion = {
    attachments: all.attachments,
    crypto,
    now,
    t,
    labels: translateLabels(t),
    checkSize: createSizeCheck(),
  };
  await forEachInSlices(
    items,
    (readItem) => {
      const item = readItem();
      if (!item) return;
      const { entries, skipped } = toEntries(item, conversion);
      (item.isDoubtful ? all.doubtful : all.entries).push(...entries);
      all.skipped.push(...skipped);
    },
    onProgress,
  );
  return all;
}

function withShortTitle(skipped: Skipped): Skipped {
  return { ...skipped, title: shorten(skipped.title, MAX_TITLE_LENGTH) };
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
