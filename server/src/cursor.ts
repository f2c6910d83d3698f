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
