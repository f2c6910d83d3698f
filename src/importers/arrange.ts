import { completeTemplate } from './completeTemplate';
import type { Labels } from './labels';
import { assignRoles, guessCategory, keepsOwnLabel, wifiOptionOf } from './roles';
import { isFilled, type SourceItem, type SourceField } from './sourceItem';
import type { Category, Field, FieldKind } from '../vault/model/entry';
import { ROLES, type Role } from '../vault/model/roles';
import { isFullDate, parseDate } from '../vault/values/dates';
import { toAsciiDigits } from '../vault/values/digits';

export type FieldContent = Pick<Field, 'label' | 'kind' | 'value' | 'hidden' | 'role'>;

const ONE_TIME_CODE_KEY = /^(?:login)?t?otp(?:auth|secret|ur[il])?$/;
const LONGEST_DATE = 40;

/** Gives an item its category, and its values their roles, kinds and labels. */
export function arrange(
  item: SourceItem,
  labels: Labels,
): { category: Category; fields: FieldContent[] } {
  const given = item.fields.filter(hasValue);
  const category = item.category ?? guessCategory(given);
  const filled = completeTemplate(given, category);

  const roles = assignRoles(filled, category);
  const fields: FieldContent[] = [];
  roles.forEach((role, field) => fields.push(templateField(field, role, labels)));
  for (const field of filled) {
    if (roles.has(field)) continue;
    const option = category === 'wifi' && wifiOptionOf(field);
    fields.push(option ? templateField(field, option, labels) : customField(field, labels));
  }
  if (item.note && isFilled(item.note)) {
    const note = { ...ROLES.note, label: labels.note, value: item.note };
    fields.push(category === 'note' ? { ...note, role: 'note' } : note);
  }
  return { category, fields: category === 'card' ? fields : fields.map(monthAsText) };
}

/** Only a card's date may go without a day. An expiry that is text still sets its reminder. */
function monthAsText(field: FieldContent): FieldContent {
  const isMonth = field.kind === 'date' && field.value !== '' && !isFullDate(field.value);
  return isMonth ? { ...field, kind: 'text' } : field;
}

/** The folder and tags stay visible, so that a search finds them. */
export function filingFields(item: SourceItem, labels: Labels): FieldContent[] {
  return (['folder', 'tags'] as const).flatMap((name) => {
    const value = item[name]?.trim();
    return value ? { label: labels[name], hidden: false, ...typedValue('text', value) } : [];
  });
}

function hasValue(field: SourceField): boolean {
  // Even a password made of spaces is a password.
  return isFilled(field.value) || (field.value !== '' && isPassword(field));
}

function isPassword(field: SourceField): boolean {
  return field.key.endsWith('password') || field.key.endsWith('passphrase');
}

function templateField(field: SourceField, role: Role, labels: Labels): FieldContent {
  const template = ROLES[role];
  const label = (keepsOwnLabel(field) && field.label.trim()) || labels[role];
  const mayHoldToken = role === 'website' && /[@?#]/.test(field.value);
  const hidden = template.hidden || field.isConcealed === true || mayHoldToken;
  const { kind, value } = typedValue(template.kind, field.value);
  // No reminder may be set by a date that could not be read.
  if (template.kind === 'date' && kind !== 'date') return { label, kind, value, hidden };
  return { label, kind, value, hidden, role };
}

/** Nothing says what a field outside the template holds, so it arrives hidden. */
function customField(field: SourceField, labels: Labels): FieldContent {
  const isNamedAsKey = ONE_TIME_CODE_KEY.test(field.key);
  const name = isNamedAsKey ? labels.oneTimeCode : field.label.trim() || labels.untitled;
  const label = field.section ? `${field.section}: ${name}` : name;
  const content = { label, hidden: true, ...typedValue(customKind(field), field.value) };
  return isNamedAsKey || field.isOneTimeKey ? { ...content, role: 'oneTimeKey' } : content;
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
    const digits = toAsciiDigits(value.trim());
    const fits = kind === 'pin' ? /^\d+$/.test(digits) : /^[\d -]+$/.test(digits);
    return fits ? { kind, value: digits } : { kind: 'text', value };
  }
  return { kind, value };
}
