import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { Notice } from '../ui/feedback/Notice';

/** The word before a step that deletes the vault, or changes its password or its key. */
export function SetAsideNotice(): ReactNode {
  const { t } = useTranslation();
  const isSetAside = useStore(useApp().session, (state) => state.hasSetAside);
  return isSetAside && <Notice tone="warning" message={t('repair.setAsideGoes')} />;
}
