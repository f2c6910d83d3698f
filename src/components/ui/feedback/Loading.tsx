import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../../contexts/ThemeContext';

export function Loading(): ReactNode {
  const { t } = useTranslation();
  const { colors, space } = useTheme();

  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={{ flexGrow: 1, padding: space.xl }}
    />
  );
}
