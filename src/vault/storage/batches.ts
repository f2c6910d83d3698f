import { chunk } from '../../lib/chunk';
import { forEachInSlices, type OnProgress } from '../../lib/slices';
import type { SqlValue } from '../../services/storage';

/** Few enough that the screen can draw between two batches, and that one statement can bind them. */
const BATCH_SIZE = 50;

/** For `IN`, with a JSON array as its one parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/**
 * Works through many entries without freezing the screen. Every statement and every seal is a round
 * trip to native code, so a batch shares its statements and has its seals under way together.
 */
export function forEachBatch<Item>(
  items: Item[],
  work: (batch: Item[]) => Promise<unknown>,
  onProgress?: OnProgress,
): Promise<void> {
  return forEachInSlices(chunk(items, BATCH_SIZE), work, (batches) =>
    onProgress?.(Math.min(batches * BATCH_SIZE, items.length), items.length),
  );
}

/** What follows `VALUES` in a statement that inserts all these rows. */
export function placeholdersFor(rows: SqlValue[][]): string {
  return rows.map((row) => `(${row.map(() => '?').join(', ')})`).join(', ');
}
