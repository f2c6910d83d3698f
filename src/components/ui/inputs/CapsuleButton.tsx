import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Touchable } from './Touchable';
import { BAR_GROWTH_LIMIT } from '../../../constants/typography';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';

interface CapsuleButtonProps {
  icon: IconComponent;
  label: string;
  spokenLabel?: string;
  tone?: 'secondary' | 'danger';
  disabled?: boolean;
  busy?: boolean;
  onPress: () => void;
}

/** An icon over its word, for a `Capsule`. */
export function CapsuleButton({
  icon,
  label,
  spokenLabel = label,
  tone = 'secondary',
  disabled,
  busy,
  onPress,
}: CapsuleButtonProps): ReactNode {
  const color = useTheme().colors[tone];
  const styles = useStyles();

  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : <Icon icon={icon} color={color} />}
      <Text variant="label" tone={tone} align="center" maxFontSizeMultiplier={BAR_GROWTH_LIMIT}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ space }) => ({
  button: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    minWidth: 76,
    padding: space.xs,
  },
}));
