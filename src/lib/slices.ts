export type OnProgress = (done: number, total: number) => void;

const SLICE_MS = 24;

/** Lets the screen draw and take touches. */
export function pause(milliseconds = 0): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/** Keeps the time for long work, which rests whenever a slice is over. */
export interface Slicer {
  isOver(): boolean;
  rest(): Promise<void>;
}

export function startSlices(): Slicer {
  let start = performance.now();
  return {
    isOver: () => performance.now() - start >= SLICE_MS,
    async rest() {
      await pause();
      start = performance.now();
    },
  };
}

/** Works through a long list without freezing the screen. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  work: (item: Item) => unknown,
  onProgress?: OnProgress,
): Promise<void> {
  const slice = startSlices();
  for (const [index, item] of items.entries()) {
    await work(item);
    if (slice.isOver()) {
      onProgress?.(index + 1, items.length);
      await slice.rest();
    }
  }
  onProgress?.(items.length, items.length);
}
