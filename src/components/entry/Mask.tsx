import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SecretText } from '../ui/text/SecretText';
import { LargeCode } from '../values/LargeCode';

/** Always the same length, so that it gives nothing away. */
export const MASK = '••••••••';

export function Mask({ isLarge }: { isLarge?: boolean }): ReactNode {
  const { t } = useTranslation();
  const Dots = isLarge ? LargeCode : SecretText;

  return (
    <Dots aria-label={t('entry.hiddenValue')} numberOfLines={1} ellipsizeMode="clip">
      {MASK}
    </Dots>
  );
}
