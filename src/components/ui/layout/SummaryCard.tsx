import type { ReactNode } from 'react';

import { Card } from './Card';
import { Row } from './Row';
import { useTheme } from '../../../contexts/ThemeContext';
import { Badge, type BadgeProps } from '../feedback/Badge';
import { Meter, type MeterSegment } from '../feedback/Meter';
import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';

interface SummaryCardProps {
  icon: IconComponent;
  label: string;
  figure: string;
  pill?: string | BadgeProps;
  segments?: readonly MeterSegment[];
  children?: ReactNode;
}

export function SummaryCard({
  icon,
  label,
  figure,
  pill,
  segments,
  children,
}: SummaryCardProps): ReactNode {
  const { colors } = useTheme();
  const badge = typeof pill === 'string' ? { label: pill } : pill;

  return (
    <Card gap="sm">
      <Row wrap gap="sm" justify="space-between">
        <Row gap="sm" style={{ flexShrink: 1 }}>
          <Icon icon={icon} size={18} color={colors.accent} />
          <Text variant="label" tone="secondary">
            {label}
          </Text>
        </Row>
        {badge && <Badge {...badge} />}
      </Row>
      <Text variant="display" role={undefined}>
        {figure}
      </Text>
      {segments && <Meter aria-hidden label={label} segments={segments} />}
      {children}
    </Card>
  );
}
