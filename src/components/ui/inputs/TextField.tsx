import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { InputBox, type InputBoxProps } from './InputBox';
import { ICON_SIZE } from '../../../constants/layout';
import { useTheme } from '../../../contexts/ThemeContext';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export interface TextFieldProps extends Omit<InputBoxProps, 'invalid' | 'leading' | 'quiet'> {
  label: string;
  /** Takes the place of the hint, and is announced. */
  error?: string | null;
  hint?: string;
}

export function TextField({ label, error, hint, ...props }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(error);

  return (
    <Column gap="sm">
      <Text aria-hidden variant="label" tone="secondary">
        {label}
      </Text>
      <InputBox aria-label={label} accessibilityHint={error || hint} invalid={!!error} {...props} />
      {!!error && (
        <Row gap="xs" align="flex-start">
          <Icon icon={CircleAlert} size={ICON_SIZE.small} color={colors.danger} />
          <Text role="alert" variant="label" tone="danger">
            {error}
          </Text>
        </Row>
      )}
      {!error && !!hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
