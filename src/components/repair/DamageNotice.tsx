import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useUnreadableCount } from './useUnreadableCount';
import { useApp } from '../../contexts/AppContext';
import { Notice } from '../ui/feedback/Notice';

export function DamageNotice(): ReactNode {
  const { t } = useTranslation();
  const isDamaged = useStore(useApp().session, (state) => state.isDamaged);
  const count = useUnreadableCount();
  if (!isDamaged && count === 0) return null;

  const sentences = [isDamaged && t('repair.notice'), count > 0 && t('list.damaged', { count })];
  return (
    <Notice
      tone="warning"
      message={sentences.filter(Boolean).join('\n')}
      action={{ label: t('repair.action'), onPress: () => router.navigate('/repair') }}
    />
  );
}
