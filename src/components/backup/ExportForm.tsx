import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupPasswordFields } from './BackupPasswordFields';
import { DamagedNotice } from './DamagedNotice';
import { useExportForm } from './useExportForm';
import type { ExportedBackup } from '../../actions/exportBackup';
import { useOffersBiometrics } from '../biometrics/useOffersBiometrics';
import { useUnreadableCount } from '../repair/useUnreadableCount';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
import { Screen } from '../ui/layout/Screen';
import { Text } from '../ui/text/Text';

interface ExportFormProps {
  onExported: (backup: ExportedBackup) => void;
}

export function ExportForm({ onExported }: ExportFormProps): ReactNode {
  const { t } = useTranslation();
  const hasBiometrics = useOffersBiometrics();
  const damagedCount = useUnreadableCount();
  const form = useExportForm(onExported);

  const footer = (
    <>
      {form.problem && <Notice tone="danger" message={form.problem} />}
      {form.bar}
      <Button
        label={t('exportBackup.submit')}
        busy={form.busy}
        disabled={form.master.button.disabled}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={t('exportBackup.title')} onBack={router.back} footer={footer}>
      <Text tone="secondary">{t('exportBackup.message')}</Text>
      <DamagedNotice count={damagedCount} />
      <BackupPasswordFields
        form={form}
        separateDescription={t('exportBackup.separateDescription')}
      />
      {hasBiometrics && !form.isSeparate && <Notice message={t('exportBackup.forgot')} />}
    </Screen>
  );
}
