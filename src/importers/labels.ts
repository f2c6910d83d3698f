import type { TFunction } from 'i18next';

import type english from '../i18n/locales/en.json';

export type Labels = (typeof english)['roles'] & (typeof english)['importLabels'];

/** Looked up once a file: translating for each field would cost more than reading it. */
export function translateLabels(t: TFunction): Labels {
  return { ...t('roles', { returnObjects: true }), ...t('importLabels', { returnObjects: true }) };
}
