import * as v from 'valibot';

/** A version vector: for each device, how many changes it made to one entry. */
export type Edits = Record<string, number>;

export const editsSchema = v.record(v.string(), v.pipe(v.number(), v.safeInteger(), v.minValue(0)));

export function countEdit(edits: Edits, deviceId: string): Edits {
  return { ...edits, [deviceId]: (edits[deviceId] ?? 0) + 1 };
}

/** True when `edits` includes every change in `others`. */
export function covers(edits: Edits, others: Edits): boolean {
  return Object.entries(others).every(([deviceId, count]) => (edits[deviceId] ?? 0) >= count);
}

export function joinEdits(a: Edits, b: Edits): Edits {
  const joined = { ...a };
  for (const [deviceId, count] of Object.entries(b)) {
    joined[deviceId] = Math.max(count, a[deviceId] ?? 0);
  }
  return joined;
}

/** The changes that both include. */
export function commonEdits(a: Edits, b: Edits): Edits {
  const common: Edits = {};
  for (const [deviceId, count] of Object.entries(a)) {
    const shared = Math.min(count, b[deviceId] ?? 0);
    if (shared > 0) common[deviceId] = shared;
  }
  return common;
}
