import type { ReactNode } from 'react';

import { TickBox } from './TickBox';
import { Touchable } from './Touchable';
import { makeStyles } from '../../../contexts/ThemeContext';
import { Field } from '../forms/Field';
import { Column } from '../layout/Column';
import { SecretText } from '../text/SecretText';
import { Text } from '../text/Text';

interface CheckboxProps {
  label: string;
  /** Sets the label as a secret. */
  secret?: boolean;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  error?: string | null;
}

export function Checkbox({
  label,
  secret,
  description,
  checked,
  onChange,
  disabled,
  error,
}: CheckboxProps): ReactNode {
  const styles = useStyles();

  return (
    <Field error={error}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        accessibilityHint={error || description}
        disabled={disabled}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <TickBox checked={checked} invalid={!!error} />
        <Column style={styles.words}>
          {secret ? (
            <SecretText tone={checked ? 'muted' : 'default'}>{label}</SecretText>
          ) : (
            <Text>{label}</Text>
          )}
          {!!description && (
            <Text variant="caption" tone="muted">
              {description}
            </Text>
          )}
        </Column>
      </Touchable>
    </Field>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  words: { flexShrink: 1 },
}));
