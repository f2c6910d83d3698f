import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { cutOffOtherDevices } from '../../actions/cutOff';
import { MasterPasswordField } from '../../components/passwords/MasterPasswordField';
import { usePasswordInput } from '../../components/passwords/usePasswordInput';
import { SetAsideNotice } from '../../components/repair/SetAsideNotice';
import { useLeaveBehindQuestion } from '../../components/rescue/useLeaveBehindQuestion';
import { BenefitRow } from '../../components/steps/BenefitRow';
import { StepScreen } from '../../components/steps/StepScreen';
import { useSyncFailure } from '../../components/sync/useSyncFailure';
import { Button } from '../../components/ui/inputs/Button';
import { useApp } from '../../contexts/AppContext';
import { useStayWhile } from '../../hooks/useStayWhile';

export default function CutOffScreen(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const question = useLeaveBehindQuestion();
  const [isDone, setDone] = useState(false);

  const input = usePasswordInput(
    async (password) => {
      const outcome = await cutOffOtherDevices(app, password, { mayLeaveBehind: question.ask });
      setDone(outcome === 'done');
      return outcome !== 'wrongPassword';
    },
    useSyncFailure(t('common.notSaved')),
  );
  const { busy } = input.button;

  useStayWhile(busy);
  useEffect(() => {
    if (isDone && !busy) router.replace('/rescue-code');
  }, [busy, isDone]);

  return (
    <StepScreen
      step={1}
      steps={3}
      title={t('cutOff.title')}
      message={t('cutOff.message')}
      onBack={router.back}
      footer={<Button label={t('cutOff.submit')} variant="danger" size="large" {...input.button} />}
    >
      <BenefitRow
        icon={Unplug}
        title={t('cutOff.devices.title')}
        message={t('cutOff.devices.message')}
      />
      <BenefitRow
        icon={LifeBuoy}
        title={t('cutOff.code.title')}
        message={t('cutOff.code.message')}
      />
      <MasterPasswordField input={input} />
      <SetAsideNotice />
      {question.dialog}
    </StepScreen>
  );
}
