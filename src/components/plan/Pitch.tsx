import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Benefit } from './Benefit';
import { TABLET } from '../../constants/layout';
import { useServices } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { Mark } from '../brand/Mark';
import { TEMPLATE_LOOKS } from '../entry/templateLooks';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { IconTile } from '../ui/text/IconTile';
import { Text } from '../ui/text/Text';

/** In a shorter window, each of these would push the benefits out of sight. */
const MIN_HEIGHT = { picture: 820, largeHeadline: 720 };

interface PitchProps {
  title: string;
  /** Goes at the end, next to the footer. */
  children: ReactNode;
}

/** What the paid plan adds, and what never depends on it. */
export function Pitch({ title, children }: PitchProps): ReactNode {
  const { t } = useTranslation();
  const canSync = useServices().api !== null;
  const { isTablet } = useTheme();
  // A tablet draws everything larger, so the same height holds less.
  const height = useWindowDimensions().height / (isTablet ? TABLET.spaceScale : 1);
  const isShort = height < MIN_HEIGHT.largeHeadline;

  return (
    <Column gap={isShort ? 'lg' : 'xl'} style={{ flexGrow: 1 }}>
      {height >= MIN_HEIGHT.picture && (
        <Row gap="sm" justify="center">
          <IconTile {...TEMPLATE_LOOKS.wifi} size={36} />
          <IconTile {...TEMPLATE_LOOKS.password} size={48} />
          <Mark size={68} />
          <IconTile {...TEMPLATE_LOOKS.idDocument} size={48} />
          <IconTile {...TEMPLATE_LOOKS.note} size={36} />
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
      <Column gap="md" style={{ flexGrow: 1 }}>
        <Benefit name="entries" />
        {canSync && <Benefit name="sync" />}
        <Benefit name="analysis" />
      </Column>
      {children}
    </Column>
  );
}
