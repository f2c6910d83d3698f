import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { useProblem } from './useProblem';
import { ICON_SIZE } from '../../../constants/layout';
import { useTheme } from '../../../contexts/ThemeContext';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface FieldProps {
  error?: string | null;
  children: ReactNode;
}

/** A control with its error under it, which is announced and scrolled to. */
export function Field({ error, children }: FieldProps): ReactNode {
  const { colors } = useTheme();
  const view = useProblem(error);
  useAnnouncement(error);

  return (
    <Column ref={view} gap="sm">
      {children}
      {!!error && (
        <Row gap="xs" align="flex-start">
          <Icon icon={CircleAlert} size={ICON_SIZE.small} color={colors.danger} />
          <Text role="alert" variant="label" tone="danger">
            {error}
          </Text>
        </Row>
      )}
    </Column>
  );
}
