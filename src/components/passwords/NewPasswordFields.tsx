import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { StrengthMeter } from './StrengthMeter';
import { SuggestedWords } from './SuggestedWords';
import { TypedPasswordField } from './TypedPasswordField';
import type { NewPassword } from './useNewPassword';
import { MIN_PASSWORD_LENGTH } from '../../security/passwordKey';
import { Dialog } from '../ui/overlays/Dialog';

interface NewPasswordFieldsProps {
  label: string;
  input: NewPassword;
  onSubmit: () => void;
}

export function NewPasswordFields({ label, input, onSubmit }: NewPasswordFieldsProps): ReactNode {
  const { t } = useTranslation();
  const passwordField = useRef<TextInput>(null);
  const repeatField = useRef<TextInput>(null);
  const lengthRule = t('masterPassword.tooShort', { min: MIN_PASSWORD_LENGTH });
  const passwordErrors = {
    tooShort: lengthRule,
    unchanged: t('masterPassword.unchanged'),
    mismatch: null,
  };

  function chooseAnother(): void {
    input.question?.decline();
    passwordField.current?.focus();
  }

  return (
    <>
      <TypedPasswordField
        ref={passwordField}
        label={label}
        value={input.password}
        onChangeText={input.setPassword}
        hint={lengthRule}
        error={input.problem && passwordErrors[input.problem]}
        returnKeyType="next"
        onSubmitEditing={() => repeatField.current?.focus()}
      />
      <StrengthMeter value={input.password} />
      <SuggestedWords input={input} />
      <TypedPasswordField
        ref={repeatField}
        label={t('masterPassword.repeat')}
        value={input.repeated}
        onChangeText={input.setRepeated}
        error={input.problem === 'mismatch' ? t('masterPassword.mismatch') : null}
        onSubmitEditing={() => onSubmit()}
      />
      {input.question && (
        <Dialog
          icon={ShieldAlert}
          tone="danger"
          title={t('masterPassword.weakTitle')}
          message={t('masterPassword.weakMessage')}
          cancelLabel={t('masterPassword.chooseAnother')}
          confirmLabel={t('masterPassword.useAnyway')}
          onCancel={chooseAnother}
          onConfirm={input.question.accept}
        />
      )}
    </>
  );
}
