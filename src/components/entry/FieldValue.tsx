import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../contexts/ThemeContext';
import { formatDate, formatMonth } from '../../i18n/formatDates';
import type { Field } from '../../vault/model/entry';
import { groupCardNumber } from '../../vault/values/cards';
import { isFullDate, parseDate } from '../../vault/values/dates';
import { isProse, printedMonth, textToCopy } from '../../vault/values/fieldText';
import { groupIban, ibanOf } from '../../vault/values/iban';
import { isSeedPhrase, seedWords } from '../../vault/values/seedPhrase';
import { wifiChoiceOf } from '../../vault/values/wifiOptions';
import { Row } from '../ui/layout/Row';
import { ProseText } from '../ui/text/ProseText';
import { SecretText } from '../ui/text/SecretText';
import { Text } from '../ui/text/Text';
import { SeedWords } from '../values/SeedWords';

export function FieldValue({ field }: { field: Field }): ReactNode {
  const { t, i18n } = useTranslation();
  const { space } = useTheme();
  const { kind, role, value } = field;

  if (kind === 'date' && isFullDate(value))
    return <ProseText>{formatDate(value, i18n.language)}</ProseText>;
  // Alone, 03/12 could be read as a day.
  if (kind === 'date' && parseDate(value) === value) {
    return (
      <Row wrap style={{ columnGap: space.sm }}>
        <SecretText>{printedMonth(value)}</SecretText>
        <Text variant="caption" tone="muted">
          {formatMonth(value, i18n.language)}
        </Text>
      </Row>
    );
  }

  const iban = ibanOf(field);
  if (iban) return <SecretText>{groupIban(iban)}</SecretText>;
  const choice = wifiChoiceOf(field);
  // An imported "WPA3" says more than the name of its choice does.
  if (choice && choice !== 'WPA') return <ProseText>{t(`wifi.choices.${choice}`)}</ProseText>;
  if (isSeedPhrase(field)) return <SeedWords words={seedWords(value)} />;
  if (isProse(field)) return <ProseText isNote={kind === 'multiline'}>{value}</ProseText>;
  return (
    <SecretText>{role === 'cardNumber' ? groupCardNumber(value) : textToCopy(field)}</SecretText>
  );
}
