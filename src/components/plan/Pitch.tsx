import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Benefit } from './Benefit';
import { useServices } from '../../contexts/AppContext';
import { Mark } from '../brand/Mark';
import { CATEGORY_LOOKS } from '../entry/categories';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { IconTile } from '../ui/text/IconTile';
import { Text } from '../ui/text/Text';

/** In a shorter window, each of these would push the plans out of sight. */
const MIN_HEIGHT = { picture: 820, benefitsFirst: 720 };

interface PitchProps {
  title: string;
  /** The plans, or what stands in for them. */
  children: ReactNode;
}

/** What the paid plan adds, and what never depends on it. */
export function Pitch({ title, children }: PitchProps): ReactNode {
  const { t } = useTranslation();
  const canSync = useServices().api !== null;
  const { height } = useWindowDimensions();
  const isShort = height < MIN_HEIGHT.benefitsFirst;

  return (
    <Column gap={isShort ? 'lg' : 'xl'} style={{ flexGrow: 1 }}>
      {height >= MIN_HEIGHT.picture && (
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
        <Text variant={isShort ? 'title' : 'display'} align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {t('paywall.promise')}
        </Text>
      </Column>
      {isShort && children}
      <Column gap="md" style={{ flexGrow: 1 }}>
        <Benefit name="entries" />
        {canSync && <Benefit name="sync" />}
        <Benefit name="analysis" />
      </Column>
      {!isShort && children}
    </Column>
  );
}
