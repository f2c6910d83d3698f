import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import { useTheme } from '../../../contexts/ThemeContext';
import { Icon } from '../text/Icon';

interface SearchFieldProps {
  label: string;
  clearLabel: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  clearLabel,
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, space } = useTheme();

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={t('common.search')}
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      quiet
      leading={
        <View style={{ marginStart: space.md, marginEnd: -space.xs }}>
          <Icon icon={Search} color={colors.muted} />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton icon={X} label={clearLabel} tone="muted" onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
