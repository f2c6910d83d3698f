import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { repairVault, type RepairReceipt } from '../../actions/repair';
import { CountRow } from '../../components/import/CountRow';
import { RepairFinished } from '../../components/repair/RepairFinished';
import { useUnreadableCount } from '../../components/repair/useUnreadableCount';
import { StepScreen } from '../../components/steps/StepScreen';
import { Notice } from '../../components/ui/feedback/Notice';
import { Button } from '../../components/ui/inputs/Button';
import { useApp } from '../../contexts/AppContext';
import { useStayWhile } from '../../hooks/useStayWhile';
import { useTask } from '../../hooks/useTask';

export default function RepairScreen(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const readable = useStore(app.vault, ({ entries }) => entries.length);
  const unreadable = useUnreadableCount();
  const [receipt, setReceipt] = useState<RepairReceipt | null>(null);
  const repair = useTask(() => repairVault(app).then(setReceipt));
  useStayWhile(repair.busy);

  if (receipt) return <RepairFinished {...receipt} />;
  return (
    <StepScreen
      step={1}
      steps={2}
      title={t('repair.title')}
      message={t('repair.message')}
      onBack={router.back}
      footer={
        <Button label={t('repair.action')} size="large" busy={repair.busy} onPress={repair.run} />
      }
    >
      <CountRow label={t('repair.readable')} count={readable} />
      <CountRow label={t('repair.unreadable')} count={unreadable} />
      <Notice message={t('repair.keptAside')} />
    </StepScreen>
  );
}
