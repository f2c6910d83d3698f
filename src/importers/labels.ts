import type { TFunction } from 'i18next';

import type english from '../i18n/locales/en.json';
import type { Role } from '../vault/model/roles';
import type { TemplateName } from '../vault/model/templates';
import { roleLabel } from '../vault/model/templateWords';

export type Labels = (typeof english)['importLabels'] & {
  ofRole(template: TemplateName, role: Role): string;
};

/** Each is looked up once a file: translating for each field would cost more than reading it. */
export function translateLabels(t: TFunction): Labels {
  const known: { [Name in TemplateName]?: { [Key in Role]?: string } } = {};
  return {
    ...t('importLabels', { returnObjects: true }),
    ofRole(template, role) {
      const ofTemplate = (known[template] ??= {});
      return (ofTemplate[role] ??= roleLabel(t, template, role));
    },
  };
}
