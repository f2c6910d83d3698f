import type { TFunction } from 'i18next';

import type { KeptVersion } from '../../vault/storage/keptVersions';

export function titleOf({ entry }: KeptVersion, t: TFunction): string {
  return entry?.title ?? t('history.damagedTitle');
}
