import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface BackButtonProps {
  onPress: () => void;
  washed?: boolean;
}

export function BackButton({ onPress, washed }: BackButtonProps): ReactNode {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      tone="accent"
      washed={washed}
      mirrored
      onPress={onPress}
    />
  );
}
