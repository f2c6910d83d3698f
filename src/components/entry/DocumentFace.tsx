import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiryBadge } from './ExpiryBadge';
import { useRevealedIds } from './RevealedFields';
import { looksOf } from './templateLooks';
import { wash, washOver } from '../../constants/colors';
import { useTheme } from '../../contexts/ThemeContext';
import type { Entry } from '../../vault/model/entry';
import { templateOf } from '../../vault/model/templates';
import { templateLabel } from '../../vault/model/templateWords';
import { dateInWords } from '../../vault/rowWords';
import { isFullDate } from '../../vault/values/dates';
import { documentFaceOf } from '../../vault/values/faces';
import { Card } from '../ui/layout/Card';
import { Row } from '../ui/layout/Row';
import { Icon } from '../ui/text/Icon';
import { Text } from '../ui/text/Text';

/** What a document is, whose it is and how long it is valid. */
export function DocumentFace({ entry }: { entry: Entry }): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors, hues } = useTheme();
  const { icon, hue } = looksOf(entry);
  const { origin, holder, validUntil } = documentFaceOf(entry, useRevealedIds());
  const kind = [templateLabel(t, templateOf(entry)), origin].filter(Boolean).join(' · ');
  const tint = { backgroundColor: washOver(hues[hue], colors.page), borderColor: wash(hues[hue]) };

  function validity(date: string): string {
    const words = dateInWords(date, i18n.language);
    return isFullDate(date)
      ? t('entry.validUntilDay', { date: words })
      : t('entry.validUntilMonth', { month: words });
  }

  return (
    <Card gap="xs" style={tint}>
      <Row gap="md" justify="space-between">
        <Text variant="overline" tone="secondary" numberOfLines={3}>
          {kind}
        </Text>
        <Icon icon={icon} size={28} color={hues[hue]} />
      </Row>
      {!!holder && (
        <Text variant="title" numberOfLines={3}>
          {holder}
        </Text>
      )}
      <Row wrap gap="sm">
        {!!validUntil && <Text tone="secondary">{validity(validUntil)}</Text>}
        <ExpiryBadge isUndated entry={entry} />
      </Row>
    </Card>
  );
}
