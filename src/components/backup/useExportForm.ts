import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnerProof } from '../../actions/confirmOwner';
import { exportBackup, type ExportedBackup } from '../../actions/exportBackup';
import { BackupError } from '../../backup/backupFile';
import { useApp } from '../../contexts/AppContext';
import { useCancellableProgress } from '../../hooks/useCancellableProgress';
import { useTask } from '../../hooks/useTask';
import { ZipError } from '../../lib/zip/format';
import { SensorLockedOutError } from '../../services/biometrics';
import { useNewPassword, type NewPassword } from '../passwords/useNewPassword';
import { usePasswordInput, type PasswordInput } from '../passwords/usePasswordInput';

export interface ExportFormState {
  isSeparate: boolean;
  setSeparate(isSeparate: boolean): void;
  separate: NewPassword;
  master: PasswordInput;
  submit(): void;
  submitWithBiometrics(): void;
  busy: boolean;
  bar: ReactNode;
  /** In words for the user. */
  problem: string | null;
}

/** The state of `ExportForm`. */
export function useExportForm(
  startsSeparate: boolean,
  onExported: (backup: ExportedBackup) => void,
): ExportFormState {
  const { t } = useTranslation();
  const app = useApp();
  const { bar, track } = useCancellableProgress(t('exportBackup.working'));
  const [isSeparate, setSeparate] = useState(startsSeparate);
  const [problem, setProblem] = useState<string | null>(null);
  const separate = useNewPassword();

  function explain(error: unknown): void {
    const isTooLarge =
      (error instanceof BackupError || error instanceof ZipError) && error.reason === 'tooLarge';
    if (error instanceof SensorLockedOutError) setProblem(t('biometrics.lockedOut'));
    else setProblem(t(isTooLarge ? 'exportBackup.tooLarge' : 'exportBackup.failed'));
  }

  /** False when the owner is not confirmed. */
  async function exportAs(proof: OwnerProof, password: string): Promise<boolean> {
    const backup = await track((onProgress) => exportBackup(app, proof, password, onProgress));
    if (backup && backup !== 'stopped') onExported(backup);
    return backup !== null;
  }

  const master = usePasswordInput(
    (typed) => exportAs({ password: typed }, isSeparate ? separate.password : typed),
    explain,
  );

  const biometric = useTask(async () => {
    if (!(await exportAs('biometrics', separate.password)))
      setProblem(t('exportBackup.notConfirmed'));
  }, explain);

  const busy = master.button.busy || biometric.busy;

  function ifValid(start: () => void): void {
    setProblem(null);
    if (!busy && (!isSeparate || separate.validate())) start();
  }

  return {
    isSeparate,
    setSeparate,
    separate,
    master,
    submit: () => ifValid(master.submit),
    submitWithBiometrics: () => ifValid(biometric.run),
    busy,
    bar,
    problem,
  };
}
