import { useTranslation } from 'react-i18next';

import { SyncUnavailableError } from '../../sync/connection';
import { useSnackbar } from '../ui/Snackbar';

/** Shows a task's failure: as "Sync unavailable" when the server is the cause, else as `otherwise`. */
export function useSyncFailure(otherwise: string): (error: unknown) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return (error) =>
    showSnackbar(error instanceof SyncUnavailableError ? t('sync.failed') : otherwise, 'danger');
}
