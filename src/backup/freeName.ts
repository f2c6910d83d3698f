/** Numbers a file's name if it is taken, as Android would by itself. iOS refuses such a name. */
export function freeName(name: string, taken: readonly string[]): string {
  let free = name;
  for (let number = 1; taken.includes(free); number += 1) {
    free = name.replace(/(\.\w+)?$/, ` (${number})$1`);
  }
  return free;
}
