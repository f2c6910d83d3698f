import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shownFields, type Entry, type Field } from '../../vault/model/entry';
import { Notice } from '../ui/feedback/Notice';
import { Card } from '../ui/layout/Card';
import { Column } from '../ui/layout/Column';

interface FieldCardsProps {
  entry: Entry;
  renderField: (field: Field) => ReactNode;
}

/** One card for each field that is filled in. */
export function FieldCards({ entry, renderField }: FieldCardsProps): ReactNode {
  const { t } = useTranslation();
  const filled = shownFields(entry);
  if (filled.length === 0) return <Notice message={t('entry.noValues')} />;

  return (
    <Column gap="sm">
      {filled.map((field) => (
        <Card key={field.id}>{renderField(field)}</Card>
      ))}
    </Column>
  );
}
