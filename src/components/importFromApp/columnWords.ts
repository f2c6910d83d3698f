import type { TFunction } from 'i18next';

import type { ColumnUse } from '../../importers/tables/columnUses';
import { shorten } from '../../vault/model/limits';
import { isRole } from '../../vault/model/roles';

const EXCERPT_LENGTH = 80;

export function labelOfUse(t: TFunction, use: ColumnUse): string {
  return isRole(use) ? t(`roles.${use}`) : t(`importColumns.uses.${use}`);
}

/** The start of a text, on one line. */
export function excerpt(text: string): string {
  // The text may be megabytes long.
  return shorten(text.slice(0, 4 * EXCERPT_LENGTH).replace(/\s+/g, ' '), EXCERPT_LENGTH);
}
