import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RevealButton } from './RevealButton';
import { TextField, type TextFieldProps } from './TextField';
import { makeStyles } from '../../../contexts/ThemeContext';
import { Column } from '../layout/Column';
import { SecretText } from '../text/SecretText';

type PasswordFieldProps = Omit<
  TextFieldProps,
  'mono' | 'multiline' | 'secureTextEntry' | 'trailing'
>;

/**
 * For master and backup passwords. The input stays secure even when revealed, because iOS curls
 * quotes in an ordinary one, and the password would then never match again.
 */
export function PasswordField({ label, value, ...props }: PasswordFieldProps): ReactNode {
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
          <RevealButton
            label={label}
            isRevealed={revealed}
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
