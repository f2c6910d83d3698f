import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TypedPasswordField } from './TypedPasswordField';
import type { PasswordInput } from './usePasswordInput';
import { Notice } from '../ui/feedback/Notice';
import { useAnnouncement } from '../ui/feedback/useAnnouncement';

interface MasterPasswordFieldProps {
  input: PasswordInput;
  label?: string;
  onSubmit?: () => void;
}

/** Asks for the master password, and counts down the delay after too many wrong ones. */
export function MasterPasswordField({
  input,
  label,
  onSubmit = input.submit,
}: MasterPasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  const isWaiting = input.secondsToWait > 0;

  return (
    <>
      <TypedPasswordField
        label={label ?? t('masterPassword.label')}
        value={input.value}
        onChangeText={input.setValue}
        onSubmitEditing={() => onSubmit()}
        editable={!isWaiting}
        error={input.problem && t(`masterPassword.${input.problem}`)}
      />
      {isWaiting && <Countdown totalSeconds={input.secondsToWait} />}
    </>
  );
}

function Countdown({ totalSeconds }: { totalSeconds: number }): ReactNode {
  const { t } = useTranslation();
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  const message =
    minutes > 0
      ? t('masterPassword.waitMinutes', { minutes, seconds })
      : t('masterPassword.waitSeconds', { seconds });

  // A screen reader says it once, and not at every tick.
  const [firstMessage] = useState(message);
  useAnnouncement(firstMessage);

  return <Notice tone="warning" message={message} />;
}
