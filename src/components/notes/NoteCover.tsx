import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '../entry/ActionSheet';
import { EmptyState } from '../ui/feedback/EmptyState';

interface NoteCoverProps {
  label: string;
  onReveal: () => void;
  copy?: Action;
}

/** Takes a hidden note's place on its page. */
export function NoteCover({ label, onReveal, copy }: NoteCoverProps): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={EyeOff}
      title={t('notes.hidden')}
      action={{ icon: Eye, label: t('common.show', { label }), onPress: onReveal }}
      otherAction={copy}
    />
  );
}
