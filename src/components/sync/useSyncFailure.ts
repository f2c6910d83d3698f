import { useTranslation } from 'react-i18next';

import { useApp } from '../../contexts/AppContext';
import { SyncUnavailableError } from '../../sync/connection';
import { FileNotSavedError } from '../../sync/fileTransfers';
import { DownloadCancelledError } from '../../sync/takeFiles';
import { useSnackbar } from '../ui/feedback/Snackbar';

/** Shows a task's failure: by its cause when that is the server or a full disk, else as `otherwise`. */
export function useSyncFailure(otherwise: string): (error: unknown) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { session } = useApp();

  return (error) => {
    if (error instanceof DownloadCancelledError) return;
    if (error instanceof FileNotSavedError)
      showSnackbar(t('syncFiles.problems.diskFull'), 'danger');
    else if (!(error instanceof SyncUnavailableError)) showSnackbar(otherwise, 'danger');
    // Locking cancels requests, which is no fault of the connection.
    else if (session.getState().phase !== 'locked') showSnackbar(t('sync.failed'), 'danger');
  };
}
