import type { TFunction } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ICON_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { Field } from '../../vault/model/entry';
import { failsCheckDigit } from '../../vault/values/cards';
import { ibanDoubt } from '../../vault/values/iban';
import { seedDoubt } from '../../vault/values/seedPhrase';
import { Row } from '../ui/layout/Row';
import { Icon } from '../ui/text/Icon';
import { Text } from '../ui/text/Text';

type Value = Pick<Field, 'role' | 'value'>;

/** Says, without quoting it, why a value may be mistyped. Nothing shows if it passes its check. */
export function ValueHint({ field }: { field: Value }): ReactNode {
  const { t } = useTranslation();
  const { colors, space } = useTheme();
  const hint = hintFor(field, t);
  if (!hint) return null;

  return (
    <Row gap="xs" align="flex-start" style={{ paddingTop: space.xs }}>
      <Icon icon={Info} size={ICON_SIZE.small} color={colors.warning} />
      <Text variant="caption" tone="secondary">
        {hint}
      </Text>
    </Row>
  );
}

function hintFor({ role, value }: Value, t: TFunction): string | null {
  if (role === 'cardNumber') return failsCheckDigit(value) ? t('editor.checkDigit') : null;
  if (role === 'accountNumber') return ibanHint(value, t);
  return role === 'seedPhrase' ? seedHint(value, t) : null;
}

function ibanHint(value: string, t: TFunction): string | null {
  const doubt = ibanDoubt(value);
  if (doubt?.kind === 'short') return t('iban.short', { typed: doubt.typed, total: doubt.total });
  return doubt && t('iban.checkDigits');
}

function seedHint(value: string, t: TFunction): string | null {
  const doubt = seedDoubt(value);
  if (doubt?.kind === 'unlisted')
    return t('seed.unlisted', { positions: doubt.positions.join(', ') });
  if (doubt?.kind === 'length') return t('seed.length', { length: doubt.length });
  return doubt && t('seed.checksum');
}
