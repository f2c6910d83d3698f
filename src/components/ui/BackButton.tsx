import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function BackButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      tone="accent"
      washed
      mirrored
      onPress={onPress}
    />
  );
}
