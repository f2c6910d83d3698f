import { type ReactNode, use } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';
import { wash } from '../../../constants/colors';
import { ICON_SIZE } from '../../../constants/layout';
import { BAR_GROWTH_LIMIT } from '../../../constants/typography';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { FormContext } from '../forms/useForm';
import { Column } from '../layout/Column';
import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
}

interface ButtonProps extends ButtonAction {
  /** A second line, such as what the button buys. */
  detail?: string;
  variant?: 'primary' | 'secondary' | 'danger' | 'text';
  size?: 'small' | 'medium' | 'large';
  /** Sends the form, which then shows its first problem. A blue or red button does by default. */
  submits?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** In a top bar, where its label grows no more than the title does. */
  inBar?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onDanger',
  text: 'accent',
} as const;

export function Button({
  label,
  detail,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  submits = variant === 'primary' || variant === 'danger',
  busy = false,
  disabled = false,
  inBar = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const form = use(FormContext);
  const color = colors[LABEL_COLORS[variant]];
  const isSmall = size === 'small';

  function press(): void {
    if (submits) form?.submitted();
    else form?.pressed();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={detail}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      style={[styles.button, styles[variant], styles[size], busy && styles.busy, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !busy && (
        <Icon icon={icon} color={color} size={isSmall ? ICON_SIZE.small : ICON_SIZE.medium} />
      )}
      <Column style={styles.words}>
        <Text
          variant={isSmall ? 'label' : 'subtitle'}
          align="center"
          maxFontSizeMultiplier={inBar ? BAR_GROWTH_LIMIT : undefined}
          style={{ color }}
        >
          {label}
        </Text>
        {!!detail && (
          <Text variant="label" align="center" style={{ color }}>
            {detail}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, isDark }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
  },
  words: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  // In the dark the quiet fill is the colour of a card, so the button takes the next grey up.
  secondary: {
    backgroundColor: isDark ? colors.divider : colors.quiet,
    borderWidth: 1,
    borderColor: wash(colors.secondary),
  },
  danger: { backgroundColor: colors.danger },
  text: { paddingHorizontal: space.md },
  small: { paddingHorizontal: space.md },
  medium: { minHeight: 48 },
  large: { minHeight: 56 },
  busy: { opacity: 0.85 },
}));
