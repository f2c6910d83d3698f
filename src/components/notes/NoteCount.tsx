import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_VALUE_LENGTH } from '../../vault/model/limits';
import { Text } from '../ui/text/Text';

const COUNT_FROM = 0.9 * MAX_VALUE_LENGTH;

/** Shows only near the limit. */
export function NoteCount({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const used = Array.from(text).length;
  if (used < COUNT_FROM) return null;
  const isOver = used > MAX_VALUE_LENGTH;

  return (
    <Text variant="label" align="end" tone={isOver ? 'danger' : 'muted'}>
      {t(isOver ? 'notes.countOver' : 'notes.count', { used, limit: MAX_VALUE_LENGTH })}
    </Text>
  );
}
