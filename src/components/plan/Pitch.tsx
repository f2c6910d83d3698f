import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Benefit } from './Benefit';
import { useServices } from '../../contexts/AppContext';
import { Mark } from '../brand/Mark';
import { CATEGORY_LOOKS } from '../entry/categories';
import { Column } from '../ui/Column';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** In a shorter window the picture would push the plans out of sight. */
const MIN_HEIGHT_FOR_PICTURE = 820;

/** What the paid plan adds, and what never depends on it. */
export function Pitch({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const canSync = useServices().api !== null;
  const { height } = useWindowDimensions();

  return (
    <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
      {height >= MIN_HEIGHT_FOR_PICTURE && (
        <Row gap="sm" justify="center">
          <IconTile {...CATEGORY_LOOKS.wifi} size={36} />
          <IconTile {...CATEGORY_LOOKS.password} size={48} />
          <Mark size={68} />
          <IconTile {...CATEGORY_LOOKS.idDocument} size={48} />
          <IconTile {...CATEGORY_LOOKS.note} size={36} />
        </Row>
      )}
      <Column gap="xs">
        <Text variant="overline" tone="accent" align="center">
          {t('plan.pro')}
        </Text>
        <Text variant="display" align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {t('paywall.promise')}
        </Text>
      </Column>
      <Column gap="md">
        <Benefit name="entries" />
        {canSync && <Benefit name="sync" />}
        <Benefit name="analysis" />
      </Column>
    </Column>
  );
}
