import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Touchable } from './Touchable';
import { ICON_SIZE } from '../../../constants/layout';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { Row } from '../layout/Row';
import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';

interface ChipProps {
  label: string;
  /** For a screen reader, where the label alone does not say what a tap does. */
  spokenLabel?: string;
  icon?: IconComponent;
  selected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  spokenLabel = label,
  icon,
  selected,
  onPress,
}: ChipProps): ReactNode {
  const { colors, type } = useTheme();
  const styles = useStyles();
  const tone = selected ? 'accent' : 'secondary';
  const shownIcon = selected ? Check : icon;

  return (
    <Touchable
      aria-label={spokenLabel}
      aria-selected={selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row style={[styles.chip, selected && styles.selected]}>
        {shownIcon && <Icon icon={shownIcon} size={ICON_SIZE.small} color={colors[tone]} />}
        <Text variant="label" tone={tone} style={selected && type.boldLabel}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, washes, space, radius }) => ({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: space.xs },
  chip: {
    gap: space.xs + space.xxs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.quiet,
  },
  selected: { borderColor: colors.accent, backgroundColor: washes.accent },
}));
