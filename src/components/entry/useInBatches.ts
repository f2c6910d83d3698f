import { startTransition, useEffect, useState } from 'react';

/**
 * The first batch of the items at once, and one more after each frame until all are there. Unlike
 * in a recycled list, every row then keeps its state and is within a screen reader's reach.
 */
export function useInBatches<Item>(items: Item[], batchSize: number): Item[] {
  const [count, setCount] = useState(batchSize);

  useEffect(() => {
    if (count >= items.length) return;
    // What is there gets its frame first, and a transition gives way to taps.
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + batchSize)));
    return () => cancelAnimationFrame(frame);
  }, [batchSize, count, items.length]);

  return items.slice(0, count);
}
