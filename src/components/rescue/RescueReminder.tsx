import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwesRescueCode } from './useOwesRescueCode';
import { Notice } from '../ui/feedback/Notice';

export function RescueReminder(): ReactNode {
  const { t } = useTranslation();
  const isOwed = useOwesRescueCode();
  if (!isOwed) return null;

  const action = { label: t('rescue.show'), onPress: () => router.navigate('/rescue-code') };
  return <Notice tone="warning" message={t('rescue.notKept')} action={action} />;
}
