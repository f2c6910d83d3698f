import { completeTemplate } from './completeTemplate';
import type { Labels } from './labels';
import { assignRoles, guessTemplate, keepsOwnLabel, wifiOptionOf } from './roles';
import { isFilled, type SourceItem, type SourceField } from './sourceItem';
import type { Field, FieldKind } from '../vault/model/entry';
import { ROLES, type Role } from '../vault/model/roles';
import type { TemplateName } from '../vault/model/templates';
import { distinctTags } from '../vault/tags';
import { isFullDate, parseDate } from '../vault/values/dates';
import { toAsciiDigits } from '../vault/values/digits';

export type FieldContent = Pick<Field, 'label' | 'kind' | 'value' | 'hidden' | 'role' | 'file'>;

const ONE_TIME_CODE_KEY = /^(?:login)?t?otp(?:auth|secret|ur[il])?$/;
/** What a spreadsheet's number format makes of a card number: 4,000,056,655,665,556. */
const IN_THOUSANDS = /^\d{1,3}(?:[,.\s]\d{3}){4,}$/;
/** Or 4000056655665556.0. */
const WITH_DECIMALS = /^(\d{12,})[.,]0+$/;
const LONGEST_DATE = 40;

/** Gives an item its template, and its values their roles, kinds and labels. */
export function arrange(
  item: SourceItem,
  labels: Labels,
): { template: TemplateName; fields: FieldContent[] } {
  const given = item.fields.filter(hasValue);
  const template = item.template ?? guessTemplate(given);
  const filled = completeTemplate(given, template);
  const withRole = (field: SourceField, role: Role): FieldContent =>
    templateField(field, role, labels.ofRole(template, role));

  const roles = assignRoles(filled, template);
  const fields: FieldContent[] = [];
  roles.forEach((role, field) => fields.push(withRole(field, role)));
  for (const field of filled) {
    if (roles.has(field)) continue;
    const option = template === 'wifi' && wifiOptionOf(field);
    fields.push(option ? withRole(field, option) : customField(field, labels));
  }
  if (item.note && isFilled(item.note)) {
    const label = labels.ofRole(template, 'note');
    fields.push({ label, value: item.note, role: 'note', ...ROLES.note });
  }
  return { template, fields };
}

/** One field with the item's folders and tags, or none. */
export function tagFields({ folder = '', tags = '' }: SourceItem, labels: Labels): FieldContent[] {
  const value = distinctTags([...folder.split(/[/\\\n]/), ...tags.split(/[,;\n]/)]).join('\n');
  const label = labels.ofRole('other', 'tags');
  return value === '' ? [] : [{ label, value, role: 'tags', ...ROLES.tags }];
}

function hasValue(field: SourceField): boolean {
  // Even a password made of spaces is a password.
  return isFilled(field.value) || (field.value !== '' && isPassword(field));
}

function isPassword(field: SourceField): boolean {
  return field.key.endsWith('password') || field.key.endsWith('passphrase');
}

function templateField(field: SourceField, role: Role, roleLabel: string): FieldContent {
  const template = ROLES[role];
  const label = (keepsOwnLabel(field) && field.label.trim()) || roleLabel;
  const mayHoldToken = role === 'website' && /[@?#]/.test(field.value);
  const hidden = template.hidden || field.isConcealed === true || mayHoldToken;
  const { kind, value } = typedValue(
    template.kind,
    role === 'expiry' ? withCentury(field.value) : field.value,
  );
  // No reminder may be set by a date that could not be read.
  if (template.kind === 'date' && kind !== 'date') return { label, kind, value, hidden };
  if (kind === 'date' && role !== 'expiry' && !isFullDate(value)) {
    // Only an expiry may go without its day. A birthday of 04/03 is not April 2003.
    return { label, kind: 'text', value: field.value, hidden };
  }
  return { label, kind, value, hidden, role };
}

/** A spreadsheet saves the expiry 09/31 as "Sep-31". */
function withCentury(expiry: string): string {
  const [, month, year] = /^\s*([a-z]{3,9})[ /-](\d\d)\s*$/i.exec(expiry) ?? [];
  return (month && parseDate(`${month} 20${year}`)) || expiry;
}

/** Nothing says what a field outside the template holds, so it arrives hidden. */
function customField(field: SourceField, labels: Labels): FieldContent {
  const isNamedAsKey = ONE_TIME_CODE_KEY.test(field.key);
  const name = isNamedAsKey ? labels.oneTimeCode : field.label.trim() || labels.untitled;
  const label = field.section ? `${field.section}: ${name}` : name;
  const content = { label, hidden: true, ...typedValue(customKind(field), field.value) };
  const isKey = isNamedAsKey || field.isOneTimeKey || field.value.startsWith('otpauth://');
  return isKey ? { ...content, role: 'oneTimeKey' } : content;
}

function customKind(field: SourceField): FieldKind {
  // Only an expiry is known to mean a month and a year by something as short as 03/27.
  if (field.isDate && field.value.replace(/\s/g, '').length > 'MM/YY'.length) return 'date';
  return isPassword(field) ? 'password' : 'text';
}

/** A value that does not fit the wanted kind stays text, exactly as it came. */
function typedValue(kind: FieldKind, value: string): Pick<Field, 'kind' | 'value'> {
  if (value.includes('\n')) return { kind: 'multiline', value };
  if (kind === 'date') {
    const date = value.length <= LONGEST_DATE ? parseDate(value) : null;
    return date ? { kind, value: date } : { kind: 'text', value };
  }
  if (kind === 'pin' || kind === 'number') {
    const digits = withoutNumberFormat(toAsciiDigits(value.trim()));
    const fits = kind === 'pin' ? /^\d+$/.test(digits) : /^[\d -]+$/.test(digits);
    return fits ? { kind, value: digits } : { kind: 'text', value };
  }
  return { kind, value };
}

function withoutNumberFormat(number: string): string {
  if (IN_THOUSANDS.test(number)) return number.replace(/\D/g, '');
  return number.replace(WITH_DECIMALS, '$1');
}
