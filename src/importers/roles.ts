import {
  CARD_NUMBERS,
  DOCUMENT_NUMBERS,
  ISSUING_PLACES,
  LICENCE_KEYS,
  LICENCE_NUMBERS,
  MEMBER_NUMBERS,
  NETWORK_NAMES,
  NETWORK_PASSWORDS,
  PASSPORT_NUMBERS,
  POLICY_NUMBERS,
  ROLE_KEYS,
  SEED_PHRASES,
  TAX_NUMBERS,
} from './roleKeys';
import { isFilled, keys, type SourceField } from './sourceItem';
import { type Role } from '../vault/model/roles';
import { TEMPLATES, type TemplateName } from '../vault/model/templates';
import { wifiChoiceOf, type WifiOption } from '../vault/values/wifiOptions';

/** Such a name may also stand over a secret, so it gives the role only to one of its choices. */
const WIFI_OPTION_KEYS: [WifiOption, string[]][] = [
  // The last is Dashlane's spelling.
  ['wifiSecurity', keys('security securitytype wirelesssecurity encryption encriptiontype')],
  ['wifiHidden', keys('hidden hiddennetwork')],
];

/** These say more than their role's label does, so the field keeps the source's label. */
const TELLING_KEYS = new Set([
  ...DOCUMENT_NUMBERS,
  ...ISSUING_PLACES,
  ...keysOf('bankCode'),
  ...keys('iban email routerasnetwork routeraspassword'),
]);

const ALL_KEYS = new Set(Object.values(ROLE_KEYS).flat());

function keysOf(role: Role): string[] {
  return ROLE_KEYS[role] ?? [];
}

export function isRoleKey(key: string, role?: Role): boolean {
  return role ? keysOf(role).includes(key) : ALL_KEYS.has(key);
}

export function keepsOwnLabel(field: SourceField): boolean {
  return TELLING_KEYS.has(field.key);
}

/** The first template for which an item has one of these keys is the item's. */
const TEMPLATE_SIGNS: [TemplateName, string[]][] = [
  ['card', CARD_NUMBERS],
  ['wifi', [...NETWORK_NAMES, ...NETWORK_PASSWORDS]],
  ['cryptoWallet', SEED_PHRASES],
  ['password', keysOf('password')],
  ['passport', PASSPORT_NUMBERS],
  ['drivingLicence', LICENCE_NUMBERS],
  ['taxNumber', TAX_NUMBERS],
  ['idDocument', DOCUMENT_NUMBERS],
  ['insurance', POLICY_NUMBERS],
  ['bankAccount', ['iban', ...keysOf('bankCode')]],
  ['membership', MEMBER_NUMBERS],
  ['softwareLicence', LICENCE_KEYS],
  ['recoveryCodes', keysOf('recoveryCodes')],
  ['simCard', keysOf('puk')],
  ['pin', keysOf('pin')],
  ['password', [...keysOf('username'), ...keysOf('website')]],
];

/** For an item whose source has no types, such as KeePass or a spreadsheet. */
export function guessTemplate(fields: SourceField[]): TemplateName {
  const has = (wanted: string[]): boolean => fields.some((field) => wanted.includes(field.key));
  if (has(['number']) && has(['cvv', 'cvc', 'securitycode'])) return 'card';
  const [template] = TEMPLATE_SIGNS.find(([, signs]) => has(signs)) ?? [];
  return template ?? (fields.length === 0 ? 'note' : 'other');
}

/** An identity is a set of personal details. It is a document only if it holds a document's number. */
export function identityTemplate(fields: SourceField[]): TemplateName {
  const hasNumber = fields.some(
    ({ key, value }) => DOCUMENT_NUMBERS.includes(key) && isFilled(value),
  );
  return hasNumber ? 'idDocument' : 'other';
}

/** The fields that fill the template, in its order. */
export function assignRoles(fields: SourceField[], template: TemplateName): Map<SourceField, Role> {
  const firstByKey = new Map<string, SourceField>();
  for (const field of fields) {
    if (!firstByKey.has(field.key)) firstByKey.set(field.key, field);
  }

  const roles = new Map<SourceField, Role>();
  const { roles: starting, further = [] } = TEMPLATES[template];
  // Other apps rarely say where in a passport's name the surname begins.
  const extra: Role[] = template === 'passport' ? ['fullName'] : [];
  for (const role of starting.concat(extra, further)) {
    const key = keysOf(role).find((candidate) => firstByKey.has(candidate));
    const field = key && firstByKey.get(key);
    if (field && !roles.has(field)) roles.set(field, role);
  }
  return roles;
}

export function wifiOptionOf({ key, value }: SourceField): WifiOption | undefined {
  const [role] = WIFI_OPTION_KEYS.find(([, names]) => names.includes(key)) ?? [];
  return wifiChoiceOf({ role, value }) ? role : undefined;
}

export function isNetworkKey(key: string): boolean {
  return NETWORK_NAMES.includes(key) || NETWORK_PASSWORDS.includes(key);
}
