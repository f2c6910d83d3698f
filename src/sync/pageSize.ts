const SMALLEST = 16 * 1024;
const FIRST = 128 * 1024;
const LARGEST = 1024 * 1024;
const QUICK_MS = 2000;
const SLOW_MS = 6000;

/** How many bytes to ask for in one page. On a slow or breaking line, small pages still get stored. */
export interface PageSize {
  bytes(): number;
  /** For a full page that took this long to arrive. */
  adjustAfter(milliseconds: number): void;
  /** For a page that failed after this long. True when a smaller one is worth asking for. */
  shrinkAfter(milliseconds: number): boolean;
}

export function createPageSize(): PageSize {
  let bytes = FIRST;

  function shrinkAfter(milliseconds: number): boolean {
    if (milliseconds < SLOW_MS || bytes === SMALLEST) return false;
    bytes = Math.max(bytes / 8, SMALLEST);
    return true;
  }

  function adjustAfter(milliseconds: number): void {
    if (milliseconds < QUICK_MS) bytes = Math.min(bytes * 2, LARGEST);
    else shrinkAfter(milliseconds);
  }

  return { bytes: () => bytes, adjustAfter, shrinkAfter };
}
