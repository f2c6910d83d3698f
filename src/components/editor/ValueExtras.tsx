import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodesPreview } from './CodesPreview';
import type { DraftField } from '../../vault/editing/draft';
import { failsCheckDigit } from '../../vault/values/cards';
import { Text } from '../ui/text/Text';

interface ValueExtrasProps {
  field: DraftField;
  isMasked: boolean;
  onChangeValue: (value: string) => void;
}

/** What stands under an input whose value the app understands. */
export function ValueExtras({ field, isMasked, onChangeValue }: ValueExtrasProps): ReactNode {
  const { t } = useTranslation();
  const { role, value } = field;

  if (role === 'cardNumber' && failsCheckDigit(value))
    return (
      <Text variant="caption" tone="muted">
        {t('editor.checkDigit')}
      </Text>
    );
  if (role === 'recoveryCodes' && (!isMasked || value === ''))
    return <CodesPreview text={value} onPaste={onChangeValue} />;
  return null;
}
