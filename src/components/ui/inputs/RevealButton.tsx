import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface RevealButtonProps {
  /** The name of what it reveals. */
  label: string;
  isRevealed: boolean;
  onPress: () => void;
}

export function RevealButton({ label, isRevealed, onPress }: RevealButtonProps): ReactNode {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      label={t(isRevealed ? 'common.hide' : 'common.show', { label })}
      tone="muted"
      onPress={onPress}
    />
  );
}
