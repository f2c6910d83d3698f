import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from './Column';
import { IconButton } from './IconButton';
import { SecretText } from './SecretText';
import { TextField, type TextFieldProps } from './TextField';
import { makeStyles } from '../../contexts/ThemeContext';

type PasswordFieldProps = Omit<
  TextFieldProps,
  'mono' | 'multiline' | 'secureTextEntry' | 'trailing'
>;

/**
 * For master and backup passwords. The input stays secure even when revealed, because iOS curls
 * quotes in an ordinary one, and the password would then never match again.
 */
export function PasswordField({ label, value, ...props }: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [revealed, setRevealed] = useState(false);

  return (
    <Column gap="sm">
      <TextField
        {...props}
        label={label}
        value={value}
        mono
        secureTextEntry
        trailing={
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'common.hide' : 'common.show', { label })}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      {revealed && value !== '' && (
        <View style={styles.revealed}>
          <SecretText>{value}</SecretText>
        </View>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ washes, space, radius }) => ({
  revealed: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: washes.accent,
  },
}));
