import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnerProof } from '../../actions/confirmOwner';
import { useTask } from '../../hooks/useTask';
import { SensorLockedOutError } from '../../services/biometrics';
import { useNewPassword, type NewPassword } from '../passwords/useNewPassword';
import { usePasswordInput, type PasswordInput } from '../passwords/usePasswordInput';

export interface BackupPassword {
  isSeparate: boolean;
  setSeparate(isSeparate: boolean): void;
  separate: NewPassword;
  master: PasswordInput;
  submit(): void;
  submitWithBiometrics(): void;
  busy: boolean;
  /** In words for the user. */
  problem: string | null;
}

interface Options {
  startsSeparate: boolean;
  /** Resolves to false when the owner is not confirmed. */
  onSubmit(proof: OwnerProof, password: string): Promise<boolean>;
  wordsFor(error: unknown): string;
}

/** The state of `BackupPasswordFields`. */
export function useBackupPassword({ startsSeparate, onSubmit, wordsFor }: Options): BackupPassword {
  const { t } = useTranslation();
  const [isSeparate, setSeparate] = useState(startsSeparate);
  const [problem, setProblem] = useState<string | null>(null);
  const separate = useNewPassword();

  function explain(error: unknown): void {
    setProblem(error instanceof SensorLockedOutError ? t('biometrics.lockedOut') : wordsFor(error));
  }

  const master = usePasswordInput(
    (typed) => onSubmit({ password: typed }, isSeparate ? separate.password : typed),
    explain,
  );

  const biometric = useTask(async () => {
    if (!(await onSubmit('biometrics', separate.password)))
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
    problem,
  };
}
