import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Mark } from './Mark';
import { BAR_GROWTH_LIMIT } from '../../constants/typography';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { Text } from '../ui/text/Text';

export function BrandRow(): ReactNode {
  const { t } = useTranslation();

  return (
    <Row gap="md">
      <Mark size={44} />
      <Column grow>
        <Text variant="subtitle" maxFontSizeMultiplier={BAR_GROWTH_LIMIT}>
          {t('app.name')}
        </Text>
        <Text variant="mono" tone="muted" maxFontSizeMultiplier={BAR_GROWTH_LIMIT}>
          {t('app.tagline')}
        </Text>
      </Column>
    </Row>
  );
}
