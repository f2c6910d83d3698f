import type { SpacePage } from './store';

export interface Cursor {
  epoch: string;
  position: number;
}

export function formatCursor({ epoch, position }: Cursor): string {
  return `${epoch}.${position}`;
}

/** Null for text that `formatCursor` did not make. */
export function parseCursor(text: string): Cursor | null {
  const [, epoch, position] = /^([\w-]+)\.(\d{1,15})$/.exec(text) ?? [];
  return epoch ? { epoch, position: Number(position) } : null;
}

/** Whether the space, as it is now, could have given out this cursor. */
export function cursorFits(cursor: Cursor | null, space: SpacePage): boolean {
  if (cursor?.epoch !== space.epoch) return false;
  return space.startPosition <= cursor.position && cursor.position <= space.counter;
}
