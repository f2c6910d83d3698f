import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DamagedNotice } from './DamagedNotice';
import { useExportForm } from './useExportForm';
import type { ExportedBackup } from '../../actions/exportBackup';
import { useOffersBiometrics } from '../biometrics/useOffersBiometrics';
import { MasterPasswordField } from '../passwords/MasterPasswordField';
import { NewPasswordFields } from '../passwords/NewPasswordFields';
import { useUnreadableCount } from '../repair/useUnreadableCount';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
import { SettingSwitch } from '../ui/inputs/SettingSwitch';
import { Screen } from '../ui/layout/Screen';
import { Section } from '../ui/layout/Section';
import { Text } from '../ui/text/Text';

interface ExportFormProps {
  /** Opens with the separate password switched on. */
  startsSeparate: boolean;
  onExported: (backup: ExportedBackup) => void;
}

export function ExportForm({ startsSeparate, onExported }: ExportFormProps): ReactNode {
  const { t } = useTranslation();
  const hasBiometrics = useOffersBiometrics();
  const damagedCount = useUnreadableCount();
  const form = useExportForm(startsSeparate, onExported);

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
      <SettingSwitch
        icon={KeyRound}
        title={t('exportBackup.separate')}
        description={t('exportBackup.separateDescription')}
        value={form.isSeparate}
        disabled={form.busy}
        onChange={form.setSeparate}
      />
      {form.isSeparate && (
        <NewPasswordFields
          label={t('backup.password')}
          input={form.separate}
          onSubmit={form.submit}
        />
      )}
      <Section title={t('biometrics.confirmPrompt')}>
        <MasterPasswordField input={form.master} onSubmit={form.submit} />
        {hasBiometrics && form.isSeparate && (
          <Button
            label={t('exportBackup.withBiometrics')}
            variant="secondary"
            submits
            disabled={form.busy}
            onPress={form.submitWithBiometrics}
          />
        )}
      </Section>
      {hasBiometrics && !form.isSeparate && <Notice message={t('exportBackup.forgot')} />}
    </Screen>
  );
}
