import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_LOOKS } from './categories';
import { ExpiryBadge } from './ExpiryBadge';
import { formatDate } from '../../i18n/formatDates';
import { shownCategory, type Entry } from '../../vault/model/entry';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { IconTile } from '../ui/text/IconTile';
import { Text } from '../ui/text/Text';

export function EntryHeading({ entry }: { entry: Entry }): ReactNode {
  const { t, i18n } = useTranslation();

  return (
    <Row gap="md">
      <IconTile {...CATEGORY_LOOKS[shownCategory(entry)]} size={52} />
      <Column grow gap="xxs">
        <Row wrap gap="sm">
          <Text variant="subtitle">{t(`categories.${shownCategory(entry)}`)}</Text>
          <ExpiryBadge entry={entry} />
        </Row>
        <Text variant="caption" tone="muted">
          {t('entry.changed', { date: formatDate(entry.updatedAt, i18n.language) })}
        </Text>
      </Column>
    </Row>
  );
}
