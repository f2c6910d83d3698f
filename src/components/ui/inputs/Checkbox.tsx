import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Touchable } from './Touchable';
import { ICON_SIZE } from '../../../constants/layout';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { Field } from '../forms/Field';
import { Column } from '../layout/Column';
import { Icon } from '../text/Icon';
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
  const { colors } = useTheme();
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
        <Column
          align="center"
          justify="center"
          style={[styles.box, checked && styles.checked, !!error && styles.invalid]}
        >
          {checked && <Icon icon={Check} size={ICON_SIZE.small} color={colors.onPrimary} />}
        </Column>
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

const useStyles = makeStyles(({ colors, space, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  box: {
    width: 24,
    height: 24,
    borderRadius: radius.chip,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  invalid: { borderColor: colors.danger },
  words: { flexShrink: 1 },
}));
