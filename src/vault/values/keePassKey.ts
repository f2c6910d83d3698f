import type { Entry, Field } from '../model/entry';

const KEEPASS_LABEL = 'TimeOtp-Secret-Base32';
const KEEPASSXC_LABEL = 'TOTP Seed';

/** KeePass, and KeePassXC in older files, keep a one-time code key's settings in fields beside it. */
export const KEEPASS_KEY_LABELS = [KEEPASS_LABEL, KEEPASSXC_LABEL];

/** The field's key, as an address if other fields of the entry hold its settings. */
export function keyWithSettings(entry: Entry, { label, value }: Field): string {
  const settings = Object.entries(settingsFor(label, entry))
    .filter(([, setting]) => setting)
    .map(([name, setting]) => `&${name}=${setting}`);
  if (settings.length === 0) return value;
  return `otpauth://totp/?secret=${value.replace(/\s/g, '')}${settings.join('')}`;
}

function settingsFor(keyLabel: string, { fields }: Entry): Record<string, string | undefined> {
  const valueOf = (name: string): string | undefined =>
    fields.find(({ label }) => label === name)?.value.trim();

  if (keyLabel === KEEPASS_LABEL) {
    return {
      period: valueOf('TimeOtp-Period'),
      digits: valueOf('TimeOtp-Length'),
      algorithm: valueOf('TimeOtp-Algorithm')?.replace('HMAC-SHA-', 'SHA'),
    };
  }
  if (keyLabel !== KEEPASSXC_LABEL) return {};
  const [period, digits] = valueOf('TOTP Settings')?.split(';') ?? [];
  return { period, digits };
}
