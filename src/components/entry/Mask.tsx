import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SecretText } from '../ui/text/SecretText';

/** Always the same length, so that it gives nothing away. */
export const MASK = '••••••••';

export function Mask(): ReactNode {
  const { t } = useTranslation();
  return <SecretText aria-label={t('entry.hiddenValue')}>{MASK}</SecretText>;
}
