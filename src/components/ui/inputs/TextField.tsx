import type { ReactNode } from 'react';

import { InputBox, type InputBoxProps } from './InputBox';
import { Field } from '../forms/Field';
import { Text } from '../text/Text';

export interface TextFieldProps extends Omit<InputBoxProps, 'invalid' | 'leading' | 'quiet'> {
  label: string;
  /** Takes the place of the hint, and is announced. */
  error?: string | null;
  hint?: string;
}

export function TextField({ label, error, hint, ...props }: TextFieldProps): ReactNode {
  return (
    <Field error={error}>
      <Text aria-hidden variant="label" tone="secondary">
        {label}
      </Text>
      <InputBox aria-label={label} accessibilityHint={error || hint} invalid={!!error} {...props} />
      {!error && !!hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Field>
  );
}
