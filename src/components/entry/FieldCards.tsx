import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shownFields, type Entry, type Field } from '../../vault/model/entry';
import { isTagsField, tagsOf } from '../../vault/tags';
import { Badge } from '../ui/feedback/Badge';
import { Notice } from '../ui/feedback/Notice';
import { Card } from '../ui/layout/Card';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';

interface FieldCardsProps {
  entry: Entry;
  renderField: (field: Field) => ReactNode;
}

/** One card for each field that is filled in, and then the tags. */
export function FieldCards({ entry, renderField }: FieldCardsProps): ReactNode {
  const { t } = useTranslation();
  const filled = shownFields(entry);
  const tags = tagsOf({ fields: filled });
  if (filled.length === 0) return <Notice message={t('entry.noValues')} />;

  return (
    <Column gap="sm">
      {filled
        .filter((field) => !isTagsField(field))
        .map((field) => (
          <Card key={field.id}>{renderField(field)}</Card>
        ))}
      {tags.length > 0 && (
        <Row wrap gap="sm" role="list" aria-label={t('roles.tags')}>
          {tags.map((tag) => (
            <Badge key={tag} icon={Tag} tone="accent" label={tag} />
          ))}
        </Row>
      )}
    </Column>
  );
}
