import Check from 'lucide-react-native/icons/check';
import { use, useEffect, useRef, type ReactNode } from 'react';
import type { View } from 'react-native';

import { ShowChipContext } from './ChipRow';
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
  /** Follows the label, such as a count. */
  detail?: string;
  icon?: IconComponent;
  selected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  spokenLabel = label,
  detail,
  icon,
  selected,
  onPress,
}: ChipProps): ReactNode {
  const { colors, type } = useTheme();
  const styles = useStyles();
  const tone = selected ? 'accent' : 'secondary';
  const shownIcon = selected ? Check : icon;
  const view = useRef<View>(null);
  const showChip = use(ShowChipContext);

  useEffect(() => {
    if (selected && view.current) showChip?.(view.current);
  }, [selected, showChip]);

  return (
    <Touchable
      ref={view}
      aria-label={spokenLabel}
      aria-valuetext={detail}
      aria-selected={selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row style={[styles.chip, selected && styles.selected]}>
        {shownIcon && <Icon icon={shownIcon} size={ICON_SIZE.small} color={colors[tone]} />}
        <Text variant="label" tone={tone} style={selected && type.boldLabel}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="caption" tone={selected ? 'accent' : 'muted'} style={styles.detail}>
            {detail}
          </Text>
        )}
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
  detail: { flexShrink: 0 },
  selected: { borderColor: colors.accent, backgroundColor: washes.accent },
}));
