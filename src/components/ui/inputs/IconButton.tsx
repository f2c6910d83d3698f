import type { ReactNode } from 'react';

import { Touchable } from './Touchable';
import { wash } from '../../../constants/colors';
import { ICON_SIZE } from '../../../constants/layout';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { Icon, type IconComponent } from '../text/Icon';
import type { TextTone } from '../text/Text';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  tone?: TextTone;
  selected?: boolean;
  disabled?: boolean;
  /** Sets the icon on a faint square of its own colour, as being selected does. */
  washed?: boolean;
  round?: boolean;
  mirrored?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  selected,
  tone = selected ? 'accent' : 'secondary',
  disabled,
  washed,
  round,
  mirrored,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = tone === 'default' ? colors.text : colors[tone];

  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        round && styles.round,
        (washed || selected) && { backgroundColor: wash(color) },
      ]}
    >
      <Icon icon={icon} size={ICON_SIZE.large} color={color} mirrored={mirrored} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
  round: { borderRadius: radius.round },
}));
