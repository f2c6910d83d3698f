import { useApp } from '../../contexts/AppContext';
import { useTask, type Task } from '../../hooks/useTask';
import type { KeptHeader } from '../../vault/storage/keptVersions';
import { useSnackbar } from '../ui/feedback/Snackbar';

/** Restores a kept version, and says so with `message`. */
export function useRestore(message: string, onRestored?: () => void): Task<[KeptHeader]> {
  const { history } = useApp();
  const showSnackbar = useSnackbar();

  return useTask(async (version) => {
    await history.restore(version);
    showSnackbar(message);
    onRestored?.();
  });
}
