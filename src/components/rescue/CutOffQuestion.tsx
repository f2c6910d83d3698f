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
  const isAsked = useStore(sync, (status) => status.suggestsCutOff);
  const decline = useTask(() => sync.note({ suggestsCutOff: false }));
  if (!isAsked) return null;

  return (
    <Notice
      tone="warning"
      message={`${t('cutOff.askTitle')}\n${t('cutOff.afterRescue')}`}
      action={{ label: t('cutOff.submit'), onPress: () => router.navigate('/cut-off') }}
      onDismiss={decline.run}
    />
  );
}
