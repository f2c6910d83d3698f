import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RepairReceipt } from '../../actions/repair';
import { CountRow } from '../import/CountRow';
import { StepScreen } from '../steps/StepScreen';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';

export function RepairFinished({ fromSync, fromVersions, missing }: RepairReceipt): ReactNode {
  const { t } = useTranslation();
  const titles = fromVersions.map(({ title }) => `\n${title}`).join('');

  const footer = (
    <>
      {missing > 0 && (
        <Button
          label={t('importBackup.title')}
          variant="secondary"
          onPress={() => router.replace('/import-backup')}
        />
      )}
      <Button label={t('common.done')} size="large" onPress={router.back} />
    </>
  );
  return (
    <StepScreen
      step={2}
      steps={2}
      title={t('repair.doneTitle')}
      message={t(missing > 0 ? 'repair.importMessage' : 'repair.keptAside')}
      footer={footer}
    >
      <CountRow label={t('repair.fromSync')} count={fromSync} />
      <CountRow label={t('repair.fromVersions')} count={fromVersions.length} />
      <CountRow label={t('repair.missing')} count={missing} />
      {titles !== '' && <Notice tone="warning" message={t('repair.checkThese', { titles })} />}
    </StepScreen>
  );
}
