import { looksLikeValue } from '../tables/headerRow';

export type Pair = [name: string, value: string];

/** Cells that take turns as a name and its value. */
export function pairsIn(cells: string[]): Pair[] {
  const names = cells.filter((_, index) => index % 2 === 0);
  return names.map((name, index) => [name, cells[2 * index + 1] ?? '']);
}

/** Labels are never hidden, so a name that looks like a value becomes a value of its own. */
export function withSafeName([name, value]: Pair): Pair[] {
  return looksLikeValue(name) ? [name, value].map((cell) => ['', cell]) : [[name, value]];
}
