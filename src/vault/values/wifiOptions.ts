import type { Field } from '../model/entry';

/** What the editor stores for each option, in every language. */
export const WIFI_CHOICES = {
  wifiSecurity: ['WPA', 'WEP', 'none'],
  wifiHidden: ['true', 'false'],
} as const;

export type WifiOption = keyof typeof WIFI_CHOICES;
export type WifiChoice = (typeof WIFI_CHOICES)[WifiOption][number];

/** How other apps write each choice, such as 1Password's "wpa2p" and Dashlane's "unsecured". */
const SPELLINGS: Record<WifiChoice, RegExp> = {
  WPA: /^wpa(?:[\s/_-]|wpa|[123]|psk|personal|enterprise)*[pe]?$/i,
  WEP: /^wep(?:[\s_-]?(?:40|64|104|128))?$/i,
  none: /^(?:none|open|nopass|unsecured)$/i,
  true: /^(?:true|yes|1)$/i,
  false: /^(?:false|no|0)$/i,
};

export function isWifiOption(role: string | undefined): role is WifiOption {
  return role === 'wifiSecurity' || role === 'wifiHidden';
}

/** Undefined for any other field, and for text that names none of the option's choices. */
export function wifiChoiceOf({
  role,
  value,
}: Pick<Field, 'role' | 'value'>): WifiChoice | undefined {
  if (!isWifiOption(role)) return undefined;
  return WIFI_CHOICES[role].find((choice) => SPELLINGS[choice].test(value.trim()));
}
