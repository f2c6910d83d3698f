import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FolderStep } from './FolderStep';
import { PasswordStep } from './PasswordStep';
import { SetUpRows } from './SetUpRows';
import { useApp } from '../../contexts/AppContext';
import type { PickedFolder } from '../../services/folders';
import { ReceiptRow } from '../steps/ReceiptRow';
import { StepScreen } from '../steps/StepScreen';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';

const STEPS = 3;

interface SetUpStepsProps {
  onCancel: () => void;
  onDone: () => void;
}

export function SetUpSteps({ onCancel, onDone }: SetUpStepsProps): ReactNode {
  const { autoBackup } = useApp();
  const [folder, setFolder] = useState<PickedFolder | null>(null);
  const [isBackedUp, setBackedUp] = useState(false);

  function finish(): void {
    // A first backup that failed gets no receipt. The status says what to do.
    if (autoBackup.getState().problem) onDone();
    else setBackedUp(true);
  }

  if (isBackedUp) return <Receipt onDone={onDone} />;
  if (!folder) return <FolderStep step={1} steps={STEPS} onBack={onCancel} onFolder={setFolder} />;
  return (
    <PasswordStep
      step={2}
      steps={STEPS}
      folder={folder}
      onBack={() => setFolder(null)}
      onTurnedOn={finish}
    />
  );
}

function Receipt({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { keepsAll, last } = useStore(useApp().autoBackup);

  return (
    <StepScreen
      step={STEPS}
      steps={STEPS}
      title={t('autoBackup.doneTitle')}
      message={t('autoBackup.doneMessage', { restore: t('welcome.restore') })}
      footer={<Button label={t('common.done')} size="large" onPress={onDone} />}
    >
      {keepsAll && <Notice tone="warning" message={t('autoBackup.keepsAll')} />}
      <SetUpRows />
      {last && (
        <ReceiptRow
          label={t('autoBackup.checked')}
          value={t('list.count', { count: last.entryCount })}
        />
      )}
    </StepScreen>
  );
}
