import type { BlankField } from './blankFields';
import { looksTheSame, type Draft, type DraftField } from './draft';
import { fold } from '../fold';
import type { FieldKind } from '../model/entry';
import type { Role } from '../model/roles';
import {
  offeredRoles,
  storedTemplate,
  templateOf,
  TEMPLATES,
  type TemplateName,
} from '../model/templates';
import { codesOf } from '../values/codeSplits';

/** The roles whose value means the same under this one, with the best match first. */
const MATCHING_ROLES: Partial<Record<Role, Role[]>> = {
  password: ['wifiPassword', 'secret'],
  wifiPassword: ['password', 'secret'],
  secret: ['password', 'wifiPassword'],
  pin: ['doorCode', 'secret'],
  doorCode: ['pin', 'secret', 'password'],
  licenceKey: ['secret', 'password'],
  cardNumber: ['documentNumber', 'secret'],
  documentNumber: ['cardNumber', 'secret'],
  accountNumber: ['documentNumber', 'secret'],
  recoveryCodes: ['note', 'secret', 'seedPhrase'],
  seedPhrase: ['recoveryCodes', 'note', 'secret'],
  note: ['recoveryCodes', 'seedPhrase', 'secret'],
  cardholder: ['fullName'],
  fullName: ['cardholder'],
  username: ['account'],
  account: ['username'],
  bank: ['issuer'],
  issuer: ['bank'],
};

/** Brings in the template, and carries values to its matching fields. No value is dropped. */
export function withTemplate(draft: Draft, to: TemplateName, blankField: BlankField): Draft {
  const from = templateOf(draft);
  if (from === to) return draft;

  const oldBlanks = offeredRoles(from).map((role) => blankField(from, role));
  const kept = draft.fields.filter(
    (field) => !oldBlanks.some((blank) => looksTheSame(field, blank)),
  );
  const newRoles = assignRoles(kept, from, to, blankField);
  const unplaced = kept.map((field) => {
    const role = newRoles.get(field);
    const hasOwnLabel = !oldBlanks.some(
      (blank) => blank.role === field.role && blank.label === field.label,
    );
    return role ? carried(field, blankField(to, role), hasOwnLabel) : field;
  });

  const starting = TEMPLATES[to].roles.flatMap((role) => {
    const index = unplaced.findIndex((field) => field.role === role);
    return index === -1 ? blankField(to, role) : unplaced.splice(index, 1);
  });
  return {
    ...draft,
    ...storedTemplate(to),
    fields: [...starting, ...unplaced],
  };
}

/** A role goes to the fields that have it, else to one of that label, else to a matching role. */
function assignRoles(
  fields: DraftField[],
  from: TemplateName,
  to: TemplateName,
  blankField: BlankField,
): Map<DraftField, Role> {
  const assigned = new Map<DraftField, Role>();
  const isFree = (role: Role): boolean => ![...assigned.values()].includes(role);

  for (const role of offeredRoles(to)) {
    for (const field of fields) if (field.role === role) assigned.set(field, role);
    const blank = blankField(to, role);
    const handMade = fields.find((field) => !assigned.has(field) && standsFor(blank, field));
    if (handMade && isFree(role)) assigned.set(handMade, role);
  }

  const isPlaced = (field: DraftField): boolean =>
    TEMPLATES[to].roles.some((role) => role === assigned.get(field));
  const filled = fields.filter((field) => field.value !== '' && !isSideNote(field, from));
  for (const role of TEMPLATES[to].roles) {
    for (const match of MATCHING_ROLES[role] ?? []) {
      const field = filled.find((candidate) => candidate.role === match && !isPlaced(candidate));
      if (field && isFree(role)) assigned.set(field, role);
    }
  }
  return assigned;
}

/** True for a hand-made field with the same label, or with an abbreviation from it, such as "IBAN". */
function standsFor(blank: DraftField, field: DraftField): boolean {
  if (field.role) return false;
  const label = field.label.trim();
  const abbreviations: string[] = blank.label.match(/\b[A-Z]{3,}\b/g) ?? [];
  return fold(label) === fold(blank.label) || abbreviations.includes(label.toUpperCase());
}

function isSideNote(field: DraftField, from: TemplateName): boolean {
  return field.role === 'note' && from !== 'note' && codesOf(field).length < 2;
}

function carried(field: DraftField, blank: DraftField, hasOwnLabel: boolean): DraftField {
  const label = hasOwnLabel ? field.label : blank.label;
  // A card's PIN is not the bank's "Telephone PIN".
  if (field.role === blank.role) return field.role === 'pin' ? field : { ...field, label };
  const kind = suits(blank.kind, field) ? blank.kind : field.kind;
  return { ...field, label, kind, role: blank.role, hidden: field.hidden || blank.hidden };
}

/** Letters cannot be corrected on a number pad, and free text in a date would block saving. */
function suits(kind: FieldKind, field: DraftField): boolean {
  if (kind === 'pin' || kind === 'number') return /^[\d ]*$/.test(field.value);
  return kind !== 'date' || field.value === '';
}
