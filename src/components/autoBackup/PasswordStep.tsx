import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { problemWords } from './problemWords';
import { turnOnAutoBackup } from '../../actions/setUpAutoBackup';
import { useApp } from '../../contexts/AppContext';
import { useProgress } from '../../hooks/useProgress';
import type { PickedFolder } from '../../services/folders';
import { problemOf } from '../../store/autoBackupStore';
import { BackupPasswordFields } from '../backup/BackupPasswordFields';
import { useBackupPassword } from '../backup/useBackupPassword';
import { StepScreen, type StepPlace } from '../steps/StepScreen';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';

interface PasswordStepProps extends StepPlace {
  folder: PickedFolder;
  onTurnedOn: () => void;
}

export function PasswordStep({
  folder,
  onTurnedOn,
  onBack,
  ...place
}: PasswordStepProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const { folderName, followsMasterPassword } = useStore(app.autoBackup);
  const { bar, track } = useProgress(t('exportBackup.working'));
  const form = useBackupPassword({
    startsSeparate: folderName !== null && !followsMasterPassword,
    async onSubmit(proof, password) {
      const isOn = await track((onProgress) =>
        turnOnAutoBackup(app, { folder, proof, password }, onProgress),
      );
      if (isOn) onTurnedOn();
      return isOn;
    },
    wordsFor: (error) => problemWords(t, problemOf(error)),
  });

  const footer = (
    <>
      {bar}
      <Button
        label={t('autoBackup.turnOn')}
        size="large"
        busy={form.busy}
        disabled={form.master.button.disabled}
        onPress={form.submit}
      />
    </>
  );
  return (
    <StepScreen
      {...place}
      title={t('backup.password')}
      message={t('autoBackup.passwordMessage')}
      onBack={form.busy ? undefined : onBack}
      footer={footer}
    >
      <BackupPasswordFields form={form} separateDescription={t('autoBackup.separateDescription')} />
      {form.problem && <Notice tone="danger" message={form.problem} />}
    </StepScreen>
  );
}
