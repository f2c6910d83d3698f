import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { link } from '../../actions/link';
import { useApp } from '../../contexts/AppContext';
import type { Claim } from '../../sync/invitation';
import { SpaceErasedError } from '../../sync/space';
import { MasterPasswordField } from '../passwords/MasterPasswordField';
import { usePasswordInput } from '../passwords/usePasswordInput';
import { StepScreen, type StepPlace } from '../steps/StepScreen';
import { useSyncFailure } from '../sync/useSyncFailure';
import { useStepBack } from '../tasks/useStepBack';
import { Notice } from '../ui/feedback/Notice';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Button } from '../ui/inputs/Button';
import { Text } from '../ui/text/Text';

interface LinkStepProps extends Required<StepPlace> {
  claim: Claim;
  ownPassword?: string;
  onLinked?: () => void;
}

/** Takes the synced vault's master password, and counts the entries as they arrive. */
export function LinkStep({
  claim,
  ownPassword,
  onLinked,
  onBack,
  ...place
}: LinkStepProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();
  const showFailure = useSyncFailure(t('common.notSaved'));
  const [received, setReceived] = useState(0);

  async function tryLinking(password: string): Promise<boolean> {
    const isLinked = await link(app, claim, password, {
      ownPassword,
      onReceived: setReceived,
    });
    if (isLinked) onLinked?.();
    return isLinked;
  }

  function fail(error: unknown): void {
    setReceived(0);
    if (error instanceof SpaceErasedError)
      showSnackbar(t(claim.isRescue ? 'link.unknownRescueCode' : 'linkCode.expired'), 'danger');
    else showFailure(error);
  }

  const input = usePasswordInput(tryLinking, fail);
  const goBack = useStepBack(onBack, input.button.busy);

  return (
    <StepScreen
      {...place}
      onBack={goBack}
      title={t('link.passwordTitle')}
      message={t('link.passwordMessage')}
      footer={
        <>
          {received > 0 && (
            <Text aria-live="polite" variant="label" tone="secondary" align="center">
              {t('link.received', { count: received })}
            </Text>
          )}
          <Button label={t('link.submit')} size="large" {...input.button} />
        </>
      }
    >
      <MasterPasswordField input={input} />
      {claim.isRescue && input.problem === 'wrong' && <Notice message={t('link.tryPrevious')} />}
    </StepScreen>
  );
}
