import { wifiChoiceOf, type WifiChoice } from './wifiOptions';
import { fitsQrCode } from '../../lib/qrModules';
import type { Entry } from '../model/entry';
import { fieldWithRole } from '../model/roles';

/** The text of a QR code that joins the entry's network. Null when it has no such network. */
export function wifiCodeOf(entry: Entry): string | null {
  const name = fieldWithRole(entry, 'wifiName')?.value;
  if (name === undefined) return null;
  const password = passwordInWifiCode(entry);
  const type = securityOf(entry) === 'WEP' ? 'WEP' : 'WPA';
  const hidden = isHiddenNetwork(entry) ? 'H:true;' : '';

  const code =
    password === undefined
      ? `WIFI:T:nopass;S:${escaped(name)};${hidden};`
      : `WIFI:T:${type};S:${escaped(name)};P:${escaped(password)};${hidden};`;
  return fitsQrCode(code) ? code : null;
}

export function passwordInWifiCode(entry: Entry): string | undefined {
  if (securityOf(entry) === 'none') return undefined;
  // Version 1 left the role as it was when a Password entry was changed to Wi-Fi.
  const carriedOver = entry.category === 'wifi' ? fieldWithRole(entry, 'password') : undefined;
  return (fieldWithRole(entry, 'wifiPassword') ?? carriedOver)?.value;
}

/** Version 1 imported the type with no role, under whatever name its source gave it. */
function securityOf(entry: Entry): WifiChoice | undefined {
  const field = fieldWithRole(entry, 'wifiSecurity');
  if (field) return wifiChoiceOf(field);
  return entry.fields
    .filter(({ role }) => !role)
    .map(({ value }) => wifiChoiceOf({ role: 'wifiSecurity', value }))
    .find((choice) => choice === 'WEP');
}

/** Version 1 imported this with no role too, from a column "hidden". */
function isHiddenNetwork(entry: Entry): boolean {
  const field =
    fieldWithRole(entry, 'wifiHidden') ??
    entry.fields.find(({ label, role }) => !role && /^hidden(?: network)?$/i.test(label));
  return wifiChoiceOf({ role: 'wifiHidden', value: field?.value ?? '' }) === 'true';
}

/** Values that look like hex get no quotes around them: an iPhone would take those literally. */
function escaped(text: string): string {
  return text.replace(/[\\;,:"]/g, '\\$&');
}
