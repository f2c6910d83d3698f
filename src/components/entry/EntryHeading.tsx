import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiryBadge } from './ExpiryBadge';
import { TEMPLATE_LOOKS } from './templateLooks';
import { formatDate } from '../../i18n/formatDates';
import { type Entry } from '../../vault/model/entry';
import { templateOf } from '../../vault/model/templates';
import { templateLabel } from '../../vault/model/templateWords';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { IconTile } from '../ui/text/IconTile';
import { Text } from '../ui/text/Text';

export function EntryHeading({ entry }: { entry: Entry }): ReactNode {
  const { t, i18n } = useTranslation();

  return (
    <Row gap="md">
      <IconTile {...TEMPLATE_LOOKS[templateOf(entry)]} size={52} />
      <Column grow gap="xxs">
        <Row wrap gap="sm">
          <Text variant="subtitle">{templateLabel(t, templateOf(entry))}</Text>
          <ExpiryBadge entry={entry} />
        </Row>
        <Text variant="caption" tone="muted">
          {t('entry.changed', { date: formatDate(entry.updatedAt, i18n.language) })}
        </Text>
      </Column>
    </Row>
  );
}
