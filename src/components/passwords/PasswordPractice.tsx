import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PracticeDialog } from './PracticeDialog';
import { useApp } from '../../contexts/AppContext';
import { Dialog } from '../ui/overlays/Dialog';

/** Asks for the master password when practice is due, and offers a way out if it is forgotten. */
export function PasswordPractice(): ReactNode {
  const { t } = useTranslation();
  const { practice } = useApp();
  const isAsking = useStore(practice, (state) => state.isAsking);
  const [isForgotten, setForgotten] = useState(false);

  function openExport(): void {
    practice.dismiss();
    router.navigate({ pathname: '/export', params: { start: 'separate' } });
  }

  if (!isAsking) return null;
  if (!isForgotten) return <PracticeDialog onForgotten={() => setForgotten(true)} />;

  return (
    <Dialog
      icon={LifeBuoy}
      tone="warning"
      title={t('practice.forgotTitle')}
      message={t('practice.forgotMessage')}
      confirmLabel={t('practice.export')}
      cancelLabel={t('common.back')}
      onConfirm={openExport}
      onCancel={() => setForgotten(false)}
    />
  );
}
