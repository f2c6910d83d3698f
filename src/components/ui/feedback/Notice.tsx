import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Status, STATUSES } from './statuses';
import { useAnnouncement } from './useAnnouncement';
import { wash } from '../../../constants/colors';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { useProblem } from '../forms/useProblem';
import { Button, type ButtonAction } from '../inputs/Button';
import { IconButton } from '../inputs/IconButton';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { useHasLargeText } from '../text/useHasLargeText';

interface NoticeProps {
  tone?: Status;
  message: string;
  /** For news that arrives while the screen is open. A failure is always announced. */
  announced?: boolean;
  /** Says why a button did not do its job, so its page scrolls to it. A failure does by default. */
  isProblem?: boolean;
  action?: ButtonAction;
  /** "Close", unless given. */
  dismissLabel?: string;
  onDismiss?: () => void;
}

export function Notice({
  tone: status = 'info',
  message,
  announced,
  isProblem = status === 'danger',
  action,
  dismissLabel,
  onDismiss,
}: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const { colors, washes } = useTheme();
  const styles = useStyles();
  const { icon, tone } = STATUSES[status];
  const hasLargeText = useHasLargeText();
  const isUrgent = status === 'danger';
  const view = useProblem(isProblem ? message : null);
  useAnnouncement(isUrgent || announced ? message : null);

  return (
    <Row
      ref={view}
      align="flex-start"
      style={[styles.notice, { backgroundColor: washes[tone], borderColor: wash(colors[tone]) }]}
    >
      <Row grow wrap gap="md" align="flex-start" style={styles.body}>
        <Icon icon={icon} color={colors[tone]} />
        <Column style={hasLargeText ? styles.underIcon : styles.besideIcon}>
          <Text role={isUrgent ? 'alert' : undefined}>{message}</Text>
          {action && <Button {...action} variant="text" size="small" style={styles.action} />}
        </Column>
      </Row>
      {onDismiss && (
        <IconButton
          icon={X}
          label={dismissLabel ?? t('common.close')}
          tone="muted"
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  notice: { borderRadius: radius.tile, borderWidth: 1 },
  body: { padding: space.md },
  besideIcon: { flex: 1 },
  underIcon: { width: '100%' },
  // The button's own padding is taken back, so that its label lines up with the message.
  action: {
    alignSelf: 'flex-start',
    marginStart: -space.md,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
}));
