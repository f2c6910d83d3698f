import type { ReactNode } from 'react';

import { ICON_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { Icon, type IconComponent } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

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
