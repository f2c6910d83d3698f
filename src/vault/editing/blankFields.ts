import type { TFunction } from 'i18next';

import type { DraftField } from './draft';
import { ROLES, type Role } from '../model/roles';
import type { TemplateName } from '../model/templates';
import { roleLabel } from '../model/templateWords';

/** Makes the empty field with which a template starts a role. */
export type BlankField = (name: TemplateName, role: Role) => DraftField;

export function blankFieldMaker(t: TFunction, newId: () => string): BlankField {
  return (name, role) => ({
    id: newId(),
    label: roleLabel(t, name, role),
    value: '',
    role,
    ...ROLES[role],
  });
}

/** A template's field that the user asked for under "Add field". */
export function addedField(name: TemplateName, role: Role, blankField: BlankField): DraftField {
  // Nobody adds "Hidden network" to say no.
  return { ...blankField(name, role), value: role === 'wifiHidden' ? 'true' : '' };
}
