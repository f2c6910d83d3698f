import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TitleList } from './TitleList';
import { verdictOf, type BackupCheck } from '../../actions/checkBackup';
import { DIFFERENCES } from '../../backup/compare';
import { BackupSummary } from '../backup/BackupSummary';
import { LackingFiles } from '../backup/LackingFiles';
import { CountRow } from '../import/CountRow';
import { ReceiptRow } from '../steps/ReceiptRow';
import { StepScreen } from '../steps/StepScreen';
import { Button } from '../ui/inputs/Button';

export function CheckReceipt({ check, steps }: { check: BackupCheck; steps: number }): ReactNode {
  const { t } = useTranslation();
  const { fileCount: total, lackingFiles } = check;

  return (
    <StepScreen
      step={steps}
      steps={steps}
      title={t(`checkBackup.verdicts.${verdictOf(check)}`)}
      message={t('checkBackup.unchanged')}
      footer={<Button label={t('common.done')} size="large" onPress={router.back} />}
    >
      <BackupSummary count={check.entryCount} exportedAt={check.exportedAt} />
      <LackingFiles files={lackingFiles} message={t('importBackup.lackingFiles')} />
      <CountRow label={t('importBackup.same')} count={check.sameCount} />
      {DIFFERENCES.map((kind) => (
        <TitleList key={kind} label={t(`checkBackup.${kind}`)} titles={check.titles[kind]} />
      ))}
      {total > 0 && (
        <ReceiptRow
          label={t('backup.files')}
          value={t('checkBackup.wholeFiles', { whole: total - lackingFiles.length, total })}
        />
      )}
    </StepScreen>
  );
}
