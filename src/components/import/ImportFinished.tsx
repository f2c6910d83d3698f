import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepScreen } from '../steps/StepScreen';
import { GuardedButton } from '../tasks/GuardedButton';

interface ImportFinishedProps {
  steps: number;
  children: ReactNode;
}

/** The last step of an import: a receipt of what it did. */
export function ImportFinished({ steps, children }: ImportFinishedProps): ReactNode {
  const { t } = useTranslation();

  return (
    <StepScreen
      step={steps}
      steps={steps}
      title={t('import.done')}
      footer={
        <GuardedButton
          label={t('receipt.open')}
          size="large"
          onPress={() => router.dismissTo('/')}
        />
      }
    >
      {children}
    </StepScreen>
  );
}
