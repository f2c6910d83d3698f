import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupPassword } from './useBackupPassword';
import { useOffersBiometrics } from '../biometrics/useOffersBiometrics';
import { MasterPasswordField } from '../passwords/MasterPasswordField';
import { NewPasswordFields } from '../passwords/NewPasswordFields';
import { Button } from '../ui/inputs/Button';
import { SettingSwitch } from '../ui/inputs/SettingSwitch';
import { Section } from '../ui/layout/Section';

interface BackupPasswordFieldsProps {
  form: BackupPassword;
  separateDescription: string;
}

/** The choice of a backup's password, and the proof that the owner is choosing. */
export function BackupPasswordFields({
  form,
  separateDescription,
}: BackupPasswordFieldsProps): ReactNode {
  const { t } = useTranslation();
  const hasBiometrics = useOffersBiometrics();

  return (
    <>
      <SettingSwitch
        icon={KeyRound}
        title={t('exportBackup.separate')}
        description={separateDescription}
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
    </>
  );
}
