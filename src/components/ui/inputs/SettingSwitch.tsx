import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Touchable } from './Touchable';
import { useTheme } from '../../../contexts/ThemeContext';
import { type Setting, SettingCard } from '../layout/SettingCard';

interface SettingSwitchProps extends Setting {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole card is the control. The platform's switch inside it only shows the state. */
export function SettingSwitch({
  value,
  onChange,
  disabled,
  ...setting
}: SettingSwitchProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      role="switch"
      aria-label={setting.title}
      aria-checked={value}
      accessibilityHint={setting.description}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <SettingCard
        {...setting}
        control={
          <View aria-hidden style={styles.inert}>
            <Switch
              value={value}
              trackColor={{ false: colors.inputBorder, true: colors.primary }}
              ios_backgroundColor={colors.inputBorder}
              thumbColor={colors.onPrimary}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
