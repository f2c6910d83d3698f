import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileName } from './FileName';
import { useFileReading } from './useFileReading';
import type { OnProgress } from '../../lib/slices';
import { TypedPasswordField } from '../passwords/TypedPasswordField';
import { useTypedPassword } from '../passwords/useTypedPassword';
import { StepScreen } from '../steps/StepScreen';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';

interface FilePasswordStepProps {
  step: number;
  steps: number;
  title: string;
  message: string;
  fileName: string;
  label: string;
  onBack: () => void;
  onOpen: (password: string, onProgress: OnProgress) => Promise<void>;
  /** Stands under the password. */
  children?: ReactNode;
}

export function FilePasswordStep({
  fileName,
  label,
  onBack,
  onOpen,
  children,
  ...step
}: FilePasswordStepProps): ReactNode {
  const { t } = useTranslation();
  const [password, setPassword] = useTypedPassword();
  const { run, busy, bar, problem, advice } = useFileReading((onProgress) =>
    onOpen(password, onProgress),
  );

  const footer = (
    <>
      {bar}
      <Button label={t('import.open')} size="large" busy={busy} onPress={run} />
    </>
  );
  // Back gives up the whole import while the file opens, or its preview would come up afterwards.
  return (
    <StepScreen {...step} onBack={busy ? router.back : onBack} footer={footer}>
      <FileName name={fileName} />
      <TypedPasswordField
        label={label}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => run()}
        error={problem}
      />
      {children}
      {advice && <Notice announced message={advice} />}
    </StepScreen>
  );
}
