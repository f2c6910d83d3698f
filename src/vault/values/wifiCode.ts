import type { Entry } from '../model/entry';
import { fieldWithRole } from '../model/roles';

/** Far more than a real name and password need, and well within what a QR code holds. */
const MAX_CODE_BYTES = 1000;

/** The text of a QR code that joins the entry's network. Null when it has no such network. */
export function wifiCodeOf(entry: Entry): string | null {
  const name = fieldWithRole(entry, 'wifiName')?.value;
  if (name === undefined) return null;
  const password = fieldWithRole(entry, 'wifiPassword')?.value;

  const code =
    password === undefined
      ? `WIFI:T:nopass;S:${escaped(name)};;`
      : `WIFI:T:WPA;S:${escaped(name)};P:${escaped(password)};;`;
  return new TextEncoder().encode(code).length <= MAX_CODE_BYTES ? code : null;
}

/** Values that look like hex get no quotes around them: an iPhone would take those literally. */
function escaped(text: string): string {
  return text.replace(/[\\;,:"]/g, '\\$&');
}
