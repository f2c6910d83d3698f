import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { Notice } from '../ui/feedback/Notice';

export function RescueReminder(): ReactNode {
  const { t } = useTranslation();
  const isOn = useSetting('syncEnabled');
  const isOwed = useStore(useApp().sync, (status) => status.hasSpace && !status.isRescueCodeKept);
  if (!isOn || !isOwed) return null;

  const action = { label: t('rescue.show'), onPress: () => router.navigate('/rescue-code') };
  return <Notice tone="warning" message={t('rescue.notKept')} action={action} />;
}
