export type OnProgress = (done: number, total: number) => void;

const SLICE_MS = 24;

/** Lets the screen draw and take touches. */
export function pause(milliseconds = 0): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/** Works through a long list without freezing the screen. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  work: (item: Item) => unknown,
  onProgress?: OnProgress,
): Promise<void> {
  let sliceStart = performance.now();
  for (const [index, item] of items.entries()) {
    await work(item);
    if (performance.now() - sliceStart >= SLICE_MS) {
      onProgress?.(index + 1, items.length);
      await pause();
      sliceStart = performance.now();
    }
  }
  onProgress?.(items.length, items.length);
}
