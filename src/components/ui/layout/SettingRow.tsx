import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { type Setting, SettingCard } from './SettingCard';
import { useTheme } from '../../../contexts/ThemeContext';
import { Touchable } from '../inputs/Touchable';
import { Icon } from '../text/Icon';

interface SettingRowProps extends Setting {
  /** The current choice, such as "1 minute". */
  value?: string;
  onPress: () => void;
  danger?: boolean;
  disabled?: boolean;
}

export function SettingRow({ onPress, disabled, ...setting }: SettingRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={setting.title}
      aria-valuetext={setting.value}
      accessibilityHint={setting.description}
      disabled={disabled}
      onPress={() => onPress()}
    >
      <SettingCard
        {...setting}
        control={<Icon icon={ChevronRight} color={colors.muted} mirrored />}
      />
    </Touchable>
  );
}
