/** Cells that take turns as a name and its value. */
export function pairsIn(cells: string[]): [name: string, value: string][] {
  const names = cells.filter((_, index) => index % 2 === 0);
  return names.map((name, index) => [name, cells[2 * index + 1] ?? '']);
}
