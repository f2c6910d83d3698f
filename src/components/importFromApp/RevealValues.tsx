import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/inputs/Button';

export interface Revealing {
  isRevealed: boolean;
  onReveal: (isRevealed: boolean) => void;
}

export function RevealValues({ isRevealed, onReveal }: Revealing): ReactNode {
  const { t } = useTranslation();

  return (
    <Button
      label={t(isRevealed ? 'importColumns.hideValues' : 'importColumns.showValues')}
      icon={isRevealed ? EyeOff : Eye}
      variant="text"
      size="small"
      onPress={() => onReveal(!isRevealed)}
    />
  );
}
