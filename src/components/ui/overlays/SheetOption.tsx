import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { Touchable } from '../inputs/Touchable';
import { Column } from '../layout/Column';
import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';

interface SheetOptionProps {
  icon?: IconComponent;
  label: string;
  description?: string;
  /** Given for one choice among several, which makes the option a radio button. */
  selected?: boolean;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function SheetOption({
  icon,
  label,
  description,
  selected,
  danger,
  disabled,
  onPress,
}: SheetOptionProps): ReactNode {
  const { colors, type } = useTheme();
  const styles = useStyles();
  const restingColor = danger ? colors.danger : colors.text;
  const color = selected ? colors.accent : restingColor;

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.option, selected && styles.selected]}
    >
      {icon && <Icon icon={icon} color={color} />}
      <Column grow>
        <Text variant="subtitle" style={[!selected && type.input, { color }]}>
          {label}
        </Text>
        {!!description && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </Column>
      {selected && <Icon icon={Check} color={color} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ washes, space, radius }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    padding: space.sm,
    // Options sit closer than a sheet's other children, and their highlight reaches into the gutter.
    marginVertical: -space.xs,
    marginHorizontal: -space.sm,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: washes.accent },
}));
