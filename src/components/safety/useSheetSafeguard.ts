import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Safeguard } from './SafetyRow';
import { sheetStandingOf } from '../../actions/emergencySheet';
import { useApp } from '../../contexts/AppContext';

export function useSheetSafeguard(onPress: () => void): Safeguard {
  const { t } = useTranslation();
  const app = useApp();
  // The password also changes when one from another device is taken over.
  useStore(app.sync, ({ newerMeta }) => newerMeta === null);
  const standing = useStore(app.settings, () => sheetStandingOf(app));

  return {
    title: t('emergencySheet.title'),
    status: standing === 'kept' ? 'success' : 'warning',
    facts: [t(`safety.sheet.${standing}`)],
    nextStep: t('emergencySheet.fillIn'),
    onPress,
  };
}
