import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CutOffUnfinished } from './CutOffUnfinished';
import { printRescueCode } from '../../actions/print';
import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import { CodeCard } from '../link/CodeCard';
import { StepScreen, type StepPlace } from '../steps/StepScreen';
import { GuardedButton } from '../tasks/GuardedButton';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Button } from '../ui/inputs/Button';

interface KeepCodeStepProps extends StepPlace {
  code: string;
  onKept: () => void;
}

export function KeepCodeStep({ code, onKept, ...place }: KeepCodeStepProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();
  const print = useTask(
    () => printRescueCode(app, code),
    () => showSnackbar(t('emergencySheet.failed'), 'danger'),
  );
  const keep = useTask(() => app.sync.note({ isRescueCodeKept: true }).then(onKept));

  const footer = (
    <>
      <Button
        label={t('rescue.print')}
        icon={Printer}
        variant="secondary"
        busy={print.busy}
        onPress={print.run}
      />
      <GuardedButton label={t('rescue.kept')} busy={keep.busy} onPress={keep.run} />
    </>
  );
  return (
    <StepScreen
      {...place}
      title={t('rescue.keepTitle')}
      message={t('rescue.keepMessage')}
      footer={footer}
    >
      <CodeCard code={code} label={t('rescue.title')} />
      <CutOffUnfinished />
    </StepScreen>
  );
}
