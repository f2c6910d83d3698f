import type { ReactNode } from 'react';

import { ICON_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Column } from '../ui/layout/Column';
import { Divider } from '../ui/layout/Divider';
import { Row } from '../ui/layout/Row';
import { Icon, type IconComponent } from '../ui/text/Icon';
import { Text } from '../ui/text/Text';

interface BenefitRowProps {
  icon: IconComponent;
  title: string;
  message: string;
}

export function BenefitRow({ icon, title, message }: BenefitRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Column gap="lg">
      <Divider />
      <Row accessible gap="md" align="flex-start">
        <Icon icon={icon} size={ICON_SIZE.large} color={colors.accent} />
        <Column grow gap="xxs">
          <Text variant="subtitle">{title}</Text>
          <Text tone="muted">{message}</Text>
        </Column>
      </Row>
    </Column>
  );
}
