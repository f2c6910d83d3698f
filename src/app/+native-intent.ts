/** A link from another app may open Innerpocket, but never steer it or close an editor. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
