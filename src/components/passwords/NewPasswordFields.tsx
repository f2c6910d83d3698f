import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { StrengthMeter } from './StrengthMeter';
import type { NewPassword } from './useNewPassword';
import { MIN_PASSWORD_LENGTH } from '../../security/passwordKey';
import { PasswordField } from '../ui/inputs/PasswordField';

interface NewPasswordFieldsProps {
  label: string;
  input: NewPassword;
  onSubmit: () => void;
}

export function NewPasswordFields({ label, input, onSubmit }: NewPasswordFieldsProps): ReactNode {
  const { t } = useTranslation();
  const repeatField = useRef<TextInput>(null);
  const lengthRule = t('masterPassword.tooShort', { min: MIN_PASSWORD_LENGTH });

  return (
    <>
      <PasswordField
        label={label}
        value={input.password}
        onChangeText={input.setPassword}
        hint={lengthRule}
        error={input.problem === 'tooShort' ? lengthRule : null}
        returnKeyType="next"
        onSubmitEditing={() => repeatField.current?.focus()}
      />
      <StrengthMeter value={input.password} />
      <PasswordField
        ref={repeatField}
        label={t('masterPassword.repeat')}
        value={input.repeated}
        onChangeText={input.setRepeated}
        error={input.problem === 'mismatch' ? t('masterPassword.mismatch') : null}
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
