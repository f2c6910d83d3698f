import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeScanner } from './CodeScanner';
import { claimCode } from '../../actions/link';
import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import type { Claim } from '../../sync/invitation';
import { StepScreen, type StepPlace } from '../steps/StepScreen';
import { Button } from '../ui/inputs/Button';
import { TextField } from '../ui/inputs/TextField';

interface CodeStepProps extends StepPlace {
  onClaimed: (claim: Claim) => void;
}

export function CodeStep({ onClaimed, ...place }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const [typed, setTyped] = useState(app.claim.getState().claim?.code ?? '');
  const [error, setError] = useState<string | null>(null);

  const claim = useTask(
    async (text: string) => {
      setError(null);
      const claimed = await claimCode(app, text);
      if (typeof claimed === 'string') setError(t(`link.${claimed}`));
      else onClaimed(claimed);
    },
    () => setError(t('sync.failed')),
  );
  const submit = (): void => void claim.run(typed);

  return (
    <StepScreen
      {...place}
      title={t('link.codeTitle')}
      message={t('link.codeMessage')}
      footer={
        <Button label={t('common.continue')} size="large" busy={claim.busy} onPress={submit} />
      }
    >
      <CodeScanner onScan={claim.run} />
      <TextField
        mono
        label={t('link.code')}
        autoCapitalize="characters"
        returnKeyType="go"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={error}
      />
    </StepScreen>
  );
}
