import type { Crypto } from '../services/crypto';

const DRAW_BYTES = 4;
const DRAW_RANGE = 256 ** DRAW_BYTES;

/** Each item is drawn by itself, and all of the pool is equally likely. */
export function randomItems<Item>(crypto: Crypto, pool: readonly Item[], count: number): Item[] {
  // Draws from here up would favour the start of the pool.
  const limit = DRAW_RANGE - (DRAW_RANGE % pool.length);
  const items: Item[] = [];
  while (items.length < count) {
    const bytes = crypto.randomBytes((count - items.length) * DRAW_BYTES);
    for (const draw of new Uint32Array(Uint8Array.from(bytes).buffer)) {
      if (draw < limit) items.push(pool[draw % pool.length] as Item);
    }
  }
  return items;
}
