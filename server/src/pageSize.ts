import type { Change } from './store';

/** The first change, and as many more as keep the JSON array of their blobs within `maxBytes`. */
export function changesWithin(maxBytes: number, changes: Change[]): Change[] {
  let bodyBytes = '['.length;
  for (const [index, { blob }] of changes.entries()) {
    // A blob is all ASCII, and a comma or the closing bracket follows it.
    bodyBytes += JSON.stringify(blob).length + 1;
    if (index > 0 && bodyBytes > maxBytes) return changes.slice(0, index);
  }
  return changes;
}
