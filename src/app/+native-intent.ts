/** A link from another app may open Innerpocket, but never steer it. */
export function redirectSystemPath(): string {
  return '/';
}
