import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  exportBackup,
  exportBackupWithBiometrics,
  type ExportedBackup,
} from '../../actions/exportBackup';
import { BackupError } from '../../backup/backupFile';
import { useApp } from '../../contexts/AppContext';
import { useProgress } from '../../hooks/useProgress';
import { useTask } from '../../hooks/useTask';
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
  problem: 'notConfirmed' | 'tooLarge' | 'failed' | null;
}

/** The state of `ExportForm`. */
export function useExportForm(
  startsSeparate: boolean,
  onExported: (backup: ExportedBackup) => void,
): ExportFormState {
  const { t } = useTranslation();
  const app = useApp();
  const { bar, track } = useProgress(t('exportBackup.working'));
  const [isSeparate, setSeparate] = useState(startsSeparate);
  const [problem, setProblem] = useState<ExportFormState['problem']>(null);
  const separate = useNewPassword();

  function explain(error: unknown): void {
    setProblem(error instanceof BackupError && error.reason === 'tooLarge' ? 'tooLarge' : 'failed');
  }

  const master = usePasswordInput(async (typed) => {
    const password = isSeparate ? separate.password : typed;
    const backup = await track((report) => exportBackup(app, typed, password, report));
    if (backup) onExported(backup);
    return backup !== null;
  }, explain);

  const biometric = useTask(async () => {
    const backup = await track((report) =>
      exportBackupWithBiometrics(app, separate.password, report),
    );
    if (backup) onExported(backup);
    else setProblem('notConfirmed');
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
