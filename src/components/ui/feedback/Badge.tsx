import type { ReactNode } from 'react';

import type { Tone } from '../../../constants/colors';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { Row } from '../layout/Row';
import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'muted', icon }: BadgeProps): ReactNode {
  const { colors, washes } = useTheme();
  const styles = useStyles();

  // The outer row keeps the pill as wide as its words, in a column too.
  return (
    <Row style={styles.frame}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: washes[tone] }]}>
        {icon && <Icon icon={icon} size={14} color={colors[tone]} />}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  frame: { maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    paddingVertical: space.xxs,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
  },
}));
