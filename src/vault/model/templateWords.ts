import type { TFunction } from 'i18next';

import type { Field } from './entry';
import type { Role } from './roles';
import { isCategory, TEMPLATES, type TemplateName } from './templates';

export function templateLabel(t: TFunction, name: TemplateName): string {
  return isCategory(name) ? t(`categories.${name}`) : t(`templates.${name}`);
}

/** Some templates have a word of their own for a role, such as "Insurer" for the issuer. */
export function roleLabel(t: TFunction, name: TemplateName, role: Role): string {
  return t(`templateLabels.${name}.${role}`, { defaultValue: t(`roles.${role}`) });
}

/** Whose or which one it is, such as "Tom Reed". Never a hidden value. */
export function nameIn(
  name: TemplateName,
  fields: Pick<Field, 'role' | 'hidden' | 'value'>[],
): string {
  const { namedBy = [] } = TEMPLATES[name];
  const valueOf = (role: Role): string =>
    fields.find((field) => field.role === role && !field.hidden)?.value ?? '';
  const text = namedBy.map(valueOf).join(' ').trim() || valueOf('fullName');
  return text.replace(/\s+/g, ' ').trim();
}
