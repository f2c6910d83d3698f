import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupPassword, type BackupPassword } from './useBackupPassword';
import type { OwnerProof } from '../../actions/confirmOwner';
import { exportBackup, isTooLarge, type ExportedBackup } from '../../actions/exportBackup';
import { useApp } from '../../contexts/AppContext';
import { useCancellableProgress } from '../../hooks/useCancellableProgress';

interface ExportFormState extends BackupPassword {
  bar: ReactNode;
}

/** The state of `ExportForm`. */
export function useExportForm(onExported: (backup: ExportedBackup) => void): ExportFormState {
  const { t } = useTranslation();
  const app = useApp();
  const { bar, track } = useCancellableProgress(t('exportBackup.working'));

  function wordsFor(error: unknown): string {
    return t(isTooLarge(error) ? 'exportBackup.tooLarge' : 'exportBackup.failed');
  }

  /** False when the owner is not confirmed. */
  async function exportAs(proof: OwnerProof, password: string): Promise<boolean> {
    const backup = await track((onProgress) => exportBackup(app, proof, password, onProgress));
    if (backup && backup !== 'stopped') onExported(backup);
    return backup !== null;
  }

  return { ...useBackupPassword({ startsSeparate: false, onSubmit: exportAs, wordsFor }), bar };
}
