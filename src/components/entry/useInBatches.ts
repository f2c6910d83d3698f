import { startTransition, useEffect, useState } from 'react';

/**
 * The first batch of the items at once, and one more after each render until all are there. Unlike
 * in a recycled list, every row then keeps its state and is within a screen reader's reach.
 */
export function useInBatches<Item>(items: Item[], batchSize: number): Item[] {
  const [count, setCount] = useState(batchSize);

  useEffect(() => {
    // A transition gives way to taps and to drawing.
    if (count < items.length) startTransition(() => setCount(count + batchSize));
  }, [batchSize, count, items.length]);

  return items.slice(0, count);
}
