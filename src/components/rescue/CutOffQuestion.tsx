import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import { Notice } from '../ui/feedback/Notice';

export function CutOffQuestion(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useApp();
  const suggested = useStore(sync, (status) => status.suggestedCutOff);
  const decline = useTask(() => sync.note({ suggestedCutOff: null }));
  if (!suggested) return null;

  const action =
    suggested === 'plain'
      ? { label: t('cutOff.submit'), onPress: () => router.navigate('/cut-off') }
      : { label: t('changePassword.title'), onPress: () => router.navigate('/change-password') };
  return (
    <Notice
      tone="warning"
      message={`${t('cutOff.askTitle')}\n${t('cutOff.afterRescue')}`}
      action={action}
      onDismiss={decline.run}
    />
  );
}
