import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../components/ui/feedback/Snackbar';
import { useServices } from '../contexts/AppContext';

const CLEAR_AFTER_SECONDS = 60;

/** Copies a secret and says so. The result is false when the clipboard refused it. */
export function useCopy(): (text: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { clipboard, haptics } = useServices();
  const showSnackbar = useSnackbar();

  return async (text) => {
    try {
      await clipboard.copy(text, CLEAR_AFTER_SECONDS);
    } catch {
      showSnackbar(t('common.copyFailed'), 'danger');
      return false;
    }
    haptics.tick();
    showSnackbar(t('common.copied'));
    return true;
  };
}
