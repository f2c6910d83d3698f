import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Change } from '../../vault/history/changes';
import { isOnlyFile } from '../../vault/model/entry';
import { templateLabel } from '../../vault/model/templateWords';
import { FieldView } from '../entry/FieldView';
import { RevealedFields } from '../entry/RevealedFields';
import { FileLine } from '../files/FileLine';
import { Badge } from '../ui/feedback/Badge';
import { Card } from '../ui/layout/Card';
import { Column } from '../ui/layout/Column';
import { ProseText } from '../ui/text/ProseText';
import { Text } from '../ui/text/Text';
import { ColorValue } from '../values/ColorValue';

const BADGES = {
  changed: { icon: Pencil, tone: 'accent' },
  added: { icon: Plus, tone: 'success' },
  removed: { icon: Minus, tone: 'danger' },
} as const;

/** One difference between a version and the next, with what it became. */
export function ChangeCard({ change }: { change: Change }): ReactNode {
  const { t } = useTranslation();
  const badge = 'field' in change ? change.kind : 'changed';

  function asNew(label: string): string {
    return t('history.newValue', { label });
  }

  function outcome(): ReactNode {
    if ('field' in change && isOnlyFile(change.field)) return <FileLine field={change.field} />;
    switch (change.kind) {
      case 'title':
        return (
          <Detail label={asNew(t('editor.title'))}>
            <ProseText>{change.title}</ProseText>
          </Detail>
        );
      case 'category':
        return (
          <Detail label={asNew(t('editor.category'))}>
            <ProseText>{templateLabel(t, change.template)}</ProseText>
          </Detail>
        );
      case 'color':
        return (
          <Detail label={asNew(t('editor.color'))}>
            <ColorValue color={change.color} />
          </Detail>
        );
      case 'changed':
        return <FieldView field={{ ...change.field, label: asNew(change.field.label) }} />;
      case 'added':
        return <FieldView field={change.field} />;
      case 'removed':
        return <ProseText>{change.field.label}</ProseText>;
    }
  }

  return (
    <Card gap="sm">
      <Badge {...BADGES[badge]} label={t(`history.${badge}`)} />
      <RevealedFields>{outcome()}</RevealedFields>
    </Card>
  );
}

function Detail({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="xxs">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
    </Column>
  );
}
