import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/formatDates';
import type { Field } from '../../vault/model/entry';
import { groupCardNumber } from '../../vault/values/cards';
import { isFullDate } from '../../vault/values/dates';
import { isProse, textToCopy } from '../../vault/values/fieldText';
import { ProseText } from '../ui/text/ProseText';
import { SecretText } from '../ui/text/SecretText';

export function FieldValue({ field }: { field: Field }): ReactNode {
  const { i18n } = useTranslation();
  const { kind, role, value } = field;

  if (kind === 'date' && isFullDate(value))
    return <ProseText>{formatDate(value, i18n.language)}</ProseText>;
  if (isProse(field)) return <ProseText isNote={kind === 'multiline'}>{value}</ProseText>;
  return (
    <SecretText>{role === 'cardNumber' ? groupCardNumber(value) : textToCopy(field)}</SecretText>
  );
}
