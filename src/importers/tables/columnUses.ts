import { columnKey, sortingNamed } from './columnNames';
import type { Row } from './table';
import { isRole, ROLES, type Role } from '../../vault/model/roles';
import type { TemplateName } from '../../vault/model/templates';
import { ROLE_KEYS } from '../roleKeys';
import { assignRoles, guessTemplate } from '../roles';
import { sourceField } from '../sourceItem';

/** What a column is. The note and the tags are among the roles. */
export type ColumnUse = Role | 'title' | 'type' | 'favorite' | 'hidden' | 'leftOut';

export const GENERAL_USES: ColumnUse[] = ['title', 'hidden', 'note', 'tags', 'type', 'leftOut'];

/** The fields on offer. One that several templates share is listed once, and serves them all. */
export const FIELD_USES: { template: TemplateName; roles: Role[] }[] = [
  { template: 'password', roles: ['username', 'password', 'website'] },
  { template: 'pin', roles: ['pin', 'usedFor'] },
  { template: 'card', roles: ['cardNumber', 'cardholder', 'expiry', 'securityCode', 'bank'] },
  { template: 'wifi', roles: ['wifiName', 'wifiPassword'] },
  { template: 'idDocument', roles: ['documentNumber', 'fullName', 'issuer', 'issuedOn'] },
  { template: 'bankAccount', roles: ['accountNumber', 'bankCode'] },
  { template: 'recoveryCodes', roles: ['account', 'recoveryCodes'] },
  { template: 'simCard', roles: ['phone', 'puk'] },
  { template: 'cryptoWallet', roles: ['seedPhrase'] },
  { template: 'softwareLicence', roles: ['licenceKey'] },
];

/** Whether the column's values can be read without revealing them. */
export function isInSight(use: ColumnUse): boolean {
  return use === 'title' || (isRole(use) && !ROLES[use].hidden);
}

/** What each column is by its name alone. The title takes more than a name, so none is one. */
export function usesNamedBy(header: Row): ColumnUse[] {
  const fields = header.map((name) => sourceField(name, '', columnKey(name)));
  // "Name" and "Number" mean one thing beside a card number, and another beside a passport's.
  const roles = assignRoles(fields, guessTemplate(fields));
  return fields.map(
    (field) => sortingNamed(field.label) ?? roles.get(field) ?? closestRole(field.key) ?? 'hidden',
  );
}

/** The role that lists the key earliest. */
function closestRole(key: string): Role | undefined {
  const rankIn = (role: Role): number => ROLE_KEYS[role]?.indexOf(key) ?? -1;
  const roles = (Object.keys(ROLE_KEYS) as Role[]).filter((role) => rankIn(role) !== -1);
  return roles.sort((a, b) => rankIn(a) - rankIn(b))[0];
}

/** A key that gives a field this role, whatever its column is called. */
export function keyOfRole(role: Role): string {
  return ROLE_KEYS[role]?.find((key) => key !== 'number') ?? '';
}
