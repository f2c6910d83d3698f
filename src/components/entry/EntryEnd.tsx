import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/formatDates';
import { shownFields, type Entry } from '../../vault/model/entry';
import { tagsOf } from '../../vault/tags';
import { Badge } from '../ui/feedback/Badge';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { Text } from '../ui/text/Text';

/** An entry's tags, and when it last changed. */
export function EntryEnd({ entry }: { entry: Entry }): ReactNode {
  const { t, i18n } = useTranslation();
  const tags = tagsOf({ fields: shownFields(entry) });

  return (
    <Column gap="md">
      {tags.length > 0 && (
        <Row wrap gap="sm" justify="center" role="list" aria-label={t('roles.tags')}>
          {tags.map((tag) => (
            <Badge key={tag} icon={Tag} label={tag} />
          ))}
        </Row>
      )}
      <Text variant="caption" tone="muted" align="center">
        {t('entry.changed', { date: formatDate(entry.updatedAt, i18n.language) })}
      </Text>
    </Column>
  );
}
